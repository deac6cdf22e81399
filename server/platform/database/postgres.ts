import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { Refusal } from '@core/refusal';
import type { Engine } from './types';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
const LISTEN_RETRY_MS = 500;

export async function openPostgres(connectionString: string, log: Logger): Promise<Engine> {
  const options = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  // JIT compilation costs more than any of our statements take to run.
  const pool = new pg.Pool({ ...options, max: POOL_SIZE, options: '-c jit=off -c timezone=UTC' });
  const onLost = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('connect', (client) => client.on('error', onLost));
  // The pool repeats its idle clients' errors, which are logged above.
  pool.on('error', () => {});
  (await pool.connect()).release();

  let listener: pg.Client | undefined;
  let closed = false;

  const listen: Engine['listen'] = async (channel, onPayload, onResume) => {
    const client = new pg.Client(options);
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
