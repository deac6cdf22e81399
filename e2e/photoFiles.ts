import type { Page } from '@playwright/test';
import { plainImage } from '@testing/photos';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function photoFile(image = plainImage()): Promise<PickedFile> {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

/** Taps "Add photos" and answers the browser's file dialog. */
export async function pickFiles(page: Page, ...files: PickedFile[]): Promise<void> {
  const dialog = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await dialog).setFiles(files);
}
