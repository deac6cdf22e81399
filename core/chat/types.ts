import type { Mini } from '../card/types';

export const SUBJECT_TYPES = ['game', 'listing', 'direct'] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

export interface Message {
  id: string;
  conversationId: string;
  senderId: string;
  body: string;
  clientId?: string;
  /** Rises within a conversation, in the order in which its messages were stored. */
  seq: number;
  createdAt: string;
}

export interface Subject {
  title: string;
  /** A game's. */
  startAt?: string;
  /** A listing's. */
  priceKrw?: number;
  state?: 'active' | 'reserved' | 'sold';
}

export interface Conversation {
  id: string;
  participantIds: string[];
  subjectType: SubjectType;
  subjectId: string | null;
  /** Null for a direct chat, and once the game or listing is gone. */
  subject: Subject | null;
  other: Mini;
  lastMessage: Message | null;
  unreadCount: number;
}
