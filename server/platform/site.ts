/** Everything that a route, a sweep or a command needs, opened once. */
import { pino } from 'pino';
import type { Logger } from 'pino';
import { accessTokensFor } from './accessTokens';
import type { AccessTokens } from './accessTokens';
import type { Config } from './config';
import { migrate } from './database/migrate';
import { kyselyOver, openEngine } from './database/open';
import { transact } from './database/transactions';
import type { Db, Tx } from './database/types';
import { subscribe } from './events';
import type { SiteEvents } from './events';
import { logSerializers } from './logging';

export type Clock = () => number;

export interface Site {
  config: Config;
  log: Logger;
  db: Db;
  events: SiteEvents;
  accessTokens: AccessTokens;
  /** The base of shared links, with no slash at its end. */
  publicUrl: string;
  /** The only source of time: pass it into SQL, and never call `now()` there. */
  now(): Date;
  transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function openSite(config: Config, clock: Clock = Date.now): Promise<Site> {
  const log = pino({ level: config.LOG_LEVEL, serializers: logSerializers });
  const engine = await openEngine(config, log);
  const db = kyselyOver(engine);
  try {
    await migrate(db);
    return {
      config,
      log,
      db,
      events: await subscribe(engine),
      accessTokens: accessTokensFor(config, clock),
      publicUrl: (config.PUBLIC_URL ?? `http://${config.HOST}:${config.PORT}`).replace(/\/+$/, ''),
      now: () => new Date(clock()),
      transact: (work) => transact(db, work),
      close: () => engine.close(),
    };
  } catch (error) {
    await engine.close();
    throw error;
  }
}
