/** The host's words to the roster. They stay on the game, where only the roster can read them. */
import { randomUUID } from 'node:crypto';
import { canAnnounce, isOnRoster } from '@core/games/rules';
import { Refusal } from '@core/refusal';
import { notify } from '../notifications/notify';
import { found } from '../platform/http/api';
import { playersIn } from './changeGames';
import { asHost } from './hostOnly';
import type { Action } from './hostOnly';
import * as why from './refusals';

const MAX_ANNOUNCEMENTS = 30;

export function announce(action: Action, body: string): Promise<void> {
  const { tx, now, userId, gameId } = action;
  return asHost(action, { allows: canAnnounce, otherwise: why.GAME_IS_OVER }, async (game) => {
    const earlier = await tx
      .selectFrom('announcements')
      .select('id')
      .where('gameId', '=', gameId)
      .execute();
    if (earlier.length >= MAX_ANNOUNCEMENTS)
      throw new Refusal('wrong_state', why.TOO_MANY_ANNOUNCEMENTS);
    await tx
      .insertInto('announcements')
      .values({ id: randomUUID(), gameId, body, createdAt: now })
      .execute();
    await notify(tx, now, playersIn(game, isOnRoster), {
      type: 'announcement',
      gameId,
      actorId: userId,
    });
  });
}

/** Allowed after the game too: a door code should not have to stay up. */
export function deleteAnnouncement(action: Action, announcementId: string): Promise<void> {
  return asHost(action, { allows: () => true, otherwise: why.GAME_IS_OVER }, async () => {
    found(
      await action.tx
        .deleteFrom('announcements')
        .where('id', '=', announcementId)
        .where('gameId', '=', action.gameId)
        .returning('id')
        .executeTakeFirst(),
    );
  });
}
