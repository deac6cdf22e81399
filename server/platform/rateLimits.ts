/** Rates are counted in the database, so that they hold across servers. */
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '@core/refusal';
import { HOUR, MINUTE, SECOND } from '@core/time';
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

/** Counts one use and refuses past the limit. Call it outside a transaction. */
export async function spendRate(site: Site, rate: RateName, subject: string): Promise<void> {
  const now = site.now();
  const { most, per } = RATES[rate];
  const { rows } = await sql<{ hits: number; resetsAt: Date }>`
    insert into rate_counters as counter values (${counterKey(rate, subject)}, 1, ${new Date(now.getTime() + per)})
    on conflict (key) do update set
      hits = case when counter.resets_at <= ${now} then 1 else counter.hits + 1 end,
      resets_at = case when counter.resets_at <= ${now} then excluded.resets_at else counter.resets_at end
    returning hits, resets_at`.execute(site.db);
  const [counter] = rows;
  if (counter && counter.hits > Math.ceil(most * site.config.RATE_LIMIT_SCALE)) {
    const retryAfterSeconds = Math.ceil((counter.resetsAt.getTime() - now.getTime()) / SECOND);
    throw new Refusal('rate_limited', undefined, { retryAfterSeconds });
  }
}

export async function resetRate(site: Site, rate: RateName, subject: string): Promise<void> {
  await sql`delete from rate_counters where key = ${counterKey(rate, subject)}`.execute(site.db);
}
