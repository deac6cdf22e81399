import type { Mini } from '../card/types';

export const GAME_NOTICES = [
  'request',
  'approval',
  'removal',
  'waitlist_move',
  'lapse',
  'change',
  'cancellation',
  'announcement',
  'invitation',
  'game_finished',
] as const;
export const POST_NOTICES = ['comment', 'reply', 'like'] as const;

export type NoticeType = (typeof GAME_NOTICES)[number] | (typeof POST_NOTICES)[number] | 'alert';

/** What a player can turn off in Settings. */
export const NOTICE_TOPICS = ['games', 'reminders', 'alerts', 'messages', 'community'] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];
export type NotificationSettings = Record<NoticeTopic, boolean>;

/** Every topic is on until it is muted. */
export function settingsMuting(muted: NoticeTopic[]): NotificationSettings {
  return Object.fromEntries(
    NOTICE_TOPICS.map((topic) => [topic, !muted.includes(topic)]),
  ) as NotificationSettings;
}

export function topicOf(type: NoticeType): NoticeTopic {
  if (type === 'alert') return 'alerts';
  return POST_NOTICES.some((postType) => postType === type) ? 'community' : 'games';
}

/** Facts, never anyone's words: titles and names are joined in when read, so erasing them is enough. */
export interface NoticeDetail {
  /** `change`: the fields that the host edited. */
  changed?: string[];
  /** `waitlist_move`: where the player landed. `removal`: where they were. */
  state?: 'approved' | 'pending' | 'waitlisted';
}

export interface Notice extends NoticeDetail {
  id: string;
  type: NoticeType;
  read: boolean;
  createdAt: string;
  actor: Mini | null;
  gameId: string | null;
  postId: string | null;
  commentId: string | null;
  /** The title of the game or post. Null on the cancellation of a game that can no longer be shown. */
  title: string | null;
  /** When the game starts. */
  startAt: string | null;
  /** `like`: one notice stands for all the likes of its post, and this is how many there are. */
  count: number | null;
}
