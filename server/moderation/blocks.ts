import { sql } from 'kysely';
import * as yup from 'yup';
import type { Mini } from '@core/card/types';
import { id, instant } from '@core/fields';
import type { Page } from '@core/paging';
import { Refusal } from '@core/refusal';
import { reviewWaitlists } from '../games/changeGames';
import { readCursor, toPage } from '../platform/cursors';
import { visibleTo } from '../platform/database/fragments';
import type { Db, Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import { found } from '../platform/http/api';

const ONESELF = { en: 'You cannot block yourself.', ko: '자기 자신은 차단할 수 없어요.' };
const position = yup.object({ at: instant().required(), id: id().required() });

export async function block(
  tx: Tx,
  now: Date,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('invalid', ONESELF);
  found(
    await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .where('status', '<>', 'deleted')
      .executeTakeFirst(),
  );
  await tx
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await publish(tx, { type: 'badge', userIds: [blockerId] });
}

export async function unblock(
  tx: Tx,
  now: Date,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await tx
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
  await reviewWaitlists(tx, now, [blockerId, blockedId]);
  await publish(tx, { type: 'badge', userIds: [blockerId] });
}

/** The latest block first. */
export async function listBlocked(
  db: Db,
  blockerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Mini>> {
  const after = readCursor(cursor, position);
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('cards', 'cards.userId', 'blocks.blockedId')
    .select(['cards.mini', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .where(visibleTo(null, 'blocks.blockedId'))
    .$if(after !== undefined, (query) =>
      query.where(sql<boolean>`(blocks.created_at, blocked_id) < (${after?.at}, ${after?.id})`),
    )
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    ({ createdAt, mini }) => ({ at: createdAt, id: mini.id }),
    ({ mini }) => mini,
  );
}
