/**
 * SQL about the row named `games`. What time alone changes (a finish, a lapse) is worked out here
 * at each read, so that no answer depends on when the sweeps last ran.
 */
import { sql } from 'kysely';
import type { Expression, RawBuilder } from 'kysely';
import { DEFAULT_LOOK } from '@core/card/look';
import type { GameStatus, MyState, SeatedPlayer, RosterSummary } from '@core/games/types';
import { courtJson } from '../courts/nearCourts';
import { isoTime, visibleTo } from '../platform/database/fragments';

const PLACEHOLDER: Omit<SeatedPlayer, 'id'> = {
  nickname: '—',
  photoUrl: null,
  position: 'SF',
  playstyle: 'all-round',
  level: 'beginner',
  overall: 0,
  look: DEFAULT_LOOK,
  isSample: false,
  concealed: true,
};

/** The stored status is neither cancelled nor finished. Partial indexes depend on this wording. */
export const STORED_AS_LIVE = sql<boolean>`games.status in ('open', 'full')`;

/** `statusAt`, in SQL. */
export function statusSql(now: Date): RawBuilder<GameStatus> {
  return sql`case when ${STORED_AS_LIVE} and games.auto_finish_at <= ${now} then 'finished' else games.status end`;
}

export function finishedAtSql(now: Date): RawBuilder<Date | null> {
  return sql`case when ${STORED_AS_LIVE} and games.auto_finish_at <= ${now} then games.auto_finish_at else games.finished_at end`;
}

/** The state of the row named `entries`: requests and places in line lapse at the start. */
export function entryStateSql(now: Date): RawBuilder<NonNullable<MyState>> {
  return sql`case when entries.state in ('pending', 'waitlisted') and entries.start_at <= ${now} then 'left' else entries.state end`;
}

function myStateSql(viewerId: string | null, now: Date): RawBuilder<MyState> {
  return sql`(select ${entryStateSql(now)} from entries where entries.game_id = games.id and entries.user_id = ${viewerId}::uuid)`;
}

/** Neither the game nor its host is hidden from everyone. */
export const IS_PUBLIC = sql<boolean>`(not games.hidden and exists (
  select from users where users.id = games.host_id and not users.hidden and users.status <> 'deleted'))`;

/** Those who entered a game that was later hidden can still open it, to see that it is off. */
export function openableBy(viewerId: string | null): RawBuilder<boolean> {
  return sql`(${IS_PUBLIC} or exists (
    select from entries where entries.game_id = games.id and entries.user_id = ${viewerId}::uuid))`;
}

/** The Mini of the user in `column`, or a placeholder if the viewer may not see them. */
export function seatedPlayerJson(
  viewerId: string | null,
  column: string,
): RawBuilder<SeatedPlayer> {
  const user = sql.ref(column);
  return sql`coalesce(
    (select mini from cards where cards.user_id = ${user} and ${visibleTo(viewerId, column)}),
    (${sql.lit(JSON.stringify(PLACEHOLDER))}::jsonb || jsonb_build_object('id', ${user}))::json)`;
}

/** Another game that holds this user's time during `games`, or null. */
export function clashJson(
  user: Expression<unknown>,
  now: Date,
): RawBuilder<{ id: string; title: string } | null> {
  return sql`(select json_build_object('id', other.id, 'title', other.title)
    from entries as held join games as other on other.id = held.game_id
    where held.user_id = ${user} and held.busy && tstzrange(games.start_at, games.end_at)
      and held.game_id <> games.id and (held.state <> 'pending' or held.start_at > ${now})
    limit 1)`;
}

export function rosterSummaryJson(viewerId: string | null): RawBuilder<RosterSummary> {
  return sql`(select json_build_object(
      'meanOverall', round(avg(cards.overall)), 'positions', coalesce(json_agg(distinct cards.position), '[]'))
    from entries join cards using (user_id)
    where entries.game_id = games.id and entries.state in ('host', 'approved')
      and entries.user_id is distinct from ${viewerId}::uuid)`;
}

export function placeInLineSql(viewerId: string | null, now: Date): RawBuilder<number | null> {
  return sql`(select nullif(count(*), 0) from entries as mine
    join entries as ahead on ahead.game_id = mine.game_id and ahead.state = 'waitlisted' and ahead.seq <= mine.seq
    where mine.game_id = games.id and mine.user_id = ${viewerId}::uuid
      and mine.state = 'waitlisted' and mine.start_at > ${now})`;
}

export function courtJsonById(column: string): RawBuilder<unknown> {
  return sql`(select ${courtJson('courts')} from courts where courts.id = ${sql.ref(column)})`;
}

/** The columns of a GameRow that are the same for every viewer at every time. */
export const FIXED_ROW_COLUMNS = sql`
  games.id, games.title, games.level, ${isoTime('games.start_at')} as "startAt",
  games.duration_min as "durationMin", games.capacity, games.format,
  games.auto_approve as "autoApprove", games.joined_count as "joinedCount",
  games.capacity - games.joined_count as "seatsLeft", games.fee_krw as "feeKrw", games.series_id as "seriesId"`;

/** A GameRow. `more` adds columns, named as the API names them. */
export function gameRowJson<Row>(
  viewerId: string | null,
  now: Date,
  more?: RawBuilder<unknown>,
): RawBuilder<Row> {
  return sql`(select row_to_json(game_row) from (select ${FIXED_ROW_COLUMNS}, ${statusSql(now)} as status,
    ${courtJsonById('games.court_id')} as court, ${seatedPlayerJson(viewerId, 'games.host_id')} as host,
    ${myStateSql(viewerId, now)} as "myState" ${more ? sql`, ${more}` : sql``}) as game_row)`;
}
