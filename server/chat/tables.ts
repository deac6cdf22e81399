import type { Generated } from 'kysely';
import type { SubjectType } from '@core/chat/types';

declare module '../platform/database/types' {
  interface Tables {
    conversations: {
      id: string;
      lowId: string;
      highId: string;
      subjectType: SubjectType;
      subjectId: string | null;
      lastSeq: Generated<number>;
    };
    conversationMembers: {
      conversationId: string;
      userId: string;
      otherId: string;
      readSeq: Generated<number>;
      unread: Generated<number>;
      activeAt: Date | null;
    };
    messages: {
      id: string;
      conversationId: string;
      seq: number;
      senderId: string;
      body: string;
      clientId: string | null;
      hidden: Generated<boolean>;
      createdAt: Date;
    };
  }
}
