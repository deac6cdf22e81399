import type { FastifyReply } from 'fastify';
import { CompiledQuery, sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { Refusal } from '@core/refusal';
import type { Site } from '../site';
import { found } from './api';

function withSignInCheck(site: Site, sessionId: unknown, json: RawBuilder<unknown>): CompiledQuery {
  const admitted = sessionId
    ? sql`exists (select from sessions where id = ${sessionId})`
    : sql`true`;
  return sql`select ${admitted} as admitted, (${json})::text as body`.compile(
    site.db.withoutPlugins(),
  );
}

async function answer(site: Site, reply: FastifyReply, query: CompiledQuery): Promise<string> {
  const { rows } = await site.db.executeQuery<{ admitted: boolean; body: string | null }>(query);
  if (!rows[0]?.admitted) throw new Refusal('unauthenticated');
  reply.type('application/json; charset=utf-8');
  return found(rows[0].body);
}

/**
 * Answers with JSON that the database built, unparsed, in one round trip that also checks the
 * caller's sign-in. `json` is a SELECT of one value; no row or null is a 404.
 */
export function sendJsonFromSql(
  site: Site,
  reply: FastifyReply,
  json: RawBuilder<unknown>,
): Promise<string> {
  return answer(site, reply, withSignInCheck(site, reply.request.claims?.sessionId, json));
}

/** Stands for a value while a statement is compiled. */
class Slot {
  constructor(readonly name: string) {}
}

/**
 * `sendJsonFromSql` for the hottest reads, where building the SQL is a large part of a request.
 * `build` runs once for each set of values that are not undefined, on stand-ins: it may pass a
 * value into SQL or ask whether it is there, and nothing else.
 */
export function compiledJsonSender<Values extends object>(
  build: (values: Values) => RawBuilder<unknown>,
): (site: Site, reply: FastifyReply, values: Values) => Promise<string> {
  const statements = new Map<string, CompiledQuery>();
  return (site, reply, given) => {
    const values: Record<string, unknown> = {
      ...given,
      sessionId: reply.request.claims?.sessionId,
    };
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const shape = names.join();
    let statement = statements.get(shape);
    if (!statement) {
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
      statement = withSignInCheck(site, slots.sessionId, build(slots as Values));
      statements.set(shape, statement);
    }
    const parameters = statement.parameters.map((value) =>
      value instanceof Slot ? values[value.name] : value,
    );
    return answer(site, reply, CompiledQuery.raw(statement.sql, parameters));
  };
}
