import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '@core/time';
import { makeResetLink } from '@server/accounts/operations';
import { BUSY_WORD, busyPlayer } from '@testing/busyPlayer';
import { newListing } from '@testing/listings';
import { newModerator, suspend } from '@testing/staff';
import { SEOUL, TEST_PASSWORD } from '@testing/testSite';
import type { TestSite } from '@testing/testSite';
import { describeOnPostgres, siteForTests } from '@testing/vitestSite';

const PHONE = '+821012345678';
const server = await siteForTests({ demo: true });

async function tablesHolding({ site }: TestSite, text: string): Promise<string[]> {
  const { rows: tables } = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = 'public' order by 1`.execute(
    site.db,
  );
  const holding = [];
  for (const { name } of tables) {
    const { rows } =
      await sql`select from ${sql.id(name)} as stored where strpos(lower(stored::text), ${text}) > 0`.execute(
        site.db,
      );
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

function photoFiles({ site }: TestSite): string[] {
  return fs
    .readdirSync(path.join(site.config.DATA_DIR, 'photos'), {
      recursive: true,
      withFileTypes: true,
    })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
}

function erasesEverything(server: TestSite): void {
  it('leaves no address, number, nickname, text or photo of a player who used every feature', async () => {
    const { owner, friend, card, friendsPost, court } = await busyPlayer(server);
    await server.site.db
      .updateTable('users')
      .set({ phone: PHONE })
      .where('id', '=', owner.id)
      .execute();
    await makeResetLink(server.site, owner, () => {});
    const { etiquette, gamesPlayed } = await server.must(null, `GET /players/${friend.id}`);
    expect(await tablesHolding(server, BUSY_WORD)).toEqual([
      'announcements',
      'cards',
      'comments',
      'games',
      'listings',
      'messages',
      'posts',
      'reports',
      'stored_replies',
    ]);
    expect(photoFiles(server)).not.toEqual([]);

    await server.must(owner, 'DELETE /me', { nickname: card.nickname });
    await server.sweep();

    for (const trace of [owner.email, PHONE.slice(3), BUSY_WORD])
      expect(await tablesHolding(server, trace), trace).toEqual([]);
    expect(photoFiles(server)).toEqual([]);
    // Bare ids: their seats in past games, their counts, and a decision that they made as a moderator.
    expect(await tablesHolding(server, owner.id)).toEqual([
      'entries',
      'games',
      'reports',
      'standings',
      'users',
    ]);
    expect(await server.must(null, `GET /players/${friend.id}`)).toMatchObject({
      etiquette,
      gamesPlayed,
    });
    expect(await server.must(null, `GET /posts/${friendsPost.id}`)).toMatchObject({
      likeCount: 0,
      commentCount: 1,
    });
    expect((await server.must(null, 'GET /courts')).items).toMatchObject([{ id: court.id }]);
  });
}

describe('the erasing job', () => {
  erasesEverything(server);

  it('passes again for what a request under way wrote late, and then rests', async () => {
    const player = await server.newPlayer();
    await newListing(server, player, { title: BUSY_WORD });
    const late = await server.site.db
      .selectFrom('listings')
      .select(sql<string>`to_json(listings)::text`.as('row'))
      .executeTakeFirstOrThrow();
    await server.must(player, 'DELETE /me', player);
    await server.sweep();
    await sql`insert into listings overriding system value select * from json_populate_record(null::listings, ${late.row}::json)`.execute(
      server.site.db,
    );
    server.travel(10 * MINUTE);
    await server.sweep();
    expect(await tablesHolding(server, BUSY_WORD)).toEqual([]);
    expect(await server.site.db.selectFrom('users').select('eraseAt').execute()).toEqual([
      { eraseAt: null },
    ]);
  });
});

describeOnPostgres('the erasing job', erasesEverything);

describe('deleting an account', () => {
  it('hides all of theirs at once, and no screen of a friend breaks before or after the job', async () => {
    const { owner, friend, applicant, card, photos, games, post, friendsPost, listing } =
      await busyPlayer(server);
    await server.must(owner, 'DELETE /me', { nickname: card.nickname });
    expect((await server.call(owner, 'GET /me')).status).toBe(401);

    const gone = [
      `/players/${owner.id}`,
      `/posts/${post.id}`,
      `/listings/${listing.id}`,
      ...photos,
    ];
    const remaining = [
      `/games?lat=${SEOUL.lat}&lng=${SEOUL.lng}&radiusKm=3&overview=true`,
      ...['', '/teams', '/ratings'].map((part) => `/games/${games.played.id}${part}`),
      `/games/${games.hosted.id}`,
      `/posts/${friendsPost.id}`,
      `/posts/${friendsPost.id}/comments`,
      '/posts',
      '/listings',
      '/conversations',
      '/me/notifications',
      '/me/games',
      '/me/games?when=past',
      '/me/ratings-due',
    ];
    for (const stage of ['before the job', 'after it']) {
      for (const route of gone)
        expect((await server.call(friend, `GET ${route}`)).status, `${route} ${stage}`).toBe(404);
      for (const route of remaining) {
        for (const viewer of [friend, applicant]) {
          const { status, body } = await server.call(viewer, `GET ${route}`);
          expect.soft(status, `${route} ${stage}`).toBeLessThan(500);
          expect.soft(JSON.stringify(body), `${route} ${stage}`).not.toContain(BUSY_WORD);
        }
      }
      expect(await server.must(friend, `GET /posts/${friendsPost.id}`)).toMatchObject({
        likeCount: 0,
        commentCount: 1,
      });
      expect((await server.must(friend, `GET /games/${games.joined.id}`)).joinedCount).toBe(1);
      expect((await server.must(applicant, 'GET /me/notifications')).items[0].type).toBe(
        'cancellation',
      );
      await server.sweep();
    }
  });

  it('needs the nickname, in any case or normal form, and changes nothing without it', async () => {
    const player = await server.newPlayer({ nickname: '농구King' });
    for (const body of [undefined, { nickname: '농구' }, { nickname: 7 }])
      expect((await server.call(player, 'DELETE /me', body)).body.error.fields).toHaveProperty(
        'nickname',
      );
    await expect(server.newPlayer({ nickname: '농구King' })).rejects.toThrow('nickname_taken');
    expect(
      (await server.call(player, 'DELETE /me', { nickname: ' 농구king'.normalize('NFD') })).status,
    ).toBe(204);
  });

  it('frees the address, number and nickname at once, and the job spares their next holder', async () => {
    const signInByPhone = async () => {
      const { code } = await server.must(null, 'POST /auth/phone/request', { phone: PHONE });
      return server.must(null, 'POST /auth/phone/verify', {
        phone: PHONE,
        code,
        acceptTerms: true,
      });
    };
    const [player, byPhone] = [await server.newPlayer(), await signInByPhone()];
    await server.must(player, 'DELETE /me', player);
    await server.must(byPhone, 'DELETE /me');

    const login = { email: player.email, password: TEST_PASSWORD };
    expect((await server.call(null, 'POST /auth/login', login)).code).toBe('bad_credentials');
    expect((await signInByPhone()).user.id).not.toBe(byPhone.user.id);
    const again = await server.must(null, 'POST /auth/signup', { ...login, acceptTerms: true });
    await server.must(again, 'PUT /me/card', { ...player.user.card, nickname: player.nickname });
    await server.sweep();
    expect((await server.must(again, 'GET /me')).nickname).toBe(player.nickname);
  });

  it('is open to a suspended player, and no later decision brings them back', async () => {
    const [moderator, offender] = [await newModerator(server), await server.newPlayer()];
    await suspend(server, moderator, offender);
    const [{ id }] = (await server.must(moderator, 'GET /reports?state=decided')).items;
    await server.must(offender, 'DELETE /me', offender);
    await server.call(moderator, `POST /reports/${id}/undo`);
    expect((await server.call(null, `GET /players/${offender.id}`)).status).toBe(404);
    expect((await server.must(moderator, 'GET /reports')).items).toEqual([]);
  });
});
