import type { Mini } from '../card/types';

export const REPORT_TARGETS = ['user', 'post', 'listing', 'game', 'comment', 'message'] as const;
export type TargetType = (typeof REPORT_TARGETS)[number];

export const DECISIONS = ['hide', 'dismiss', 'undo'] as const;
export type Decision = (typeof DECISIONS)[number];

export type ReportState = 'open' | 'actioned' | 'dismissed';

/** The reported thing as it was when reported, so that editing or deleting it hides nothing from the moderator. */
export interface ReportedContent {
  title: string | null;
  body: string | null;
  images: string[];
  /** Its page in the app. A message has none. */
  path: string | null;
}

/** As a moderator sees it. It never says who reported. */
export interface Report {
  id: string;
  targetType: TargetType;
  targetId: string;
  reason: string;
  state: ReportState;
  content: ReportedContent;
  ownerId: string;
  owner: Mini | null;
  ownerSuspended: boolean;
  /** How many reports against the owner stand actioned. */
  strikes: number;
  createdAt: string;
  decidedAt: string | null;
  decidedBy: { id: string; nickname: string | null } | null;
}
