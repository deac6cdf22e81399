import type { Generated } from 'kysely';
import type { Attribute } from '@core/card/types';
import type { PostTab } from '@core/posts/types';

declare module '../platform/database/types' {
  interface Tables {
    posts: {
      id: string;
      authorId: string;
      tab: PostTab;
      attribute: Attribute | null;
      gameId: string | null;
      courtId: string | null;
      likeCount: Generated<number>;
      commentCount: Generated<number>;
      hidden: Generated<boolean>;
      createdAt: Date;
      editedAt: Date | null;
      title: string;
      images: string[];
      listedContent: string;
      body: string;
      searchText: string;
    };
    likes: { userId: string; postId: string };
    savedPosts: { userId: string; postId: string; savedAt: Date };
    comments: {
      id: string;
      seq: Generated<number>;
      postId: string;
      authorId: string;
      parentId: string | null;
      parentSeq: number | null;
      body: string;
      hidden: Generated<boolean>;
      createdAt: Date;
      editedAt: Date | null;
    };
  }
}
