/** Timed work is an idempotent pass over the rows that are due, at start and every minute. */
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { MINUTE } from '@core/time';
import { lockName, tryLockName } from './database/transactions';
import type { Tx } from './database/types';
import type { Site } from './site';

export interface Sweep {
  name: string;
  /** Does one batch. Returns true if more may be due, and is then run again at once. */
  run(tx: Tx, site: Site): Promise<boolean | void>;
}

const PAUSE_LEASE = 10 * MINUTE;

async function takeTurn(tx: Tx, site: Site, sweep: Sweep): Promise<boolean> {
  if (!(await tryLockName(tx, `sweep:${sweep.name}`))) return false;
  const pauses =
    await sql`select from sweep_pauses where name = ${sweep.name} and until > ${site.now()}`.execute(
      tx,
    );
  return pauses.rows.length === 0;
}

/** Keeps a sweep from running on any server while `work` runs. The pause lapses if this process dies. */
export async function whileSweepPaused<Result>(
  site: Site,
  sweep: Sweep,
  work: () => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  const renew = (): Promise<void> =>
    site.transact(async (tx) => {
      await lockName(tx, `sweep:${sweep.name}`);
      await sql`insert into sweep_pauses values (${id}, ${sweep.name}, ${new Date(site.now().getTime() + PAUSE_LEASE)})
        on conflict (id) do update set until = excluded.until`.execute(tx);
    });
  await renew();
  const timer = setInterval(
    () =>
      void renew().catch((error: unknown) => site.log.error({ err: error }, 'pause not renewed')),
    MINUTE,
  );
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await sql`delete from sweep_pauses where id = ${id}`.execute(site.db);
  }
}

/** A sweep that another server is running right now is left to that server. */
export async function runSweep(site: Site, sweep: Sweep): Promise<void> {
  let more: boolean | void;
  do {
    more = await site.transact(
      async (tx) => (await takeTurn(tx, site, sweep)) && sweep.run(tx, site),
    );
  } while (more);
}

/** Returns the function that stops them, once the pass under way has ended. */
export function startSweeps(site: Site, sweeps: Sweep[]): () => Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const pass = async (): Promise<void> => {
    for (const sweep of sweeps) {
      await runSweep(site, sweep).catch((error: unknown) =>
        site.log.error({ err: error, sweep: sweep.name }, 'sweep failed'),
      );
    }
    timer = setTimeout(() => (current = pass()), MINUTE);
  };
  let current = pass();
  return async () => {
    await current;
    clearTimeout(timer);
  };
}
