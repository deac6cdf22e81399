import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '@core/time';
import { newPhoto } from '@testing/photos';
import { newComment, newPost } from '@testing/posts';
import { siteForTests } from '@testing/vitestSite';
import { setPostHidden } from '../hide';
import { describePost } from '../preview';

const server = await siteForTests();
const titles = async (query, viewer = null) =>
  (await server.must(viewer, `GET /posts?${new URLSearchParams(query).toString()}`)).items.map(
    ({ title }) => title,
  );

describe('writing a post', () => {
  it('needs a card, a tab, and text within the limits as a person counts them', async () => {
    const author = await server.newPlayer();
    const post = { tab: 'free', title: `${'가'.repeat(59)}🏀`, body: 'x'.repeat(5000) };
    expect((await server.call(null, 'POST /posts', post)).status).toBe(401);
    expect((await server.call(await server.newAccount(), 'POST /posts', post)).code).toBe(
      'card_required',
    );
    expect((await server.call(author, 'POST /posts', post)).status).toBe(201);
    const faults = {
      tab: undefined,
      title: '가'.repeat(61),
      body: 'a\0b',
      gameId: author.id,
      images: ['/x.jpg'],
      attribute: 'dunk',
    };
    for (const [field, value] of Object.entries(faults)) {
      const { body } = await server.call(author, 'POST /posts', { ...post, [field]: value });
      expect(Object.keys(body.error.fields)).toEqual([field]);
    }
  });

  it('makes one post of a retried send, and limits a flood', async () => {
    const author = await server.newPlayer();
    const send = (key) =>
      server.call(
        author,
        'POST /posts',
        { tab: 'free', title: 'Once', body: '.' },
        { 'idempotency-key': key },
      );
    expect((await send('a')).body).toEqual((await send('a')).body);
    expect(await titles({})).toEqual(['Once']);
    for (let sent = 2; sent < 30; sent++) expect((await send(`${sent}`)).status).toBe(201);
    expect((await send('one too many')).code).toBe('rate_limited');
  });

  it('lets only its author edit or delete it, and marks a real edit', async () => {
    const [author, other] = [await server.newPlayer(), await server.newPlayer()];
    const images = [await newPhoto(server, author), await newPhoto(server, author)];
    const { id, title } = await newPost(server, author, { tab: 'tip', attribute: 'pass', images });
    expect((await server.call(other, `PATCH /posts/${id}`, { title: 'Mine' })).code).toBe(
      'forbidden',
    );
    expect((await server.call(other, `DELETE /posts/${id}`)).code).toBe('forbidden');
    expect((await server.call(author, `PATCH /posts/${id}`, { body: ' ' })).status).toBe(400);
    expect(await server.must(author, `PATCH /posts/${id}`, { title })).toMatchObject({
      edited: false,
      images,
    });
    expect(
      await server.must(author, `PATCH /posts/${id}`, { tab: 'free', title: '고친 제목' }),
    ).toMatchObject({ edited: true, attribute: null, images });
    expect(await titles({ q: '고친', tab: 'free', sort: 'popular' })).toEqual(['고친 제목']);
    expect((await server.call(author, `DELETE /posts/${id}`)).status).toBe(204);
    expect((await server.call(null, `GET /posts/${id}`)).status).toBe(404);
  });

  it('shortens a long body in lists only', async () => {
    const { id, body } = await newPost(server, await server.newPlayer(), {
      body: '슛'.repeat(900),
    });
    expect((await server.must(null, 'GET /posts')).items[0]).toMatchObject({
      shortened: true,
      body: `${'슛'.repeat(400)}…`,
    });
    expect(await server.must(null, `GET /posts/${id}`)).toMatchObject({ shortened: false, body });
  });
});

