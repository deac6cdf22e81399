/**
 * Photographs every page of a fresh demo into `test-results/screens/`, and redraws the README's picture.
 * `npm run screenshots -- ko-320 offline` takes only those settings.
 */
import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import sharp from 'sharp';
import { seedDemo } from '@server/demo/seed';
import { launchOptions, phoneContext } from '@testing/chromium';
import { everyPage } from '@testing/everyPage';
import type { AppPage } from '@testing/everyPage';
import { TestSite } from '@testing/testSite';

const root = path.join(__dirname, '..');
const output = path.join(root, 'test-results/screens');
const README_PAGES = ['home', 'game', 'profile', 'community'];
const SETTLE_MS = 700;
const GWANGJIN = { latitude: 37.5385, longitude: 127.0823 };
const API_READ = /^\/(games|posts|listings|players|conversations|reports|courts|me\/)/;

interface Setting extends BrowserContextOptions {
  /** Whose view it is. A newcomer has nothing of their own yet. */
  as?: 'guest' | 'newcomer';
  before?(page: Page): Promise<unknown>;
  after?(page: Page): Promise<unknown>;
}

const size = (width: number, height: number): Setting => ({ viewport: { width, height } });

/** A browser has no system text size, so each piece of text is doubled in place, with the phone's caps on cards, tabs and titles. */
const DOUBLE_TEXT = `[...document.querySelectorAll('div[dir], h1, input, textarea')]
  .map((text) => [text, parseFloat(getComputedStyle(text).fontSize), parseFloat(getComputedStyle(text).lineHeight)])
  .forEach(([text, size, line]) => {
    const scale = text.closest('[role=img], [role=tab][aria-label]') ? 1.1 : size === 24 ? 1.3 : 2;
    Object.assign(text.style, { fontSize: size * scale + 'px', lineHeight: line * scale + 'px' });
  })`;

const SETTINGS: Record<string, Setting> = {
  'en-390': {},
  'ko-390': { locale: 'ko-KR' },
  'en-320': size(320, 568),
  'ko-320': { ...size(320, 568), locale: 'ko-KR' },
  'ko-430': { ...size(430, 932), locale: 'ko-KR' },
  wide: size(1280, 800),
  'large-text': { locale: 'ko-KR', after: (page) => page.evaluate(DOUBLE_TEXT) },
  guest: { as: 'guest' },
  empty: { as: 'newcomer', locale: 'ko-KR', geolocation: { latitude: 33.5, longitude: 126.53 } },
  loading: {
    before: (page) =>
      page.route(
        ({ pathname }) => API_READ.test(pathname),
        () => {},
      ),
  },
  failed: {
    before: (page) =>
      page.route(
        ({ pathname }) => API_READ.test(pathname),
        (route) => route.abort(),
      ),
    // Two retries come first.
    after: (page) => page.waitForTimeout(3500),
  },
  offline: { after: (page) => page.evaluate("dispatchEvent(new Event('offline'))") },
};

async function photograph(
  browser: Browser,
  server: TestSite,
  pages: AppPage[],
  name: string,
): Promise<void> {
  const { as, before, after, ...options } = SETTINGS[name] ?? {};
  const tokens: unknown = await (as === 'newcomer'
    ? server.newPlayer({ nickname: '열여섯글자를꽉채운아주긴닉네임임' })
    : server.must(null, 'POST /auth/sample'));
  const origin = server.site.publicUrl;
  const localStorage =
    as === 'guest' ? [] : [{ name: 'courtmate.tokens', value: JSON.stringify(tokens) }];
  const page = await browser.newPage({
    ...phoneContext,
    baseURL: origin,
    permissions: ['geolocation'],
    geolocation: GWANGJIN,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
  await before?.(page);
  for (const shown of pages) {
    await page.goto(shown.path);
    await page.getByRole('button').first().waitFor();
    await page.waitForTimeout(SETTLE_MS);
    await after?.(page);
    await page.screenshot({ path: path.join(output, name, `${shown.name}.png`) });
  }
  await page.close();
  console.log(`${name}: ${pages.length} pictures`);
}

async function drawReadmePicture(): Promise<void> {
  const files = README_PAGES.map((name, index) =>
    path.join(output, index % 2 ? 'ko-390' : 'en-390', `${name}.png`),
  );
  if (!files.every((file) => fs.existsSync(file))) return;
  await sharp(files, { join: { across: files.length, shim: 12 } })
    .png({ palette: true })
    .toFile(path.join(root, 'docs/screens.png'));
}

async function main(): Promise<void> {
  const server = await TestSite.open({ demo: true, webRoot: path.join(root, 'dist/web') });
  await server.listen();
  await seedDemo(server.site);
  const sample = await server.must(null, 'POST /auth/sample');
  const pages = await everyPage((route, body) => server.must(sample, route, body));
  const browser = await chromium.launch(launchOptions);
  const chosen = process.argv.slice(2);
  for (const name of chosen.length > 0 ? chosen : Object.keys(SETTINGS))
    await photograph(browser, server, pages, name);
  await drawReadmePicture();
  await browser.close();
  await server.close();
}

void main();
