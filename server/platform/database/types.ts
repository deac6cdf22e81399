import type { Kysely, Transaction } from 'kysely';

/** Each area adds its own tables to this, in its `tables.ts`. Names are camelCase here and snake_case in SQL. */
export interface Tables {}

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

export interface Statement {
  /** Set for a statement that the connection should plan once and keep. */
  name?: string;
  text: string;
  values: unknown[];
}

export interface Connection {
  query(
    statement: Statement,
  ): Promise<{ command: string; rowCount: number | null; rows: unknown[] }>;
  release(): void;
}

/** What differs between PostgreSQL and the embedded database. */
export interface Engine {
  connect(): Promise<Connection>;
  /** `onResume` runs after a gap in which notifications may have been missed. */
  listen(
    channel: string,
    onPayload: (payload: string) => void,
    onResume: () => void,
  ): Promise<void>;
  close(): Promise<void>;
}
