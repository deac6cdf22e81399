import type { Generated, JSONColumnType } from 'kysely';
import type { AccountStatus } from '@core/accounts/types';

declare module '../platform/database/types' {
  interface Tables {
    users: {
      id: string;
      email: string | null;
      passwordHash: string | null;
      phone: string | null;
      status: Generated<AccountStatus>;
      hidden: Generated<boolean>;
      isModerator: Generated<boolean>;
      isSample: Generated<boolean>;
      pushToken: string | null;
      createdAt: Date;
      deletedAt: Date | null;
      eraseAt: Date | null;
    };
    sessions: { id: string; userId: string; createdAt: Date };
    refreshTokens: { hash: string; sessionId: string; expiresAt: Date; rotatedAt: Date | null };
    phoneCodes: { phoneHash: string; codeHash: string; wrongTries: number; expiresAt: Date };
    resetLinks: { hash: string; userId: string; expiresAt: Date };
    blocks: { blockerId: string; blockedId: string; createdAt: Date };
    storedReplies: {
      userId: string;
      key: string;
      reply: JSONColumnType<object | null, string | undefined>;
      createdAt: Date;
    };
    rateCounters: { key: string; hits: number; resetsAt: Date };
  }
}
