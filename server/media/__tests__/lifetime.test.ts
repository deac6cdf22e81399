import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { DAY, HOUR } from '@core/time';
import { newPhoto, plainImage, sendUpload } from '@testing/photos';
import { siteForTests } from '@testing/vitestSite';
import { runSweep, whileSweepPaused } from '../../platform/sweeps';
import { attachUploads } from '../attach';
import { eraseMedia } from '../erase';
import { photoKeys } from '../keys';
import { photoStoreOf } from '../store';
import { deletePhotoFiles } from '../sweep';

const server = await siteForTests({ settings: { LOG_LEVEL: 'silent' } });
const { site } = server;
const store = await photoStoreOf(site.config);
const folder = path.join(site.config.DATA_DIR, 'photos');
afterEach(() => {
  vi.restoreAllMocks();
  fs.rmSync(folder, { recursive: true, force: true });
});

const files = () =>
  fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .flatMap((entry) => (entry.isFile() ? [entry.name] : []))
    .sort();
const statusOf = async (url: string) => (await server.call(null, `GET ${url}`)).status;
const attach = (userId: string, id: string, urls: string[]) =>
  site.transact((tx) => attachUploads(tx, userId, { type: 'post', id }, urls));
const sweepAfter = (span: number) => {
  server.travel(span);
  return runSweep(site, deletePhotoFiles);
};

test('a photo waits a week for its draft, and stays for good once it is attached', async () => {
  const user = await server.newAccount();
  const [forgotten, used] = [await newPhoto(server, user), await newPhoto(server, user)];
  await sweepAfter(6 * DAY);
  await attach(user.id, randomUUID(), [used]);
  expect(files()).toHaveLength(4);

  await sweepAfter(400 * DAY);
  expect([await statusOf(forgotten), await statusOf(used)]).toEqual([404, 200]);
  expect(files()).toHaveLength(2);
  expect((await photoKeys(site.db)).sort()).toEqual(files());
  await expect(attach(user.id, randomUUID(), [forgotten])).rejects.toMatchObject({
    details: { fields: { images: expect.anything() } },
  });
});

test('a photo shown in two places goes when the last lets go of it', async () => {
  const user = await server.newAccount();
  const [url, first, second] = [await newPhoto(server, user), randomUUID(), randomUUID()];
  await attach(user.id, first, [url, url]);
  await attach(user.id, second, [url]);
  await attach(user.id, first, []);
  await sweepAfter(HOUR);
  expect(await statusOf(url)).toBe(200);

  await attach(user.id, second, []);
  expect(await statusOf(url)).toBe(404);
  await sweepAfter(0);
  expect(files()).toEqual([]);
});

test("erasing a user deletes all their files and rows, and nobody else's", async () => {
  const [leaver, stayer] = [await server.newAccount(), await server.newAccount()];
  const urls = await Promise.all(Array.from({ length: 30 }, () => newPhoto(server, leaver)));
  await attach(leaver.id, randomUUID(), urls.slice(0, 4));
  const kept = await newPhoto(server, stayer);

  await site.transact((tx) => eraseMedia(tx, leaver.id));
  await sweepAfter(0);
  expect([files().length, await statusOf(kept)]).toEqual([2, 200]);
  expect(await site.db.selectFrom('uploads').select('userId').execute()).toEqual([
    { userId: stayer.id },
  ]);
  expect(await site.db.selectFrom('uploadUses').selectAll().execute()).toEqual([]);
});

test('no file goes while the sweep is paused', async () => {
  const user = await server.newAccount();
  await newPhoto(server, user);
  await whileSweepPaused(site, deletePhotoFiles, async () => {
    const keys = await photoKeys(site.db);
    await site.transact((tx) => eraseMedia(tx, user.id));
    await sweepAfter(0);
    expect(files()).toEqual(keys.sort());
  });
  await sweepAfter(0);
  expect(files()).toEqual([]);
});

test('an upload that the store half took is 503, and its file is swept', async () => {
  vi.spyOn(store, 'put').mockRejectedValueOnce(new Error('no space left'));
  const bytes = await plainImage().jpeg().toBuffer();
  expect((await sendUpload(server, await server.newAccount(), bytes)).status).toBe(503);
  await vi.waitFor(() => expect(files()).toEqual([expect.stringMatching(/thumb\.jpg$/)]));
  expect(await photoKeys(site.db)).toEqual([]);
  await sweepAfter(HOUR);
  expect(files()).toEqual([]);
});

test('a deletion that failed is tried again, and the photo cannot be attached meanwhile', async () => {
  const user = await server.newAccount();
  const url = await newPhoto(server, user);
  vi.spyOn(store, 'delete').mockRejectedValueOnce(new Error('the store is down'));
  await expect(sweepAfter(7 * DAY)).rejects.toThrow('the store is down');
  await expect(attach(user.id, randomUUID(), [url])).rejects.toMatchObject({ code: 'invalid' });
  await sweepAfter(0);
  expect(files()).toEqual([]);
});

test('a photo that arrives as its account is erased is not left behind', async () => {
  const user = await server.newAccount();
  const put = store.put.bind(store);
  vi.spyOn(store, 'put').mockImplementationOnce(async (key, bytes) => {
    await site.db.updateTable('users').set({ status: 'deleted' }).execute();
    await site.transact((tx) => eraseMedia(tx, user.id));
    await sweepAfter(0);
    await put(key, bytes);
  });
  await newPhoto(server, user);
  await sweepAfter(0);
  expect(files()).toEqual([]);
});
