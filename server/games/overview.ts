/** What Home shows beside its list: the map's pins, the best matches and the next game. */
import { sql } from 'kysely';
import { LEVELS } from '@core/card/types';
import { bestMatches, matchOf } from '@core/games/match';
import { isTooFar } from '@core/games/rules';
import type { CourtPin, GameRow, MatchedGame, Overview, RosterSummary } from '@core/games/types';
import type { Db } from '../platform/database/types';
import { clashJson, courtJsonById, gameRowJson, rosterSummaryJson } from './gameSql';
import { findNextGame } from './myGames';
import { listedAtCourt, searchedCourts } from './search';
import type { Search } from './search';
import { suggestFor } from './suggestions';

const MAX_PINS = 200;
/** Matches are chosen among the nearest games that the viewer could join, a few from each court. */
const CANDIDATES = { inAll: 24, perCourt: 3 };

async function readPins(db: Db, search: Search): Promise<CourtPin[]> {
  const { rows } = await sql<CourtPin>`
    select ${courtJsonById('near.id')} as court,
      near.distance_m, here.count, here.levels, here.game_id
    from ${searchedCourts(search)} as near
    cross join lateral (
      select count(*), array_agg(distinct level) as levels, (array_agg(id order by start_at, id))[1] as game_id
      from ${listedAtCourt(search, search.query)}
    ) as here
    where here.count > 0 order by near.distance_m limit ${sql.lit(MAX_PINS + 1)}`.execute(db);
  return rows.map((pin) => ({
    ...pin,
    levels: LEVELS.filter((level) => pin.levels.includes(level)),
  }));
}

async function readMatches(db: Db, search: Search, viewerId: string): Promise<MatchedGame[]> {
  const { now, query } = search;
  const card = await db
    .selectFrom('cards')
    .select(['level', 'position', 'overall'])
    .where('userId', '=', viewerId)
    .executeTakeFirst();
  if (!card) return [];

  const viewer = sql`${viewerId}::uuid`;
  const levels = LEVELS.filter((level) => !isTooFar(level, card.level));
  const { rows } = await sql<{ row: GameRow; roster: RosterSummary }>`
    select ${gameRowJson(viewerId, now, sql`distance_m as "distanceM"`)} as row, ${rosterSummaryJson(viewerId)} as roster
    from (
      select games.*, near.distance_m from ${searchedCourts(search)} as near
      cross join lateral (
        select * from (
          select * from ${listedAtCourt(search, { ...query, includeFull: false })} and games.level = any(${levels}::text[])
          order by games.level <> ${card.level}, start_at offset 0) as games
        where not exists (select from entries where game_id = games.id and user_id = ${viewer} and state <> 'left')
          and games.host_id not in (select blocker_id from blocks where blocked_id = ${viewer})
          and ${clashJson(viewer, now)} is null
        limit ${sql.lit(CANDIDATES.perCourt)}) as games
      order by near.distance_m limit ${sql.lit(CANDIDATES.inAll)}) as games`.execute(db);
  return bestMatches(
    rows.map(({ row, roster }) => ({ ...row, match: matchOf(card, { level: row.level, roster }) })),
    now.getTime(),
  );
}

export async function readOverview(db: Db, search: Search): Promise<Overview> {
  const { viewerId, now } = search;
  const [nearest, matches, nextGame] = await Promise.all([
    readPins(db, search),
    viewerId ? readMatches(db, search, viewerId) : [],
    viewerId ? findNextGame(db, now, viewerId) : null,
  ]);
  const pins = nearest.slice(0, MAX_PINS);
  return {
    pins,
    total: pins.reduce((sum, { count }) => sum + count, 0),
    moreCourts: nearest.length > MAX_PINS,
    matches,
    nextGame,
    suggestions: pins.length === 0 ? await suggestFor(db, search) : null,
  };
}
