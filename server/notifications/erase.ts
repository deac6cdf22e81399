import type { Tx } from '../platform/database/types';

/** What they were told, and what others were told of them. A cancellation stays, without its actor. */
export async function eraseNotifications(tx: Tx, userId: string): Promise<void> {
  await tx
    .updateTable('notifications')
    .set({ actorId: null })
    .where('actorId', '=', userId)
    .where('type', '=', 'cancellation')
    .execute();
  await tx
    .deleteFrom('notifications')
    .where((row) => row.or([row('userId', '=', userId), row('actorId', '=', userId)]))
    .execute();
  await tx.deleteFrom('notificationSettings').where('userId', '=', userId).execute();
}
