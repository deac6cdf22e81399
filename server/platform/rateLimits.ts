/** Rates are counted in the database, so that they hold across servers. */
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '@core/refusal';
import { HOUR, MINUTE, SECOND } from '@core/time';
import { rowsOf } from './database/fragments';
import type { Site } from './site';

/** Limits per address are loose: Korean mobile networks put many honest users behind one. */
export const RATES = {
  signInPerAccount: { most: 10, per: 15 * MINUTE },
  authPerAddress: { most: 600, per: MINUTE },
  codesPerNumber: { most: 5, per: HOUR },
  codesPerAddress: { most: 60, per: HOUR },
  resetsPerAccount: { most: 5, per: HOUR },
  resetsPerAddress: { most: 60, per: HOUR },
  writes: { most: 300, per: MINUTE },
  uploads: { most: 120, per: HOUR },
  courts: { most: 120, per: HOUR },
  posts: { most: 30, per: 10 * MINUTE },
  comments: { most: 120, per: 10 * MINUTE },
  messages: { most: 240, per: MINUTE },
  readMarks: { most: 600, per: MINUTE },
  reports: { most: 60, per: HOUR },
} as const;

export type RateName = keyof typeof RATES;

/** Hashed, so that the table holds no email address or phone number. */
function counterKey(rate: RateName, subject: string): string {
  return createHash('sha256').update(`${rate}:${subject}`).digest('base64url');
}

/** Counts one use for each subject, and returns the refusals of those past the limit. */
export async function spendRateOfEach(
  site: Site,
  rate: RateName,
  subjects: string[],
): Promise<Map<string, Refusal>> {
  const now = site.now();
  const { most, per } = RATES[rate];
  const uses = subjects.map((subject) => ({ subject, key: counterKey(rate, subject) }));
  const { rows } = await sql<{ key: string; hits: number; resetsAt: Date }>`
    insert into rate_counters as counter
    select key, count(*), ${new Date(now.getTime() + per)} from ${rowsOf(uses, { key: 'text' })} uses group by key order by key
    on conflict (key) do update set
      hits = excluded.hits + case when counter.resets_at <= ${now} then 0 else counter.hits end,
      resets_at = case when counter.resets_at <= ${now} then excluded.resets_at else counter.resets_at end
    returning key, hits, resets_at`.execute(site.db);
  const spent = rows.filter(({ hits }) => hits > Math.ceil(most * site.config.RATE_LIMIT_SCALE));
  const resets = new Map(spent.map(({ key, resetsAt }) => [key, resetsAt.getTime()]));
  const refusals = new Map<string, Refusal>();
  for (const { subject, key } of uses) {
    const resetsAt = resets.get(key);
    if (!resetsAt) continue;
    const retryAfterSeconds = Math.ceil((resetsAt - now.getTime()) / SECOND);
    refusals.set(subject, new Refusal('rate_limited', undefined, { retryAfterSeconds }));
  }
  return refusals;
}

/** Counts one use and refuses past the limit. Call it outside a transaction. */
export async function spendRate(site: Site, rate: RateName, subject: string): Promise<void> {
  const refusal = (await spendRateOfEach(site, rate, [subject])).get(subject);
  if (refusal) throw refusal;
}

export async function resetRate(site: Site, rate: RateName, subject: string): Promise<void> {
  await sql`delete from rate_counters where key = ${counterKey(rate, subject)}`.execute(site.db);
}
