import type { Locator, Page } from '@playwright/test';
import { METRES_PER_DEGREE } from '@core/courts/distance';
import type { Court } from '@core/courts/types';
import { SEOUL } from '@testing/testSite';
import type { TestSite } from '@testing/testSite';
import { expect } from './fixtures';
import { button } from './gameHelpers';

export const courtNorth = (server: TestSite, km: number, name = `Court ${km}`): Promise<Court> =>
  server.newCourt({ name, lat: SEOUL.lat + (km * 1000) / METRES_PER_DEGREE, lng: SEOUL.lng });

/** A row of the list, as against a best match above it: only a row names its court and format. */
export const row = (page: Page, title: string): Locator =>
  page.getByRole('button', { name: new RegExp(`${title} .* · 5v5`) });

export const pin = (page: Page, court: string): Locator =>
  button(page, new RegExp(`^Pin: ${court},`));

/** Opens a filter chip's sheet, picks an option, and waits for the sheet to go. */
export async function choose(page: Page, chip: string, option: string): Promise<void> {
  await button(page, chip).click();
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
}

export const everythingStored = (page: Page): Promise<string> =>
  page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));
