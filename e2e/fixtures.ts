/** Browser tests drive the exported app against the real server, emptied before each test. */
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { phoneContext } from '@testing/chromium';
import { SEOUL, TestSite } from '@testing/testSite';
import type { TestAccount, TestSiteOptions } from '@testing/testSite';

export { expect };

/** Opens a page in a browser of its own: signed in as `account` (or a guest), and standing at SEOUL. */
export type OpenApp = (
  account: TestAccount | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

export const test = base.extend<
  { server: TestSite; openApp: OpenApp },
  { siteOptions: TestSiteOptions; runningSite: TestSite }
>({
  siteOptions: [{}, { option: true, scope: 'worker' }],

  runningSite: [
    async ({ siteOptions }, provide) => {
      const server = await TestSite.open({
        ...siteOptions,
        webRoot: path.join(__dirname, '../dist/web'),
      });
      await server.listen();
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async server({ runningSite }, provide) {
    await runningSite.reset();
    await provide(runningSite);
  },

  async openApp({ server, browser }, provide) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    const origin = server.site.publicUrl;

    await provide(async (account, pagePath = '/', options = {}) => {
      const tokens = account && {
        accessToken: server.tokenOf(account),
        refreshToken: account.refreshToken,
        user: account.user,
      };
      const localStorage = tokens
        ? [{ name: 'courtmate.tokens', value: JSON.stringify(tokens) }]
        : [];
      const context = await browser.newContext({
        ...phoneContext,
        baseURL: origin,
        permissions: ['geolocation'],
        geolocation: { latitude: SEOUL.lat, longitude: SEOUL.lng },
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await page.goto(pagePath);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});
