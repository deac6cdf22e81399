/** What each kind of reported thing shows to a moderator, and how it is hidden. */
import type { ReportedContent, TargetType } from '@core/moderation/types';
import { setMessageHidden } from '../chat/messages';
import { hideGame, unhideGame } from '../games/takedown';
import { setListingHidden } from '../market/changeListings';
import type { Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import { setCommentHidden, setPostHidden } from '../posts/hide';

type Sighting = Partial<ReportedContent> & { ownerId: string };

interface Target {
  /** Undefined if it is gone, or not for this reporter's eyes. */
  find(tx: Tx, id: string, reporterId: string): Promise<Sighting | undefined>;
  /** Does nothing if it is gone. */
  setHidden(tx: Tx, id: string, hidden: boolean, now: Date): Promise<void>;
}

export const TARGETS: Record<TargetType, Target> = {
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
    async setHidden(tx, id, hidden) {
      await tx.updateTable('users').set({ hidden }).where('id', '=', id).execute();
      await publish(tx, { type: 'account', userIds: [id] });
    },
  },
  post: {
    async find(tx, id) {
      const post = await tx
        .selectFrom('posts')
        .select(['authorId as ownerId', 'title', 'body', 'images'])
        .where('id', '=', id)
        .executeTakeFirst();
      return post && { ...post, path: `/post/${id}` };
    },
    setHidden: setPostHidden,
  },
  comment: {
    async find(tx, id) {
      const comment = await tx
        .selectFrom('comments')
        .select(['authorId as ownerId', 'body', 'postId'])
        .where('id', '=', id)
        .executeTakeFirst();
      return comment && { ...comment, path: `/post/${comment.postId}?comment=${id}` };
    },
    setHidden: setCommentHidden,
  },
  listing: {
    async find(tx, id) {
      const listing = await tx
        .selectFrom('listings')
        .select(['sellerId as ownerId', 'title', 'description as body', 'photos as images'])
        .where('id', '=', id)
        .executeTakeFirst();
      return listing && { ...listing, path: `/listing/${id}` };
    },
    setHidden: setListingHidden,
  },
  message: {
    find: (tx, id, reporterId) =>
      tx
        .selectFrom('messages')
        .innerJoin(
          'conversationMembers as reader',
          'reader.conversationId',
          'messages.conversationId',
        )
        .select(['senderId as ownerId', 'body'])
        .where('messages.id', '=', id)
        .where('reader.userId', '=', reporterId)
        .executeTakeFirst(),
    setHidden: setMessageHidden,
  },
  game: {
    async find(tx, id) {
      const game = await tx
        .selectFrom('games')
        .select(['hostId as ownerId', 'title', 'note as body'])
        .where('id', '=', id)
        .executeTakeFirst();
      return game && { ...game, path: `/game/${id}` };
    },
    setHidden: (tx, id, hidden, now) => (hidden ? hideGame(tx, now, id) : unhideGame(tx, id)),
  },
};
