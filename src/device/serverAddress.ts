/** Fixed when the app is built; `npm run phone` sets it to this computer's address on the network. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(
  /\/+$/,
  '',
);
