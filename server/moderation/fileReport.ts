import { randomUUID } from 'node:crypto';
import type { ReportInput } from '@core/moderation/schemas';
import type { ReportedContent } from '@core/moderation/types';
import { Refusal } from '@core/refusal';
import { visibleTo } from '../platform/database/fragments';
import type { Tx } from '../platform/database/types';
import { found } from '../platform/http/api';
import { isActioned, lockCaseOf } from './cases';
import { TARGETS } from './targets';

const OWN_THING = { en: 'You cannot report yourself.', ko: '자기 자신은 신고할 수 없어요.' };

/** A block does not stop a report. Reporting the same thing again rewords the report that is still open. */
export async function fileReport(
  tx: Tx,
  now: Date,
  reporterId: string,
  input: ReportInput,
): Promise<{ id: string }> {
  const { targetType, targetId, reason } = input;
  const {
    ownerId,
    title = null,
    body = null,
    images = [],
    path = null,
  } = found(await TARGETS[targetType].find(tx, targetId, reporterId));
  if (ownerId === reporterId) throw new Refusal('forbidden', OWN_THING);
  await lockCaseOf(tx, ownerId);
  if (await isActioned(tx, targetId)) throw new Refusal('not_found');
  found(
    await tx
      .selectFrom('users as owner')
      .select('id')
      .where('id', '=', ownerId)
      .where(visibleTo(null, 'owner.id'))
      .executeTakeFirst(),
  );

  const reworded = await tx
    .updateTable('reports')
    .set({ reason })
    .where('targetId', '=', targetId)
    .where('reporterId', '=', reporterId)
    .where('state', '=', 'open')
    .returning('id')
    .executeTakeFirst();
  if (reworded) return reworded;

  const id = randomUUID();
  const content = JSON.stringify({ title, body, images, path } satisfies ReportedContent);
  await tx
    .insertInto('reports')
    .values({ id, reporterId, targetType, targetId, ownerId, reason, content, createdAt: now })
    .execute();
  return { id };
}
