import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { Refusal } from '@core/refusal';
import { OperatorError } from '../config';
import type { Engine } from './types';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 2000;
const QUEUE_TIMEOUT_MS = 15_000;
const LISTEN_RETRY_MS = 500;

/** The pool has one timeout for both waits. A burst may queue for long, but a dead host should show at once. */
class ImpatientClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Engine> {
  const options = {
    connectionString,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  // JIT compilation costs more than any of our statements take to run.
  const pool = new pg.Pool({
    ...options,
    Client: ImpatientClient,
    max: POOL_SIZE,
    connectionTimeoutMillis: QUEUE_TIMEOUT_MS,
    options: '-c jit=off -c timezone=UTC',
  });
  const onLost = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('connect', (client) => client.on('error', onLost));
  // The pool repeats its idle clients' errors, which are logged above.
  pool.on('error', () => {});
  await pool.query('select 1').catch((error: Error & { code?: string }) => {
    throw new OperatorError(
      `DATABASE_URL does not lead to a database: ${error.message || error.code}.`,
    );
  });

  let listener: pg.Client | undefined;
  let closed = false;

  const listen: Engine['listen'] = async (channel, onPayload, onResume) => {
    const client = new ImpatientClient(options);
    listener = client;
    client.on('error', onLost);
    client.on('notification', ({ payload }) => onPayload(payload ?? ''));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    client.once('end', () => void listenAgain(channel, onPayload, onResume));
  };

  const listenAgain: Engine['listen'] = async (channel, onPayload, onResume) => {
    while (!closed) {
      try {
        await listen(channel, onPayload, onResume);
        return onResume();
      } catch {
        await delay(LISTEN_RETRY_MS);
      }
    }
  };

  return {
    connect: () =>
      pool.connect().catch((error: unknown) => {
        log.error({ err: error }, 'database unreachable');
        throw new Refusal('unavailable');
      }),
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), listener?.end()]);
    },
  };
}
