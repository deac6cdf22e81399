/**
 * The Popular order. Every change to a score makes a new version of the ranking and keeps the old
 * score for a while, so a first page is always current and its cursors read the version that it saw.
 */
import { sql } from 'kysely';
import { POPULARITY, RANKING_PINNED_FOR } from '@core/posts/rules';
import { MINUTE } from '@core/time';
import type { Tx } from '../platform/database/types';
import type { Sweep } from '../platform/sweeps';

/** Covers slow transactions, and servers whose clocks differ. */
const GRACE = 10 * MINUTE;
const SWEEP_BATCH = 5000;

/** Twice the weight is worth one half-life of age. That orders posts as fading would, and time alone never changes it. */
export const scoreSql = sql<number>`(extract(epoch from posts.created_at) * 1000 + ${sql.lit(POPULARITY.halfLife)}
  * ln(1 + posts.like_count + ${sql.lit(POPULARITY.likesPerComment)} * posts.comment_count) / ln(2))::bigint`;

export const currentVersionSql = sql<number>`(select version from ranking_version where single)`;

/**
 * Call it last, holding the posts' locks. The version's row stays locked until the commit, so
 * versions become visible in order, on every server.
 */
export async function rerank(tx: Tx, now: Date, postIds: string[]): Promise<void> {
  if (postIds.length === 0) return;
  await sql`
    with fresh as (
      insert into ranking_version as counter (version) values (1)
      on conflict (single) do update set version = counter.version + 1 returning version),
    replaced as (
      update post_ranks set until_version = (select version from fresh), replaced_at = ${now}
      where post_id = any(${postIds}::uuid[]) and until_version is null)
    insert into post_ranks (post_id, score, since_version, tab, attribute)
    select id, ${scoreSql}, (select version from fresh), tab, attribute
    from posts where id = any(${postIds}::uuid[])`.execute(tx);
}

export const dropOldRanks: Sweep = {
  name: 'old rankings',
  async run(tx, site) {
    const { rows } = await sql`
      delete from post_ranks where ctid = any(array(
        select ctid from post_ranks
        where replaced_at < ${new Date(site.now().getTime() - RANKING_PINNED_FOR - GRACE)}
        order by replaced_at limit ${SWEEP_BATCH}))
      returning post_id`.execute(tx);
    return rows.length === SWEEP_BATCH;
  },
};
