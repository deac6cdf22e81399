import type { Me } from '@core/accounts/types';
import type { Db } from '../platform/database/types';
import { cardOf } from '../players/profile';

export async function readMe(db: Db, userId: string): Promise<Me> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'isModerator', 'status'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const card = await db
    .selectFrom('cards')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { ...user, nickname: card?.nickname ?? null, card: card ? cardOf(card) : null };
}
