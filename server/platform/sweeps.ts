/** Timed work is an idempotent pass over the rows that are due, at start and every minute. */
import { MINUTE } from '@core/time';
import { tryLockName } from './database/transactions';
import type { Tx } from './database/types';
import type { Site } from './site';

export interface Sweep {
  name: string;
  /** Does one batch. Returns true if more may be due, and is then run again at once. */
  run(tx: Tx, site: Site): Promise<boolean | void>;
}

/** A sweep that another server is running right now is left to that server. */
export async function runSweep(site: Site, sweep: Sweep): Promise<void> {
  let more: boolean | void;
  do {
    more = await site.transact(
      async (tx) => (await tryLockName(tx, `sweep:${sweep.name}`)) && sweep.run(tx, site),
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
