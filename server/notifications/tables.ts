import type { Generated, JSONColumnType } from 'kysely';
import type { NoticeDetail, NoticeTopic, NoticeType } from '@core/notifications/types';

declare module '../platform/database/types' {
  interface Tables {
    notifications: {
      id: string;
      seq: Generated<number>;
      userId: string;
      type: NoticeType;
      actorId: string | null;
      gameId: string | null;
      postId: string | null;
      commentId: string | null;
      detail: JSONColumnType<NoticeDetail>;
      read: Generated<boolean>;
      createdAt: Date;
    };
    notificationSettings: { userId: string; muted: NoticeTopic[] };
  }
}
