import { sql } from 'kysely';
import type { RawBuilder, Selectable } from 'kysely';
import { etiquetteScore } from '@core/card/etiquette';
import { ATTRIBUTES } from '@core/card/types';
import type { Attributes, Card, Player } from '@core/card/types';
import type { Standing } from '@core/games/types';
import { confirmationOf, levelSuggestedBy } from '@core/ratings/confirmation';
import type { TagCounts } from '@core/ratings/types';
import { STORED_AS_LIVE } from '../games/gameSql';
import { visibleTo } from '../platform/database/fragments';
import type { Db } from '../platform/database/types';
import type { CardsTable, StandingsTable } from './tables';

const NO_TAGS: TagCounts = { 'on-time': 0, 'fair-play': 0, 'good-communication': 0, 'no-show': 0 };

export function cardOf(row: Selectable<CardsTable>): Card {
  const { position, playstyle, level, overall, look } = row;
  const attributes = Object.fromEntries(ATTRIBUTES.map((name) => [name, row[name]])) as Attributes;
  return { position, playstyle, level, ...attributes, overall, look };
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

/** Games that have finished by themselves, which the sweep has yet to add to `standings`. */
function unsweptGames(now: Date, playerId: string, states: string[]): RawBuilder<number> {
  return sql`(select count(*)::int from games join entries on entries.game_id = games.id
    where ${STORED_AS_LIVE} and games.auto_finish_at <= ${now}
      and entries.user_id = ${playerId} and entries.state = any(${states}::text[]))`;
}

export async function findPlayer(
  db: Db,
  now: Date,
  viewerId: string | null,
  playerId: string,
): Promise<Player | undefined> {
  const row = await db
    .selectFrom('cards')
    .innerJoin('standings', 'standings.userId', 'cards.userId')
    .selectAll()
    .select([
      unsweptGames(now, playerId, ['host', 'approved']).as('unswept'),
      unsweptGames(now, playerId, ['host']).as('unsweptHosted'),
    ])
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
    ...standingOf({ ...row, gamesFinished: row.gamesFinished + row.unswept }),
    gamesHosted: row.gamesHosted + row.unsweptHosted,
    tags: { ...NO_TAGS, ...row.tags },
    recentTags: { ...NO_TAGS, ...row.recentTags },
    confirmed: confirmationOf(row.verdicts),
    suggestedLevel: viewerId === playerId ? levelSuggestedBy(row.verdicts, row.level) : null,
  };
}
