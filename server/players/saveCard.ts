import { DEFAULT_LOOK } from '@core/card/look';
import { overallOf } from '@core/card/overall';
import type { CardInput } from '@core/card/schemas';
import type { Mini } from '@core/card/types';
import { Refusal } from '@core/refusal';
import { foldText } from '@core/text';
import { reviewWaitlists } from '../games/changeGames';
import { attachUploads } from '../media/attach';
import { lockName, violates } from '../platform/database/transactions';
import type { Db, Tx } from '../platform/database/types';
import { forgetLevelVerdicts } from '../ratings/verdicts';
import { movePeerCounts } from './peerCounts';

export async function isNicknameFree(db: Db, userId: string, nickname: string): Promise<boolean> {
  const holder = await db
    .selectFrom('cards')
    .select('userId')
    .where('nicknameKey', '=', foldText(nickname))
    .executeTakeFirst();
  return !holder || holder.userId === userId;
}

/** Without `look` or `photo` the present one stays; `photo: null` removes it. */
export async function saveCard(tx: Tx, now: Date, userId: string, input: CardInput): Promise<void> {
  await lockName(tx, `card:${userId}`);
  const { isSample } = await tx
    .selectFrom('users')
    .select('isSample')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const before = await tx
    .selectFrom('cards')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();

  const {
    photo: photoUrl = before?.photoUrl ?? null,
    look = before?.look ?? DEFAULT_LOOK,
    ...fields
  } = input;
  if (photoUrl !== (before?.photoUrl ?? null)) {
    await attachUploads(
      tx,
      userId,
      { type: 'card', id: userId },
      photoUrl === null ? [] : [photoUrl],
    );
  }
  const { nickname, position, playstyle, level } = fields;
  const overall = overallOf(fields);
  const mini: Mini = {
    id: userId,
    nickname,
    photoUrl,
    position,
    playstyle,
    level,
    overall,
    look,
    isSample,
  };
  const card = {
    ...fields,
    nicknameKey: foldText(nickname),
    photoUrl,
    overall,
    look: JSON.stringify(look),
    mini: JSON.stringify(mini),
    updatedAt: now,
  };
  try {
    await tx
      .insertInto('cards')
      .values({ userId, ...card })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(card))
      .execute();
  } catch (error) {
    throw violates(error, 'cards_nickname_unique') ? new Refusal('nickname_taken') : error;
  }

  if (!before) await tx.insertInto('standings').values({ userId }).execute();
  if (before && before.level !== level) {
    await reviewWaitlists(tx, now, [userId]);
    await forgetLevelVerdicts(tx, userId);
  }
  if (before?.overall !== overall) await recordOverall(tx, now, userId, overall);
  await movePeerCounts(tx, before, fields);
}

async function recordOverall(tx: Tx, at: Date, userId: string, overall: number): Promise<void> {
  await tx
    .insertInto('overallHistory')
    .values({ userId, at, overall })
    .onConflict((conflict) => conflict.columns(['userId', 'at']).doUpdateSet({ overall }))
    .execute();
}
