/** Co-players' answers about level and strengths, and the tally of them that a profile reads. */
import { sql } from 'kysely';
import type { RatingInput } from '@core/ratings/schemas';
import type { Tx } from '../platform/database/types';

/** Whoever changes what is said of a player holds this first. The order keeps raters from deadlocking. */
export async function lockStandings(tx: Tx, userIds: string[]): Promise<void> {
  await sql`select from standings where user_id = any(${userIds}::uuid[]) order by user_id for no key update`.execute(
    tx,
  );
}

async function retally(tx: Tx, userIds: string[]): Promise<void> {
  await sql`
    update standings set verdicts = (
      select coalesce(jsonb_object_agg(answer, people), '{}') from (
        select answer, count(*) as people
        from verdicts, unnest(standouts || array[level_felt, 'people']) as answer
        where ratee_id = standings.user_id and answer is not null
          and (level_felt is not null or standouts <> '{}')
        group by answer) as said)
    where user_id = any(${userIds}::uuid[])`.execute(tx);
}

/** A question that the rater skipped this time keeps their earlier answer to it. */
export async function recordVerdicts(
  tx: Tx,
  raterId: string,
  ratings: RatingInput[],
): Promise<void> {
  const answers = ratings
    .filter(({ levelFelt, standouts }) => levelFelt || standouts?.length)
    .map(({ rateeId, levelFelt, standouts }) => ({
      ratee: rateeId,
      felt: levelFelt,
      standouts: [...new Set(standouts)],
    }));
  if (answers.length === 0) return;
  await sql`
    insert into verdicts as earlier (ratee_id, rater_id, level_felt, standouts)
    select ratee, ${raterId}, felt, standouts
    from json_to_recordset(${JSON.stringify(answers)}::json) as given (ratee uuid, felt text, standouts text[])
    on conflict (ratee_id, rater_id) do update set
      level_felt = coalesce(excluded.level_felt, earlier.level_felt),
      standouts = coalesce(nullif(excluded.standouts, '{}'), earlier.standouts)`.execute(tx);
  await retally(
    tx,
    answers.map(({ ratee }) => ratee),
  );
}

/** A new level starts its confirmation afresh. What stood out still stands. */
export async function forgetLevelVerdicts(tx: Tx, userId: string): Promise<void> {
  await lockStandings(tx, [userId]);
  await tx.updateTable('verdicts').set({ levelFelt: null }).where('rateeId', '=', userId).execute();
  await retally(tx, [userId]);
}
