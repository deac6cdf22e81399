import { LEAST_PEERS, topPercent } from '@core/card/peers';
import { ATTRIBUTES } from '@core/card/types';
import type { Attribute, Attributes, Card, CardBack } from '@core/card/types';
import type { Db } from '../platform/database/types';

const CHART_POINTS = 10;

export async function readCardBack(db: Db, playerId: string, card: Card): Promise<CardBack> {
  const [changes, counts] = await Promise.all([
    db
      .selectFrom('overallHistory')
      .select(['at', 'overall'])
      .where('userId', '=', playerId)
      .orderBy('at', 'desc')
      .limit(CHART_POINTS)
      .execute(),
    db.selectFrom('peerCounts').selectAll().where('level', '=', card.level).execute(),
  ]);
  const spreadOf = (name: Attribute): Map<number, number> =>
    new Map(
      counts.filter(({ attribute }) => attribute === name).map((row) => [row.value, row.players]),
    );
  const peerCount = [...spreadOf('three').values()].reduce((sum, players) => sum + players, 0);
  const standing = ATTRIBUTES.map((name) => [name, topPercent(spreadOf(name), card[name])]);
  return {
    history: changes.reverse().map(({ at, overall }) => ({ at: at.toISOString(), overall })),
    peerCount,
    topPercent: peerCount < LEAST_PEERS ? null : (Object.fromEntries(standing) as Attributes),
  };
}
