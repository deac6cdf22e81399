import { DEFAULT_LOOK } from '@core/card/look';
import { overallOf } from '@core/card/overall';
import type { CardInput } from '@core/card/schemas';
import type { Mini } from '@core/card/types';
import { Refusal } from '@core/refusal';
import { foldText } from '@core/text';
import { violates } from '../platform/database/transactions';
import type { Tx } from '../platform/database/types';

export async function saveCard(tx: Tx, now: Date, userId: string, input: CardInput): Promise<void> {
  const { photo: _photo, look = DEFAULT_LOOK, ...fields } = input;
  const { nickname, position, playstyle, level } = fields;
  const { isSample } = await tx
    .selectFrom('users')
    .select('isSample')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const overall = overallOf(fields);
  const mini: Mini = {
    id: userId,
    nickname,
    photoUrl: null,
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
  await tx
    .insertInto('standings')
    .values({ userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
