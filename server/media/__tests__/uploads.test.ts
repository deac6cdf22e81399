import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { MAX_UPLOAD_BYTES, thumbnailOf } from '@core/media/photos';
import { multipartOf, newPhoto, plainImage, sendUpload } from '@testing/photos';
import { siteForTests } from '@testing/vitestSite';

const server = await siteForTests();
const download = async (url: string) => (await server.api.inject(url)).rawPayload;
const upload = async (bytes: Buffer) => sendUpload(server, await server.newAccount(), bytes);

describe('an upload', () => {
  test('comes back upright, bounded and without its GPS tag, before the account has a card', async () => {
    const leftHalf = await plainImage(2016, 3024, 'red').png().toBuffer();
    const sideways = await plainImage(4032, 3024, 'blue')
      .composite([{ input: leftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6 });

    const { status, body } = await upload(sideways);
    expect([status, body.width, body.height]).toEqual([201, 1200, 1600]);
    for (const [url, width, height] of [
      [body.url, 1200, 1600],
      [thumbnailOf(body.url), 480, 640],
    ]) {
      const image = sharp(await download(url));
      const { exif, xmp, iptc, icc, orientation, ...rest } = await image.metadata();
      expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
      expect(rest).toMatchObject({ format: 'jpeg', width, height });
      const [red, , blue] = await image
        .extract({ left: width - 1, top: 0, width: 1, height: 1 })
        .raw()
        .toBuffer();
      expect([red! > 200, blue! < 50]).toEqual([true, true]);
    }
  });

  test.each([
    ['PNG', () => plainImage().png()],
    ['WebP', () => plainImage().webp()],
    ['GIF', () => plainImage().gif()],
    ['AVIF', () => plainImage().avif()],
    ['grey JPEG', () => plainImage().toColourspace('b-w').jpeg()],
    ['CMYK JPEG', () => plainImage().toColourspace('cmyk').jpeg()],
    ['16-bit PNG', () => plainImage().toColourspace('rgb16').png()],
  ])('may be a %s, and is not enlarged', async (_name, image) => {
    const { body } = await upload(await image().toBuffer());
    expect(await sharp(await download(body.url)).metadata()).toMatchObject({
      format: 'jpeg',
      space: 'srgb',
      width: 64,
      height: 48,
    });
  });

  test('shows white where it was transparent', async () => {
    const { body } = await upload(await plainImage(8, 8, 'black').ensureAlpha(0).png().toBuffer());
    expect((await sharp(await download(body.url)).stats()).channels[0]?.min).toBeGreaterThan(250);
  });

  test('may be one pixel tall', async () => {
    const { body } = await upload(await plainImage(9000, 1).png().toBuffer());
    expect([body.width, body.height]).toEqual([1600, 1]);
  });

  test('sent again with the same key is the same upload', async () => {
    const [user, bytes] = [await server.newAccount(), await plainImage().jpeg().toBuffer()];
    const first = await sendUpload(server, user, bytes, { 'idempotency-key': 'once' });
    const second = await sendUpload(server, user, bytes, { 'idempotency-key': 'once' });
    expect([second.status, second.body]).toEqual([201, first.body]);
  });

  test('leaves no original on the disk', async () => {
    await newPhoto(server, await server.newAccount());
    expect(fs.readdirSync(server.site.config.DATA_DIR).join()).not.toContain('upload');
  });
});

test('a sender who hangs up, at any point, leaves no file open', async () => {
  const [origin, user] = [await server.listen(), await server.newAccount()];
  const { body, headers } = await multipartOf(Buffer.alloc(300_000));
  const opening = vi.spyOn(fs.promises, 'open');
  const cuts = [0, 60, 300, 200_000, body.length].flatMap((length) => [
    { length, waitMs: 0 },
    { length, waitMs: 100 },
  ]);
  for (const { length, waitMs } of cuts) {
    const request = http.request(`${origin}/uploads`, {
      method: 'POST',
      headers: {
        ...headers,
        'content-length': body.length + 1,
        authorization: `Bearer ${user.accessToken}`,
      },
    });
    request.write(body.subarray(0, length), () => setTimeout(() => request.destroy(), waitMs));
    await once(request, 'close').catch(() => 'hung up');
  }
  await vi.waitFor(async () => {
    const files = await Promise.all(opening.mock.results.map(({ value }) => value));
    expect(files.map(({ fd }) => fd)).toEqual(cuts.map(() => -1));
  }, 10_000);
  opening.mockRestore();
});

describe('a refused upload', () => {
  test('names HEIC, whatever the file is called', async () => {
    const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(400, '\0'), 'latin1');
    const { status, body } = await upload(heic);
    expect([status, body.error.message]).toEqual([415, expect.stringContaining('HEIC')]);
  });

  test('is 415 for text, SVG, an empty file and a JPEG that stops halfway', async () => {
    const jpeg = await plainImage(800, 800).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const files = [Buffer.from('hello'), Buffer.from(svg), Buffer.alloc(0)];
    for (const bytes of [...files, jpeg.subarray(0, jpeg.length / 2), jpeg.subarray(0, 9)])
      expect((await upload(bytes)).code).toBe('unsupported_image');
  });

  test('is 413 past 15 MB, and not at exactly that', async () => {
    const jpeg = await plainImage().jpeg().toBuffer();
    expect((await upload(Buffer.concat([jpeg], MAX_UPLOAD_BYTES))).status).toBe(201);
    const { status, body } = await upload(Buffer.concat([jpeg], MAX_UPLOAD_BYTES + 1));
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('15 MB')]);
  });

  test('is 413 past 50 megapixels', async () => {
    const { status, body } = await upload(await plainImage(10_000, 5001).jpeg().toBuffer());
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('50 megapixels')]);
  });

  test('is 400 at `file` for JSON, no body, another field, and a form that is cut short', async () => {
    const user = await server.newAccount();
    const jpeg = await plainImage().jpeg().toBuffer();
    const [misnamed, whole] = [await multipartOf(jpeg, 'photo'), await multipartOf(jpeg)];
    const answers = [
      await server.call(user, 'POST /uploads', { file: 'x' }),
      await server.call(user, 'POST /uploads'),
      await server.call(user, 'POST /uploads', misnamed.body, misnamed.headers),
      await server.call(user, 'POST /uploads', whole.body.subarray(0, 300), whole.headers),
      await server.call(user, 'POST /uploads', whole.body.subarray(0, 60), whole.headers),
      await server.call(user, 'POST /uploads', 'x', { 'content-type': 'multipart/form-data' }),
    ];
    for (const { status, body } of answers)
      expect([status, Object.keys(body.error.fields)]).toEqual([400, ['file']]);
  });

  test('is 401 for a guest', async () => {
    expect((await sendUpload(server, null, await plainImage().jpeg().toBuffer())).status).toBe(401);
  });
});

describe("a photo's URL", () => {
  test("is 404 as soon as its owner's account is deleted", async () => {
    const user = await server.newAccount();
    const url = await newPhoto(server, user);
    const { status, headers } = await server.call(null, `GET ${url}`);
    expect([status, headers['content-type']]).toEqual([200, 'image/jpeg']);
    expect(headers['cache-control']).toContain('private');

    await server.site.db.updateTable('users').set({ status: 'deleted' }).execute();
    expect((await server.call(null, `GET ${url}`)).status).toBe(404);
    expect((await server.call(null, `GET ${thumbnailOf(url)}`)).status).toBe(404);
  });

  test('is 404 when it is misspelt', async () => {
    const url = await newPhoto(server, await server.newAccount());
    for (const wrong of [`${url}.part`, url.slice(0, -4), '/uploads/..%2Fsecret', '/uploads/%00'])
      expect((await server.call(null, `GET ${wrong}`)).status).toBe(404);
  });
});
