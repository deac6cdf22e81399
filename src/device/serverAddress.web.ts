/** The server serves the web app, except under Expo's development server. */
export const serverUrl = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
