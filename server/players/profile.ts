import type { Selectable } from 'kysely';
import { etiquetteScore } from '@core/card/etiquette';
import type { Card, Player } from '@core/card/types';
import type { Standing } from '@core/games/types';
import { visibleTo } from '../platform/database/fragments';
import type { Db } from '../platform/database/types';
import type { CardsTable, StandingsTable } from './tables';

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
    gamesPlayed: row.gamesFinished - row.noShowCount,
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
    tags: row.tags,
  };
}
