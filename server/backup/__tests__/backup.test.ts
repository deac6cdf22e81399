import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runCommand } from '@testing/command';
import { newPhoto, plainImage } from '@testing/photos';
import { TestSite } from '@testing/testSite';
import { itWithPostgres, scratchFolder, serve, siteSettings } from '@testing/vitestProcesses';
import { MIGRATIONS } from '../../platform/migrations';
import { readArchive } from '../archive';
import { backUp } from '../backup';
import { restore } from '../restore';

const quietly = () => {};
const newFile = () => path.join(scratchFolder(), 'site.backup');

/** Each table's rows in a fixed order, and each photo. */
async function contentsOf(file) {
  const contents = {};
  for await (const entry of readArchive(file)) {
    if (entry.type === 'rows')
      contents[entry.table] = [
        ...(contents[entry.table] ?? []),
        ...JSON.parse(entry.rows).map((row) => JSON.stringify(row)),
      ].sort();
    if (entry.type === 'photo') contents[entry.key] = entry.base64;
  }
  return contents;
}

async function succeed(words, settings) {
  const { code, output } = await runCommand(words, settings);
  expect(code, output).toBe(0);
}

async function postWithPhoto(api, author) {
  const form = new FormData();
  form.append('file', new Blob([await plainImage().jpeg().toBuffer()]), 'court.jpg');
  const { url } = await api.must(author, 'POST /uploads', form);
  const post = await api.must(author, 'POST /posts', {
    tab: 'free',
    title: '새 림',
    body: 'It says "hi"\n\\ 🏀',
    images: [url],
  });
  await api.must(author, `PUT /posts/${post.id}/like`);
  await api.must(author, `POST /posts/${post.id}/comments`, { body: '좋아요' });
}

async function backUpDuringWrites(settings) {
  const { api } = await serve(settings);
  const [host, player] = [await api.newPlayer(), await api.newPlayer()];
  const game = await api.newGame(host);
  await api.must(player, `POST /games/${game.id}/join`);

  let [written, writing] = [0, true];
  const writers = [host, player].map(async (author) => {
    for (; writing; written++) await postWithPhoto(api, author);
  });
  await vi.waitUntil(() => written >= 6, { timeout: 60_000 });
  const file = newFile();
  await succeed(['backup', file], settings).finally(() => (writing = false));
  await Promise.all(writers);
  return { file, game, player };
}

async function expectWholeRestore({ file, game, player }, settings) {
  await succeed(['restore', file], settings);
  const again = newFile();
  await succeed(['backup', again], settings);
  expect(await contentsOf(again)).toEqual(await contentsOf(file));

  const { api } = await serve(settings);
  const signedIn = await api.must(null, 'POST /auth/refresh', {
    refreshToken: player.refreshToken,
  });
  expect((await api.must(signedIn, `GET /games/${game.id}`)).myState).toBe('approved');
  const posts = await api.all(null, '/posts');
  expect(posts.length).toBeGreaterThanOrEqual(6);
  for (const { id, images, commentCount } of posts) {
    expect((await api.call(null, `GET ${images[0]}`)).status).toBe(200);
    expect(await api.all(null, `/posts/${id}/comments`)).toHaveLength(commentCount);
  }
  await postWithPhoto(api, signedIn);
}

describe('a backup taken during writes', { timeout: 300_000 }, () => {
  itWithPostgres(
    'of the embedded database restores on an empty machine, into either engine',
    async (cluster) => {
      const backup = await backUpDuringWrites(siteSettings());
      await expectWholeRestore(backup, siteSettings());
      await expectWholeRestore(backup, siteSettings({ DATABASE_URL: await cluster.newDatabase() }));
    },
  );

  itWithPostgres('of PostgreSQL restores into another', async (cluster) => {
    const backup = await backUpDuringWrites(
      siteSettings({ DATABASE_URL: await cluster.newDatabase() }),
    );
    await expectWholeRestore(backup, siteSettings({ DATABASE_URL: await cluster.newDatabase() }));
  });
});

describe('restore', () => {
  async function backedUpSite() {
    const server = await TestSite.open();
    onTestFinished(() => server.close());
    await newPhoto(server, await server.newPlayer());
    const file = newFile();
    await backUp(server.site, { file }, quietly);
    return { server, site: server.site, file };
  }

  it('refuses to overwrite data, as backup refuses to overwrite a file', async () => {
    const { site, file } = await backedUpSite();
    await expect(restore(site, { file }, quietly)).rejects.toThrow('already holds data');
    await expect(backUp(site, { file }, quietly)).rejects.toThrow('already exists');
  });

  it('refuses a damaged file or a newer one, and changes nothing', async () => {
    const { server, site, file } = await backedUpSite();
    await server.reset();
    const whole = fs.readFileSync(file);
    const text = zlib.gunzipSync(whole).toString();
    const damaged = [
      whole.subarray(0, -4),
      whole.map((byte, index) => (index === whole.length >> 1 ? ~byte : byte)),
      zlib.gzipSync(text.replace('{"type":"end"}\n', '')),
      zlib.gzipSync(text.replace('"key":"', '"key":"../')),
      Buffer.from('name,lat,lng'),
      Buffer.alloc(0),
    ];
    for (const bytes of damaged) {
      fs.writeFileSync(file, bytes);
      await expect(restore(site, { file }, quietly)).rejects.toThrow('is damaged');
    }
    fs.writeFileSync(
      file,
      zlib.gzipSync(text.replace('"migrations":[', '"migrations":["999-future",')),
    );
    await expect(restore(site, { file }, quietly)).rejects.toThrow('newer release');
    expect(await site.db.selectFrom('users').selectAll().execute()).toEqual([]);
  });

  it('takes an older backup through the migrations that came since', async () => {
    const { server, site, file } = await backedUpSite();
    await server.reset();
    await restore(site, { file }, quietly, {
      ...MIGRATIONS,
      '900-later': 'alter table cards rename nickname to handle',
    });
    expect((await sql`select handle from cards`.execute(site.db)).rows).toEqual([
      { handle: 'player1' },
    ]);
  });
});
