import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Courtmate',
  slug: 'courtmate',
  scheme: 'courtmate',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  ios: { bundleIdentifier: 'app.courtmate' },
  android: { package: 'app.courtmate' },
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
};

export default config;
