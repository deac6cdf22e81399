import { expect, it } from 'vitest';
import { badgesOf } from '@core/card/honours';
import { siteForTests } from '@testing/vitestSite';
import { seedDemo } from '../seed';

const server = await siteForTests({ demo: true });

it("a visitor's sample card is confirmed, ranked and badged, has a game to rate, and a restart adds nothing", async () => {
  await seedDemo(server.site);
  const visitor = await server.must(null, 'POST /auth/sample');
  const path = `/players/${visitor.user.id}`;
  const read = () =>
    Promise.all(
      [path, `${path}/card-back`, '/me/ratings-due'].map((url) =>
        server.must(visitor, `GET ${url}`),
      ),
    );
  const [player, back, due] = await read();
  expect(player.confirmed.level).toBeGreaterThanOrEqual(3);
  expect(badgesOf(player).map(({ reached }) => reached)).toEqual([5, 3, 10]);
  expect(back.history).toHaveLength(6);
  expect(back.topPercent.three).toBeLessThan(10);
  expect(due.games).toMatchObject([{ unrated: 9 }]);

  await seedDemo(server.site);
  expect(await read()).toEqual([player, back, due]);
});
