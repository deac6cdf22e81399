import { expect, it } from 'vitest';
import { newPlayers, playGame } from '@testing/playedGame';
import { describeOnPostgres } from '@testing/vitestSite';

describeOnPostgres('simultaneous ratings and cards', (server) => {
  it('twenty players who all rate each other at once, twice over, are counted exactly once', async () => {
    const players = await newPlayers(server, 20);
    const game = await playGame(server, players);
    const send = (rater, place) => {
      const others = players.filter((player) => player !== rater);
      const ratings = (place % 2 ? others : others.toReversed()).map(({ id }) => ({
        rateeId: id,
        stars: 5,
        tags: ['no-show', 'fair-play'],
        levelFelt: 'right',
        standouts: ['pass'],
      }));
      return server.call(rater, `POST /games/${game}/ratings`, { ratings });
    };
    const answers = await Promise.all(
      players.flatMap((rater, place) => [send(rater, place), send(rater, place + 1)]),
    );
    expect(answers.filter(({ status }) => status === 204)).toHaveLength(20);
    expect(answers.filter(({ code }) => code === 'already_rated')).toHaveLength(20);
    for (const { id } of players) {
      expect(await server.must(null, `GET /players/${id}`)).toMatchObject({
        etiquette: { score: 4.8, count: 19, noShowCount: 1 },
        tags: { 'no-show': 19, 'fair-play': 19 },
        recentTags: { 'fair-play': 19 },
        confirmed: { level: 19, attributes: { pass: 19 } },
      });
    }
  });

  it('one of many who want the same nickname gets it', async () => {
    const players = await newPlayers(server, 10);
    const answers = await Promise.all(
      players.map((player) =>
        server.call(player, 'PUT /me/card', { ...player.user.card, nickname: '농구왕' }),
      ),
    );
    expect(answers.map(({ code }) => code ?? 'saved').toSorted()).toEqual([
      ...Array(9).fill('nickname_taken'),
      'saved',
    ]);
  });

  it('cards saved at once leave the counts of each level exact', async () => {
    const players = await newPlayers(server, 8);
    const saves = players.flatMap((player, place) =>
      ['beginner', 'advanced', 'intermediate'].map((level, turn) =>
        server.must(player, 'PUT /me/card', {
          ...player.user.card,
          nickname: player.nickname,
          level,
          three: 1 + ((place + turn) % 3),
        }),
      ),
    );
    await Promise.all(saves);
    const { db } = server.site;
    const cards = await db.selectFrom('cards').select(['level', 'three']).execute();
    const counts = await db
      .selectFrom('peerCounts')
      .selectAll()
      .where('attribute', '=', 'three')
      .execute();
    expect(
      counts
        .flatMap(({ level, value, players: count }) => Array<string>(count).fill(level + value))
        .toSorted(),
    ).toEqual(cards.map(({ level, three }) => level + three).toSorted());
  });
});
