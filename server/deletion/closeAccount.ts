import { deletionSchema } from '@core/accounts/schemas';
import type { DeletionInput } from '@core/accounts/schemas';
import { Refusal } from '@core/refusal';
import { checkInput } from '@core/validation';
import { endAllSessions } from '../accounts/sessions';
import { eraseGames } from '../games/erase';
import { withdrawFromFutureGames } from '../games/takedown';
import { lockName } from '../platform/database/transactions';
import type { Tx } from '../platform/database/types';
import { erasePosts } from '../posts/erase';

/** The part of deletion that cannot wait: all of theirs is hidden, and their names are free again. */
export async function closeAccount(
  tx: Tx,
  now: Date,
  userId: string,
  typed: DeletionInput,
): Promise<void> {
  await lockName(tx, `card:${userId}`);
  const card = await tx
    .updateTable('cards')
    .set({ nicknameKey: null })
    .where('userId', '=', userId)
    .returning('nickname')
    .executeTakeFirst();
  const { fields } = checkInput(deletionSchema(card?.nickname ?? null), typed);
  if (fields) throw Refusal.ofFields(fields);

  await tx
    .updateTable('users')
    .set({
      status: 'deleted',
      email: null,
      phone: null,
      passwordHash: null,
      pushToken: null,
      isModerator: false,
      deletedAt: now,
      eraseAt: now,
    })
    .where('id', '=', userId)
    .execute();
  await endAllSessions(tx, userId);
  await withdrawFromFutureGames(tx, now, userId);
  // A game stays open to those who were in it, so its title and note cannot wait for the job.
  await eraseGames(tx, userId);
  // Nor can their comments: each post's count must match what it lists.
  await erasePosts(tx, userId, now);
}
