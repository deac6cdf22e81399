/** Who can rate whom, and until when. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { AUTO_FINISH_AFTER } from '@core/games/timing';
import { RATING_PERIOD, ratingWindow, ratingsCloseAt } from '@core/ratings/rules';
import type { RatingDue, RatingSheet } from '@core/ratings/types';
import { Refusal } from '@core/refusal';
import { DAY } from '@core/time';
import { finishedAtSql, openableBy, seatedPlayerJson, statusSql } from '../games/gameSql';
import type { Db } from '../platform/database/types';
import { found } from '../platform/http/api';

export const NOT_ON_ROSTER = {
  en: 'Only the host and the players of a game can rate, and only each other.',
  ko: '호스트와 함께 뛴 선수끼리만 서로 평가할 수 있어요.',
};
const MOST_PROMPTS = 5;
/** No game lasts a day, so none that started earlier than this can still be rated. */
const OLDEST_START = DAY + AUTO_FINISH_AFTER + RATING_PERIOD;

/** The rater's co-players in the row named `games`, as rows named `entries`. */
function coPlayersOf(raterId: string): RawBuilder<unknown> {
  return sql`entries join users on users.id = entries.user_id and users.status <> 'deleted'
    where entries.game_id = games.id and entries.state in ('host', 'approved') and entries.user_id <> ${raterId}`;
}

function ratedBy(raterId: string): RawBuilder<boolean> {
  return sql`exists (select from ratings
    where ratings.game_id = games.id and ratings.ratee_id = entries.user_id and ratings.rater_id = ${raterId})`;
}

/** The game as one of its roster may rate it. Anyone else is refused. */
export async function readRatedGame(
  db: Db,
  now: Date,
  gameId: string,
  raterId: string,
): Promise<{ roster: string[]; sheet: RatingSheet }> {
  const { rows } = await sql<{
    title: string;
    finishedAt: Date | null;
    cancelled: boolean;
    roster: string[];
    players: RatingSheet['players'];
  }>`
    select title, ${finishedAtSql(now)} as finished_at, ${statusSql(now)} = 'cancelled' as cancelled,
      array(select user_id::text from entries where game_id = games.id and state in ('host', 'approved')) as roster,
      (select coalesce(json_agg(json_build_object(
          'player', ${seatedPlayerJson(raterId, 'entries.user_id')}, 'rated', ${ratedBy(raterId)}) order by entries.seq), '[]')
        from ${coPlayersOf(raterId)}) as players
    from games where games.id = ${gameId} and ${openableBy(raterId)}`.execute(db);
  const { title, finishedAt, cancelled, roster, players } = found(rows[0]);
  if (!roster.includes(raterId)) throw new Refusal('forbidden', NOT_ON_ROSTER);
  const window = cancelled ? 'closed' : ratingWindow(finishedAt, now);
  return {
    roster,
    sheet: { title, window, closesAt: finishedAt && ratingsCloseAt(finishedAt), players },
  };
}

/** The latest games that still wait for this player's ratings. */
export async function ratingsDue(db: Db, now: Date, raterId: string): Promise<RatingDue[]> {
  const ago = (span: number): Date => new Date(now.getTime() - span);
  const { rows } = await sql<Omit<RatingDue, 'closesAt'> & { finishedAt: Date }>`
    select * from (
      select games.id as game_id, games.title, ${finishedAtSql(now)} as finished_at,
        (select count(*)::int from ${coPlayersOf(raterId)} and not ${ratedBy(raterId)}) as unrated
      from entries as mine join games on games.id = mine.game_id
      where mine.user_id = ${raterId} and mine.state in ('host', 'approved')
        and mine.start_at between ${ago(OLDEST_START)} and ${now}) as played
    where finished_at > ${ago(RATING_PERIOD)} and unrated > 0
    order by finished_at desc limit ${sql.lit(MOST_PROMPTS)}`.execute(db);
  return rows.map(({ finishedAt, ...due }) => ({ ...due, closesAt: ratingsCloseAt(finishedAt) }));
}
