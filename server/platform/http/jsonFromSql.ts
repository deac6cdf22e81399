import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { Refusal } from '@core/refusal';
import type { Site } from '../site';
import { found } from './api';

/**
 * Answers with JSON that the database built, unparsed, in one round trip that also checks the
 * caller's sign-in. `json` is a SELECT of one value; no row or null is a 404.
 */
export async function sendJsonFromSql(
  site: Site,
  reply: FastifyReply,
  json: RawBuilder<unknown>,
): Promise<string> {
  const { claims } = reply.request;
  const admitted = claims
    ? sql`exists (select from sessions where id = ${claims.sessionId})`
    : sql`true`;
  const { rows } = await sql<{
    admitted: boolean;
    body: string | null;
  }>`select ${admitted} as admitted, (${json})::text as body`.execute(site.db.withoutPlugins());
  if (!rows[0]?.admitted) throw new Refusal('unauthenticated');
  reply.type('application/json; charset=utf-8');
  return found(rows[0].body);
}
