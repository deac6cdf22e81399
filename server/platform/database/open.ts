/** One Kysely over either engine. Statements are planned once per connection. */
import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { IN_MEMORY } from '../config';
import type { Config } from '../config';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';
import type { Db, Engine, Tables } from './types';

// Our counts and sequence numbers stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Bulk inserts differ in length from call to call, and would fill the plan cache for nothing. */
const MAX_KEPT_PLANS = 1000;
const MAX_VALUES_IN_KEPT_PLAN = 50;

function poolOver(engine: Engine): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string, valueCount: number): string | undefined => {
    if (valueCount === 0 || valueCount > MAX_VALUES_IN_KEPT_PLAN) return undefined;
    let name = names.get(text);
    if (!name && names.size < MAX_KEPT_PLANS) names.set(text, (name = `s${names.size}`));
    return name;
  };
  return {
    async connect() {
      const connection = await engine.connect();
      const query = (text: string, values: unknown[]): unknown =>
        connection.query({ name: nameOf(text, values.length), text, values });
      return { query, release: () => connection.release() } as PostgresPoolClient;
    },
    end: () => engine.close(),
  };
}

export function openEngine({ DATABASE_URL, DATA_DIR }: Config, log: Logger): Promise<Engine> {
  if (DATABASE_URL === IN_MEMORY) return openEmbedded(log);
  return DATABASE_URL
    ? openPostgres(DATABASE_URL, log)
    : openEmbedded(log, path.join(DATA_DIR, 'database'));
}

export function kyselyOver(engine: Engine): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: poolOver(engine) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
