/** Runs the app's screens as iOS and as Android, against the built server. */
module.exports = {
  testTimeout: 240_000,
  maxWorkers: 2,
  // The app's cache and socket keep timers for as long as the app runs.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/app'],
    testMatch: ['**/__tests__/**/*.phone.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/phone/nativeStandIns.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|.*expo|@shopify|galmuri|standard-navigation))',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(core|testing)/(.*)$': '<rootDir>/$1/$2',
      // Their Node builds, since a phone's network stack is not here.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
  })),
};
