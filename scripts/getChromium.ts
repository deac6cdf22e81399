/** Browser tests never skip: with no Chromium on this machine, Playwright's own is downloaded. */
import { execFileSync } from 'node:child_process';
import { findChromium } from '@testing/chromium';

if (!findChromium()) {
  console.log('No Chromium on PATH or in CHROMIUM_PATH, so Playwright gets its own…');
  execFileSync(process.execPath, [require.resolve('@playwright/test/cli'), 'install', 'chromium'], {
    stdio: 'inherit',
  });
}
