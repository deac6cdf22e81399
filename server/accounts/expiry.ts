import { HOUR } from '@core/time';
import type { Sweep } from '../platform/sweeps';

const STORED_REPLY_LIFETIME = 24 * HOUR;

export const dropExpired: Sweep = {
  name: 'expired tokens, codes, links, stored replies and rate counters',
  async run(tx, site) {
    const now = site.now();
    const expired = await tx
      .deleteFrom('refreshTokens')
      .where('expiresAt', '<=', now)
      .returning('sessionId')
      .execute();
    if (expired.length > 0) {
      await tx
        .deleteFrom('sessions')
        .where((row) =>
          row('id', '=', row.fn.any(row.val(expired.map(({ sessionId }) => sessionId)))),
        )
        .where((row) =>
          row.not(
            row.exists(
              row
                .selectFrom('refreshTokens')
                .select('hash')
                .whereRef('sessionId', '=', 'sessions.id'),
            ),
          ),
        )
        .execute();
    }
    await tx
      .deleteFrom('storedReplies')
      .where('createdAt', '<', new Date(now.getTime() - STORED_REPLY_LIFETIME))
      .execute();
    await tx.deleteFrom('phoneCodes').where('expiresAt', '<=', now).execute();
    await tx.deleteFrom('resetLinks').where('expiresAt', '<=', now).execute();
    await tx.deleteFrom('rateCounters').where('resetsAt', '<=', now).execute();
  },
};
