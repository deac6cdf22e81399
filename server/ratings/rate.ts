import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { NO_SHOW_WITNESSES, RECENT_RATINGS } from '@core/ratings/rules';
import type { RatingInput } from '@core/ratings/schemas';
import { Refusal } from '@core/refusal';
import { violates } from '../platform/database/transactions';
import type { Tx } from '../platform/database/types';
import { NOT_ON_ROSTER, readRatedGame } from './sheet';
import { lockStandings, recordVerdicts } from './verdicts';

interface Rater {
  gameId: string;
  raterId: string;
}

/** All of the ratings are stored, or none. */
export async function ratePlayers(
  tx: Tx,
  now: Date,
  rater: Rater,
  ratings: RatingInput[],
): Promise<void> {
  const { gameId, raterId } = rater;
  const { roster, sheet } = await readRatedGame(tx, now, gameId, raterId);
  const rateeIds = ratings.map(({ rateeId }) => rateeId);
  if (rateeIds.some((id) => id === raterId || !roster.includes(id)))
    throw new Refusal('forbidden', NOT_ON_ROSTER);
  if (sheet.window !== 'open') throw new Refusal('ratings_closed');

  await lockStandings(tx, rateeIds);
  const given = ratings.map(({ rateeId, stars, tags }) => ({
    ratee: rateeId,
    stars,
    tags: [...new Set(tags)],
  }));
  try {
    await sql`
      insert into ratings (game_id, rater_id, ratee_id, stars, tags, created_at)
      select ${gameId}, ${raterId}, ratee, stars, tags, ${now}
      from json_to_recordset(${JSON.stringify(given)}::json) as given (ratee uuid, stars smallint, tags text[])`.execute(
      tx,
    );
  } catch (error) {
    throw violates(error, 'ratings_once') ? new Refusal('already_rated') : error;
  }
  await addToStandings(tx, rater, rateeIds);
  await recordVerdicts(tx, raterId, ratings);
}

/** `rows` selects a tag and how many to add to it. */
function tagCounts(rows: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(jsonb_object_agg(tag, total), '{}') from (
    select tag, sum(times) as total from (${rows}) as listed (tag, times) group by tag) as counted)`;
}

/** The tag that brings a game's witnesses to exactly enough is the one that counts the no-show. */
async function addToStandings(
  tx: Tx,
  { gameId, raterId }: Rater,
  rateeIds: string[],
): Promise<void> {
  await sql`
    update standings set
      star_sum = star_sum + given.stars,
      rating_count = rating_count + 1,
      no_show_count = no_show_count + ('no-show' = any(given.tags) and ${sql.lit(NO_SHOW_WITNESSES)} = (
        select count(*) from ratings
        where game_id = given.game_id and ratee_id = given.ratee_id and 'no-show' = any(ratings.tags)))::int,
      tags = ${tagCounts(sql`select key, value::int from jsonb_each_text(standings.tags) union all select unnest(given.tags), 1`)},
      recent_tags = ${tagCounts(sql`select unnest(latest.tags), 1 from (
        select ratings.tags from ratings where ratee_id = given.ratee_id
        order by created_at desc limit ${sql.lit(RECENT_RATINGS)}) as latest`)}
    from ratings as given
    where given.game_id = ${gameId} and given.rater_id = ${raterId} and given.ratee_id = any(${rateeIds}::uuid[])
      and standings.user_id = given.ratee_id`.execute(tx);
}
