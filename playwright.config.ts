import { defineConfig } from '@playwright/test';
import { launchOptions, phoneContext } from './testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: { ...phoneContext, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
