import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { freePort } from '@testing/freePort';
import { newPhoto, plainImage, sendUpload } from '@testing/photos';
import { SEAWEED_MISSING, skipSeaweed, startBucket } from '@testing/seaweed';
import { TestSite } from '@testing/testSite';
import { siteForTests } from '@testing/vitestSite';
import { readConfig } from '../../platform/config';
import { eraseMedia } from '../erase';
import { photoKeys } from '../keys';
import { diskStore } from '../store/disk';
import { s3Store } from '../store/s3';
import type { PhotoStore } from '../store/types';

function behavesAsAStore(store: PhotoStore) {
  test('gives back the bytes that it was given, until they are deleted', async () => {
    const bytes = randomBytes(2_000_000);
    await store.put('aa.jpg', bytes);
    expect((await store.get('aa.jpg'))?.equals(bytes)).toBe(true);
    await store.delete('aa.jpg');
    expect(await store.get('aa.jpg')).toBeNull();
  });

  test('takes a missing key calmly', async () => {
    expect(await store.get('bb.jpg')).toBeNull();
    await expect(store.delete('bb.jpg')).resolves.toBeUndefined();
  });
}

describe('the disk store', () => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'courtmate-photos-'));
  afterAll(() => fs.rmSync(root, { recursive: true }));
  const store = diskStore(root);
  behavesAsAStore(store);

  test('never shows half a file', async () => {
    const writing = store.put('cc.jpg', Buffer.alloc(20_000_000));
    let seen = null;
    while (!seen) seen = await store.get('cc.jpg');
    await writing;
    expect(seen).toHaveLength(20_000_000);
  });

  test('deletes what a crash left half written', async () => {
    fs.mkdirSync(path.join(root, 'dd'));
    fs.writeFileSync(path.join(root, 'dd', 'dd.jpg.part'), 'half');
    await store.delete('dd.jpg');
    expect(fs.readdirSync(path.join(root, 'dd'))).toEqual([]);
  });
});

test.each([
  'https://s3.example.com/photos',
  'https://key:secret@s3.example.com',
  'https://key:100%@s3.example.com/photos',
])('S3_URL=%s is refused at start, with its form', (S3_URL) =>
  expect(() => readConfig({ S3_URL })).toThrow('ACCESS_KEY:SECRET@host/bucket'),
);

test('an upload is 503 while the bucket cannot be reached', async () => {
  const S3_URL = `http://key:secret@127.0.0.1:${await freePort()}/photos`;
  const server = await TestSite.open({ settings: { S3_URL, LOG_LEVEL: 'silent' } });
  const bytes = await plainImage().jpeg().toBuffer();
  const answer = await sendUpload(server, await server.newAccount(), bytes);
  await server.close();
  expect(answer.code).toBe('unavailable');
});

if (skipSeaweed) console.warn(`SKIPPED: ${SEAWEED_MISSING}`);
else {
  describe('the S3 store (SeaweedFS)', async () => {
    const bucket = await startBucket();
    afterAll(() => bucket.remove());
    const server = await siteForTests({ settings: { S3_URL: `${bucket.url}/site?region=seoul` } });
    behavesAsAStore(await s3Store(bucket.url));

    test('takes a wrong secret for a failure, and not for a missing photo', async () => {
      const store = await s3Store(bucket.url.replace('secret', 'typo'));
      await expect(store.get('bb.jpg')).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
    });

    test("holds a site's photos under its prefix, from upload to erasure", async () => {
      const user = await server.newAccount();
      const url = await newPhoto(server, user);
      expect((await server.call(null, `GET ${url}`)).status).toBe(200);
      const keys = await photoKeys(server.site.db);
      expect(await bucket.keys()).toEqual(keys.map((key) => `site/${key}`));
      expect(fs.readdirSync(server.site.config.DATA_DIR)).not.toContain('photos');

      await server.site.transact((tx) => eraseMedia(tx, user.id));
      await server.sweep();
      expect(await bucket.keys()).toEqual([]);
    });
  });
}
