import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { RANKING_PINNED_FOR } from '@core/posts/rules';
import { POST_SORTS } from '@core/posts/types';
import { HOUR, MINUTE } from '@core/time';
import { newPost } from '@testing/posts';
import { TestSite } from '@testing/testSite';
import { describeOnPostgres, siteForTests } from '@testing/vitestSite';
import { createPost } from '../changePosts';
import { setLiked } from '../marks';

const server = await siteForTests({ settings: { RATE_LIMIT_SCALE: '1000' } });
const idsOf = ({ items }) => items.map(({ id }) => id);

const change = fc.record({
  kind: fc.constantFrom('post', 'like', 'like', 'unlike', 'comment', 'delete', 'wait'),
  target: fc.nat(),
  player: fc.nat(2),
});

it('gives each post exactly once, in its first order, while others post, like and delete', async () => {
  const players = [await server.newPlayer(), await server.newPlayer(), await server.newPlayer()];
  const lists = fc.constantFrom(
    ...POST_SORTS.flatMap((sort) => [`sort=${sort}`, `sort=${sort}&tab=free&q=nets`]),
  );
  const rounds = fc.array(fc.array(change, { maxLength: 4 }), { minLength: 5, maxLength: 5 });

  const holds = async (list, limit, [before, ...between]) => {
    await server.site.db.deleteFrom('posts').execute();
    const live: string[] = [];
    const apply = async ({ kind, target, player }) => {
      const path = `/posts/${live[target % live.length]}`;
      if (kind === 'post') live.push((await newPost(server, players[0])).id);
      if (kind === 'like' || kind === 'unlike')
        await server.must(players[player], `${kind === 'like' ? 'PUT' : 'DELETE'} ${path}/like`);
      if (kind === 'comment')
        await server.must(players[player], `POST ${path}/comments`, { body: '.' });
      if (kind === 'delete' && live.length > 1)
        await server.must(players[0], `DELETE /posts/${live.splice(target % live.length, 1)[0]}`);
      if (kind === 'wait') server.travel(3 * MINUTE);
    };
    const now = server.site.now();
    await server.site.transact(async (tx) => {
      // At one instant, so that ties are tested too.
      for (let made = 0; made < 9; made++)
        live.push(
          (
            await createPost(
              { tx, now, userId: players[0].id },
              { tab: 'free', title: 'Tie', body: 'nets' },
            )
          ).id,
        );
    });
    for (const step of before) await apply(step);

    const firstOrder = idsOf(await server.must(null, `GET /posts?${list}&limit=100`));
    expect(firstOrder.toSorted()).toEqual(live.toSorted());
    const seen: string[] = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await server.must(null, `GET /posts?${list}&limit=${limit}&cursor=${cursor}`);
      seen.push(...idsOf(page));
      cursor = page.nextCursor;
      for (const step of between.shift() ?? []) await apply(step);
    }
    expect(seen).toEqual(firstOrder.filter((id) => seen.includes(id) || live.includes(id)));
  };
  await fc.assert(fc.asyncProperty(lists, fc.integer({ min: 1, max: 4 }), rounds, holds as never), {
    seed: 5,
    numRuns: 24,
  });
}, 120_000);

it('keeps a ranking for its stated time, and then says so and forgets it', async () => {
  const player = await server.newPlayer();
  const [older, newer] = [await newPost(server, player), await newPost(server, player)];
  const first = await server.must(null, 'GET /posts?sort=popular&limit=1');
  await server.must(player, `PUT /posts/${older.id}/like`);
  const next = () => server.call(null, `GET /posts?sort=popular&cursor=${first.nextCursor}`);

  server.travel(RANKING_PINNED_FOR - MINUTE);
  await server.sweep();
  expect([...idsOf(first), ...idsOf((await next()).body)]).toEqual([newer.id, older.id]);
  server.travel(HOUR);
  await server.sweep();
  expect((await next()).body.error.fields.cursor).toContain('an hour');
  expect(
    await server.site.db
      .selectFrom('postRanks' as 'posts')
      .selectAll()
      .execute(),
  ).toHaveLength(2);
  for (const cursor of ['x', first.nextCursor])
    expect((await server.call(null, `GET /posts?cursor=${cursor}`)).status).toBe(400);
});

describeOnPostgres('Popular on two servers', (one) => {
  it('is not disturbed by a like that commits after the first page was read', async () => {
    const two = await TestSite.open({ settings: { DATABASE_URL: one.site.config.DATABASE_URL } });
    onTestFinished(() => two.close());
    const player = await one.newPlayer();
    const [oldest, middle, newest] = [
      await newPost(one, player),
      await newPost(one, player),
      await newPost(one, player),
    ];
    const first = await one.site.transact(async (tx) => {
      await setLiked({ tx, now: one.site.now(), userId: player.id }, oldest.id, true);
      return two.must(null, 'GET /posts?sort=popular&limit=1');
    });
    const rest = await one.must(null, `GET /posts?sort=popular&cursor=${first.nextCursor}`);
    expect([...idsOf(first), ...idsOf(rest)]).toEqual([newest.id, middle.id, oldest.id]);
    expect(idsOf(await two.must(null, 'GET /posts?sort=popular'))).toEqual([
      oldest.id,
      newest.id,
      middle.id,
    ]);
  });
});
