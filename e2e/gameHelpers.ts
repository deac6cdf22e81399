import type { Locator, Page } from '@playwright/test';
import { DAY } from '@core/time';

export const button = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('heading', { name, exact: true });

/** Answers the question that is on screen. */
export const answer = (page: Page, name: string): Promise<void> =>
  button(page.getByRole('alertdialog'), name).click();

export const shownText = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

/** The date in Seoul, so many days from now. */
export const dayInSeoul = (daysAhead: number): string =>
  new Date(Date.now() + daysAhead * DAY).toLocaleDateString('sv', { timeZone: 'Asia/Seoul' });

export const inTwoDaysAt = (clock: string): string => `${dayInSeoul(2)}T${clock}:00+09:00`;
