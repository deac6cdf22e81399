import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { newListing } from '@testing/listings';
import { newPhoto, plainImage } from '@testing/photos';
import { expect, test } from './fixtures';
import { button } from './gameHelpers';
import { photoFile, pickFiles } from './photoFiles';

type Finger = [x: number, y: number];

/** Real touch events: each step gives where every finger is. */
async function stroke(page: Page, ...steps: Finger[][]): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  for (const [index, fingers] of steps.entries()) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([x, y], id) => ({ x, y, id })),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

// A browser has no photo permission to deny: its user refuses by closing the file dialog.
test('Permission case: photo access refused in a browser leaves the form as it was', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.newPlayer(), '/listing/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Court shoes');
  const dialog = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await dialog).element().dispatchEvent('cancel');
  await expect(page.locator('input[type=file]')).toHaveCount(0);
  await expect(page.getByText('0/6', { exact: true })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Court shoes');

  await pickFiles(page, await photoFile());
  await expect(page.getByText('1/6', { exact: true })).toBeVisible();
});

test('a large sideways photo leaves the device upright, at 1,600 px, as a JPEG', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.newPlayer(), '/listing/new');
  await page.evaluate(() => {
    const append = Reflect.get(FormData.prototype, 'append') as (name: string, file: Blob) => void;
    FormData.prototype.append = function (name: string, file: unknown) {
      Object.assign(window, { sentFile: file });
      append.call(this, name, file as Blob);
    };
  });
  const uploaded = page.waitForResponse('**/uploads');
  await pickFiles(page, await photoFile(plainImage(4032, 3024).withMetadata({ orientation: 6 })));
  expect((await uploaded).status()).toBe(201);
  const sent = await page.evaluate(async () => [
    ...new Uint8Array(await (Reflect.get(window, 'sentFile') as Blob).arrayBuffer()),
  ]);
  expect(await sharp(Buffer.from(sent)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1200,
    height: 1600,
  });
});

test('each photo fails, retries, moves and goes by itself', async ({ server, openApp }) => {
  const seller = await server.newPlayer();
  const { id, photos } = await newListing(server, seller);
  const page = await openApp(seller, `/listing/${id}/edit`);
  await page.route('**/uploads', (route) => route.abort(), { times: 1 });
  const broken = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') };
  await pickFiles(page, await photoFile(), broken);
  await expect(page.getByRole('alert')).toHaveText('Could not reach the server.');

  const uploaded = page.waitForResponse('**/uploads');
  await button(page, 'Retry photo 2').click();
  const { url } = await (await uploaded).json();
  await expect(page.getByRole('alert')).toContainText('That image cannot be read.');
  await button(page, 'Save').click();
  await expect(page.getByText('Check: Photos')).toBeVisible();

  await button(page, 'Remove photo 3').click();
  await button(page, 'Move photo 2 earlier').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Listing saved.')).toBeVisible();
  expect((await server.must(null, `GET /listings/${id}`)).photos).toEqual([url, ...photos]);
});

test('of seven photos picked at once, six are uploaded', async ({ server, openApp }) => {
  const page = await openApp(await server.newPlayer(), '/listing/new');
  await pickFiles(page, ...Array(7).fill(await photoFile()));
  await expect(page.getByText('You can add up to 6, so the rest were left out.')).toBeVisible();
  await expect(page.locator('img[src*="/uploads/"]')).toHaveCount(6);
  await expect(button(page, 'Add photos')).toHaveCount(0);
});

test('the viewer swipes, pinches, pans and closes', async ({ server, openApp }) => {
  const seller = await server.newPlayer();
  const photos = [await newPhoto(server, seller), await newPhoto(server, seller)];
  const { id } = await newListing(server, seller, { photos });
  const page = await openApp(null, `/listing/${id}`);
  await button(page, 'Photo 1 of 2').click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  const second = () => viewer.locator(`img[src$="${photos[1]}"]`).boundingBox();
  await expect(viewer.getByText('1 / 2')).toBeVisible();

  await stroke(page, [[300, 400]], [[200, 400]], [[100, 400]]);
  await expect(viewer.getByText('2 / 2')).toBeVisible();
  await expect.poll(second).toMatchObject({ x: 0, width: 390 });

  const apart = (reach: number): Finger[] => [
    [195 - reach, 400],
    [195 + reach, 400],
  ];
  await stroke(page, apart(30), apart(50), apart(100));
  await expect.poll(async () => (await second())?.width).toBeGreaterThan(700);
  const before = (await second())?.x ?? 0;
  await stroke(page, [[100, 400]], [[150, 400]], [[200, 400]]);
  await expect.poll(async () => (await second())?.x).toBeCloseTo(before + 100, 0);
  await expect(viewer.getByText('2 / 2')).toBeVisible();

  await page.mouse.dblclick(195, 400);
  await expect.poll(second).toMatchObject({ x: 0, width: 390 });
  await stroke(page, [[195, 300]], [[195, 400]], [[195, 550]]);
  await expect(viewer).toHaveCount(0);
});
