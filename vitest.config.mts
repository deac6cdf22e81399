import { defineConfig } from 'vitest/config';

// Vitest runs in Node, so nothing that these tests import may import React Native.
export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['{core,server,src}/**/__tests__/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
