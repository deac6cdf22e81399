/** The phone apps' identity and permissions. Keys come from the environment of the build. */
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const GROUND = '#1A1A2E';
const appId = process.env.APP_ID ?? 'app.courtmate';
const androidMapKey = process.env.ANDROID_MAP_KEY;

const config: ExpoConfig = {
  name: 'Courtmate',
  slug: 'courtmate',
  scheme: 'courtmate',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  locales: { ko: './assets/ko.json' },
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: GROUND },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  extra: { hasAndroidMapKey: Boolean(androidMapKey) },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: GROUND },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Courtmate uses your location to find games near you. It is never stored.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Courtmate opens your photos so that you can pick some for your card, posts and listings.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
    'expo-notifications',
  ],
};

// Notifications are local only, so the push entitlement that their plugin adds is taken out.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