describe('lists', () => {
  it('narrow by tab, attribute and author, in both orders', async () => {
    const [one, two] = [await server.newPlayer(), await server.newPlayer()];
    await newPost(server, one, { tab: 'tip', attribute: 'pass', title: 'Pass' });
    await newPost(server, two, { tab: 'tip', attribute: 'three', title: 'Three' });
    await newPost(server, one, { title: 'Talk' });
    for (const sort of ['latest', 'popular']) {
      expect(await titles({ sort, tab: 'tip' })).toEqual(['Three', 'Pass']);
      expect(await titles({ sort, attribute: 'pass' })).toEqual(['Pass']);
      expect(await titles({ sort, authorId: one.id })).toEqual(['Talk', 'Pass']);
    }
  });

  it('rank Popular by likes and comments at once, fading with age', async () => {
    const player = await server.newPlayer();
    const discussed = await newPost(server, player, { title: 'Discussed' });
    const liked = await newPost(server, player, { title: 'Liked' });
    await newPost(server, player, { title: 'Quiet' });
    await newComment(server, player, discussed.id);
    await server.must(player, `PUT /posts/${liked.id}/like`);
    server.travel(1.2 * DAY);
    await newPost(server, player, { title: 'Fresh' });
    expect(await titles({ sort: 'popular' })).toEqual(['Discussed', 'Fresh', 'Liked', 'Quiet']);
  });

  it('keep saved posts for each player, the last saved first', async () => {
    const [reader, author] = [await server.newPlayer(), await server.newPlayer()];
    const [older, newer] = [await newPost(server, author), await newPost(server, author)];
    for (const { id } of [newer, older, newer]) {
      server.travel(1);
      await server.must(reader, `PUT /me/saved-posts/${id}`);
    }
    const first = await server.must(reader, 'GET /me/saved-posts?limit=1');
    const second = await server.must(reader, `GET /me/saved-posts?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items]).toMatchObject([
      { id: older.id, savedByMe: true },
      { id: newer.id },
    ]);
    expect((await server.must(author, 'GET /me/saved-posts')).items).toEqual([]);
    await server.must(reader, `DELETE /me/saved-posts/${older.id}`);
    expect((await server.must(reader, 'GET /me/saved-posts')).items).toMatchObject([
      { id: newer.id },
    ]);
  });

  it('leave out a blocked author for the blocker, and a hidden post for all but its author', async () => {
    const [author, blocker] = [await server.newPlayer(), await server.newPlayer()];
    const { id, title } = await newPost(server, author);
    await server.must(blocker, `PUT /me/blocks/${author.id}`);
    for (const query of [{}, { sort: 'popular' }, { q: 'nets' }, { authorId: author.id }]) {
      expect(await titles(query, blocker)).toEqual([]);
      expect(await titles(query)).toEqual([title]);
    }
    expect(await describePost(server.site, id)).toMatchObject({ title });

    await server.site.transact((tx) => setPostHidden(tx, id, true));
    expect(await titles({ authorId: author.id })).toEqual([]);
    expect(await titles({}, author)).toEqual([]);
    expect(await titles({ authorId: author.id }, author)).toEqual([title]);
    expect(await describePost(server.site, id)).toBeNull();
    expect((await server.call(null, `GET /posts/${id}/comments`)).status).toBe(404);
    expect((await server.call(author, `PATCH /posts/${id}`, { title: 'Again' })).code).toBe(
      'wrong_state',
    );
  });
});

describe('search', () => {
  it('finds any part of a title or body, whatever its case, width or normal form', async () => {
    const author = await server.newPlayer();
    await newPost(server, author, {
      title: '농구화를 팝니다'.normalize('NFD'),
      body: '거의 새것 Nike 100%',
    });
    await newPost(server, author, { title: '화구 농구', body: '농구 구화 1000 a_b c\\d' });
    for (const q of [
      '농구화',
      '농구화'.normalize('NFD'),
      '새것',
      '팝',
      'ＮＩＫ',
      '0%',
      '팝니다 nike',
    ])
      expect(await titles({ q }), q).toEqual(['농구화를 팝니다']);
    for (const q of ['_', '\\']) expect(await titles({ q }), q).toEqual(['화구 농구']);
    for (const q of ['야구', '%%', "';--"]) expect(await titles({ q }), q).toEqual([]);
    expect(await titles({ q: '농구', limit: '1' })).toEqual(['화구 농구']);
  });
});

describe('an attached game', () => {
  it('shows live seats, and "played" only on a review by its roster once it has finished', async () => {
    const [host, guest, outsider] = [
      await server.newPlayer(),
      await server.newPlayer(),
      await server.newPlayer(),
    ];
    const game = await server.newGame(host, { startAt: server.fromNow(HOUR) });
    const review = { tab: 'review', gameId: game.id } as const;
    const early = await newPost(server, guest, review);
    expect(early).toMatchObject({
      playedInGame: false,
      game: { joinedCount: 1, courtName: game.court.name },
    });
    await server.must(guest, `POST /games/${game.id}/join`);
    expect(await server.must(null, `GET /attached-games?ids=${game.id},${host.id}`)).toEqual({
      [game.id]: { ...early.game, joinedCount: 2 },
    });
    expect((await server.must(null, `GET /posts/${early.id}`)).playedInGame).toBe(false);

    server.travel(9 * HOUR + MINUTE);
    expect((await server.must(null, `GET /posts/${early.id}`)).playedInGame).toBe(true);
    expect((await newPost(server, host, review)).playedInGame).toBe(true);
    expect((await newPost(server, host, { gameId: game.id })).playedInGame).toBe(false);
    expect(
      (
        await server.must(outsider, 'POST /posts', {
          ...review,
          title: 'Me too',
          body: '.',
          playedInGame: true,
        })
      ).playedInGame,
    ).toBe(false);
    await newPost(server, host, { tab: 'review' });
    expect(await titles({ tab: 'review', courtId: game.court.id })).toHaveLength(3);

    await server.must(outsider, `PUT /me/blocks/${host.id}`);
    expect((await server.must(outsider, `GET /posts/${early.id}`)).game).toBeNull();
  });
});
