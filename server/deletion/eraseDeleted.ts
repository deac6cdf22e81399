import { MINUTE } from '@core/time';
import { eraseAccounts } from '../accounts/erase';
import { eraseAlerts } from '../alerts/erase';
import { eraseChat } from '../chat/erase';
import { eraseCourts } from '../courts/erase';
import { eraseGames } from '../games/erase';
import { eraseMarket } from '../market/erase';
import { eraseMedia } from '../media/erase';
import { eraseModeration } from '../moderation/erase';
import { eraseNotifications } from '../notifications/erase';
import type { Tx } from '../platform/database/types';
import type { Sweep } from '../platform/sweeps';
import { erasePlayers } from '../players/erase';
import { erasePosts } from '../posts/erase';
import { eraseRatings } from '../ratings/erase';

const ERASERS: ((tx: Tx, userId: string, now: Date) => Promise<void>)[] = [
  erasePosts,
  eraseGames,
  eraseAlerts,
  eraseChat,
  eraseNotifications,
  eraseRatings,
  eraseMarket,
  eraseMedia,
  eraseCourts,
  eraseModeration,
  erasePlayers,
  eraseAccounts,
];

/** A request admitted just before the deletion may write after the first pass. By the second, none is left. */
const SECOND_PASS_AFTER = 10 * MINUTE;

export const eraseDeleted: Sweep = {
  name: 'erase deleted accounts',
  async run(tx, site) {
    const now = site.now();
    const due = await tx
      .selectFrom('users')
      .select(['id', 'deletedAt'])
      .where('eraseAt', '<=', now)
      .orderBy('eraseAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return false;
    for (const erase of ERASERS) await erase(tx, due.id, now);
    const secondPass = new Date(Number(due.deletedAt) + SECOND_PASS_AFTER);
    await tx
      .updateTable('users')
      .set({ eraseAt: secondPass > now ? secondPass : null })
      .where('id', '=', due.id)
      .execute();
    return true;
  },
};
