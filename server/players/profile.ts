import type { Selectable } from 'kysely';
import { etiquetteScore } from '@core/card/etiquette';
import type { Card, Player } from '@core/card/types';
import type { Standing } from '@core/games/types';
import { confirmationOf, levelSuggestedBy } from '@core/ratings/confirmation';
import type { TagCounts } from '@core/ratings/types';
import { visibleTo } from '../platform/database/fragments';
import type { Db } from '../platform/database/types';
import type { CardsTable, StandingsTable } from './tables';

const NO_TAGS: TagCounts = { 'on-time': 0, 'fair-play': 0, 'good-communication': 0, 'no-show': 0 };

export function cardOf(row: Selectable<CardsTable>): Card {
  const {
    position,
    playstyle,
    level,
    three,
    mid,
    dribble,
    pass,
    speed,
    stamina,
    defense,
    overall,
    look,
  } = row;
  return {
    position,
    playstyle,
    level,
    three,
    mid,
    dribble,
    pass,
    speed,
    stamina,
    defense,
    overall,
    look,
  };
}

export function standingOf(
  row: Pick<
    Selectable<StandingsTable>,
    'starSum' | 'ratingCount' | 'noShowCount' | 'gamesFinished'
  >,
): Standing {
  return {
    etiquette: {
      score: etiquetteScore(row.starSum, row.ratingCount),
      count: row.ratingCount,
      noShowCount: row.noShowCount,
    },
    gamesPlayed: Math.max(0, row.gamesFinished - row.noShowCount),
  };
}

export async function findPlayer(
  db: Db,
  viewerId: string | null,
  playerId: string,
): Promise<Player | undefined> {
  const row = await db
    .selectFrom('cards')
    .innerJoin('standings', 'standings.userId', 'cards.userId')
    .selectAll()
    .where('cards.userId', '=', playerId)
    .where(visibleTo(viewerId, 'cards.userId'))
    .executeTakeFirst();
  if (!row) return undefined;
  const { id, nickname, photoUrl, isSample } = row.mini;
  return {
    id,
    nickname,
    photoUrl,
    isSample,
    card: cardOf(row),
    ...standingOf(row),
    gamesHosted: row.gamesHosted,
tags: { ...NO_TAGS, ...row.tags },
recentTags: { ...NO_TAGS, ...row.recentTags },
confirmed: confirmationOf(row.verdicts),
suggestedLevel: viewerId === playerId ? levelSuggestedBy(row.verdicts, row.level) : null,
  };
}
