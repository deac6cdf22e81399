/** What each kind of reported thing shows to a moderator. */
import type { ReportedContent, TargetType } from '@core/moderation/types';
import type { Tx } from '../platform/database/types';

type Sighting = Partial<ReportedContent> & { ownerId: string };

interface Target {
  /** Undefined if it is gone, hidden, or not for this reporter's eyes. */
  find(tx: Tx, id: string, reporterId: string): Promise<Sighting | undefined>;
}

export const TARGETS: Partial<Record<TargetType, Target>> = {
  user: {
    async find(tx, id) {
      const card = await tx
        .selectFrom('cards')
        .select(['nickname', 'photoUrl'])
        .where('userId', '=', id)
        .executeTakeFirst();
      return {
        ownerId: id,
        title: card?.nickname,
        images: card?.photoUrl ? [card.photoUrl] : [],
        path: `/player/${id}`,
      };
    },
  },
  game: {
    async find(tx, id) {
      const game = await tx
        .selectFrom('games')
        .select(['hostId as ownerId', 'title', 'note as body'])
        .where('id', '=', id)
        .where('hidden', '=', false)
        .executeTakeFirst();
      return game && { ...game, path: `/game/${id}` };
    },
  },
};
