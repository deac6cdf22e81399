/** One game in full, as one viewer sees it, in one statement. */
import { sql } from 'kysely';
import type { Game, MyState, SeatedPlayer } from '@core/games/types';
import { blockedEitherWay, isoTime } from '../platform/database/fragments';
import type { Db } from '../platform/database/types';
import { found } from '../platform/http/api';
import { standingOf } from '../players/profile';
import {
  clashJson,
  entryStateSql,
  finishedAtSql,
  gameRowJson,
  IS_PUBLIC,
  openableBy,
  placeInLineSql,
  seatedPlayerJson,
  rosterSummaryJson,
  STORED_AS_LIVE,
} from './gameSql';

type Person = Parameters<typeof standingOf>[0] & {
  player: SeatedPlayer;
  state: NonNullable<MyState>;
};

interface DetailRow {
  game: Omit<Game, 'entries' | 'hostStanding' | 'finishedAt'>;
  finishedAt: Date | null;
  people: Person[];
}

const NO_STANDING = standingOf({ starSum: 0, ratingCount: 0, noShowCount: 0, gamesFinished: 0 });

export async function readGame(
  db: Db,
  now: Date,
  viewerId: string | null,
  gameId: string,
): Promise<Game> {
  const viewer = sql`${viewerId}::uuid`;
  const wordsShown = sql`(${IS_PUBLIC} or games.host_id = ${viewer})`;
  const more = sql`
    case when ${wordsShown} then games.note else '' end as note,
    ${rosterSummaryJson(viewerId)} as roster,
    (select coalesce(json_agg(json_build_object(
        'id', id, 'body', body, 'createdAt', ${isoTime('announcements.created_at')}) order by seq desc), '[]')
      from announcements where game_id = games.id and ${wordsShown} and exists (
        select from entries where game_id = games.id and user_id = ${viewer} and state in ('host', 'approved'))
    ) as announcements,
    (select count(*) from entries where game_id = games.id and ${entryStateSql(now)} = 'waitlisted') as "waitlistCount",
    ${placeInLineSql(viewerId, now)} as "placeInLine",
    case when ${STORED_AS_LIVE} then ${clashJson(viewer, now)} end as clash,
    ${blockedEitherWay(viewer, sql`games.host_id`)} as blocked,
    (select count(*) from games as later where later.series_id = games.series_id
      and later.series_week > games.series_week and later.status in ('open', 'full') and later.start_at > ${now}
    ) as "laterInSeries"`;

  const { rows } = await sql<DetailRow>`
    select ${gameRowJson(viewerId, now, more)} as game, ${finishedAtSql(now)} as finished_at,
      (select json_agg(person) from (
        select ${seatedPlayerJson(viewerId, 'entries.user_id')} as player, entries.state,
          star_sum as "starSum", rating_count as "ratingCount",
          no_show_count as "noShowCount", games_finished as "gamesFinished"
        from entries left join standings using (user_id)
        where entries.game_id = games.id and (entries.state in ('host', 'approved')
          or (games.host_id = ${viewer} and ${entryStateSql(now)} in ('pending', 'waitlisted')))
        order by entries.seq) as person) as people
    from games where games.id = ${gameId} and ${openableBy(viewerId)}`.execute(db);

  const { game, finishedAt, people } = found(rows[0]);
  const detail: Game = {
    ...game,
    finishedAt: finishedAt?.toISOString() ?? null,
    hostStanding: NO_STANDING,
    entries: [],
  };
  for (const { player, state, ...counts } of people) {
    const standing = player.concealed ? NO_STANDING : standingOf(counts);
    if (state === 'host') detail.hostStanding = standing;
    else detail.entries.push({ player, state, ...standing });
  }
  return detail;
}
