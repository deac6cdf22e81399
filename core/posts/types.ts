import type { Attribute, Mini } from '../card/types';
import type { GameRow } from '../games/types';

export const POST_TABS = ['review', 'tip', 'free'] as const;
export const POST_SORTS = ['latest', 'popular'] as const;

export type PostTab = (typeof POST_TABS)[number];
export type PostSort = (typeof POST_SORTS)[number];

export type AttachedGame = Pick<
  GameRow,
  'id' | 'title' | 'level' | 'startAt' | 'durationMin' | 'status' | 'capacity' | 'joinedCount'
> & { courtName: string };

export interface Likes {
  likeCount: number;
  likedByMe: boolean;
}

export interface Post extends Likes {
  id: string;
  tab: PostTab;
  /** What a tip is about. */
  attribute: Attribute | null;
  title: string;
  body: string;
  /** In a list: `body` is only its start. */
  shortened: boolean;
  images: string[];
  commentCount: number;
  savedByMe: boolean;
  author: Mini;
  game: AttachedGame | null;
  /** A review by someone on the roster of `game`, which has finished. */
  playedInGame: boolean;
  /** By a moderator. Only its author still sees it. */
  hidden: boolean;
  edited: boolean;
  createdAt: string;
}

export interface Comment {
  id: string;
  /** The first comment of its thread, which may be gone. */
  parentId: string | null;
  body: string;
  author: Mini;
  edited: boolean;
  createdAt: string;
}
