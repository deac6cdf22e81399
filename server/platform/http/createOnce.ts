import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Tx } from '../database/types';
import type { Site } from '../site';

/**
 * Runs a create in a transaction and answers 201. Sent again with the same Idempotency-Key, it
 * answers as it did the first time; a simultaneous copy waits on the key's row for that answer.
 */
export async function createOnce<Created extends object>(
  site: Site,
  reply: FastifyReply,
  create: (tx: Tx) => Promise<Created>,
): Promise<Created> {
  const { headers, url, viewer } = reply.request;
  const sentKey = headers['idempotency-key'];

  const created = await site.transact(async (tx) => {
    if (!sentKey) return create(tx);
    const key = createHash('sha256')
      .update(`${url} ${String(sentKey)}`)
      .digest('base64url');
    const stored = await tx
      .insertInto('storedReplies')
      .values({ userId: viewer.id, key, createdAt: site.now() })
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
      .returning('reply')
      .executeTakeFirstOrThrow();
    if (stored.reply) return stored.reply as Created;

    const fresh = await create(tx);
    await tx
      .updateTable('storedReplies')
      .set({ reply: JSON.stringify(fresh) })
      .where('userId', '=', viewer.id)
      .where('key', '=', key)
      .execute();
    return fresh;
  });
  reply.code(201);
  return created;
}
