import { sql } from 'kysely';
import type { Db, Tx } from './types';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 5;

function detailsOf(error: unknown): { code?: string; constraint?: string } {
  return error instanceof Error ? (error as { code?: string; constraint?: string }) : {};
}

export function violates(error: unknown, constraint: string): boolean {
  return detailsOf(error).constraint === constraint;
}

/**
 * Runs `work` all or nothing, again if it loses a deadlock. Use only `tx` inside: the embedded
 * database has one connection, so the outer handle would wait forever.
 */
export async function transact<Result>(db: Db, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (detailsOf(error).code !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Holds `name` against every other server until the transaction ends. */
export async function lockName(tx: Tx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
}

export async function tryLockName(tx: Tx, name: string): Promise<boolean> {
  const { rows } = await sql<{
    locked: boolean;
  }>`select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as locked`.execute(tx);
  return rows[0]?.locked === true;
}
