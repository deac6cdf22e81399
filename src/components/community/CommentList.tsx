import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { inThreads } from '@core/posts/threads';
import type { ThreadedComment } from '@core/posts/threads';
import type { Post } from '@core/posts/types';
import { useComments } from '@/api/comments';
import { itemsOf } from '@/api/paged';
import type { PagedQuery } from '@/api/paged';
import { commentStrings } from '@/i18n/comments';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { PagedList } from '../lists/PagedList';
import { Text } from '../Text';
import type { CommentTask } from './CommentBox';
import { CommentRow } from './CommentRow';

interface CommentListProps {
  post: Post;
  header: ReactElement;
  /** The id of the comment to bring into view, or `first`. */
  sought: string | undefined;
  onTask(task: CommentTask): void;
  onRefresh(): Promise<unknown>;
}

export function CommentList({
  post,
  header,
  sought,
  onTask,
  onRefresh,
}: CommentListProps): ReactElement {
  const words = useWords(commentStrings);
  const query = useComments(post.id);
  const comments = useMemo(() => inThreads(itemsOf(query.data)), [query.data]);
  const data = useMemo(
    () => query.data && { pages: [{ items: comments, nextCursor: null }], pageParams: [null] },
    [query.data, comments],
  );

  const index = comments.findIndex(({ id }) => id === sought || sought === 'first');
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const seeking = Boolean(sought) && index < 0 && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (seeking) void fetchNextPage({ cancelRefetch: false });
  }, [seeking, fetchNextPage, comments]);

  const list = useRef<FlashListRef<ThreadedComment>>(null);
  const reached = useRef<string>(undefined);
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    if (!drawn || index < 0 || reached.current === sought) return;
    reached.current = sought;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [drawn, index, sought]);

  return (
    <PagedList
      ref={list}
      query={{ ...query, data } as PagedQuery<ThreadedComment>}
      ListHeaderComponent={header}
      ItemSeparatorComponent={undefined}
      empty={
        <Text color="muted" center style={styles.none}>
          {words.none}
        </Text>
      }
      renderItem={({ item: comment }) => (
        <CommentRow
          post={post}
          comment={comment}
          highlighted={comment.id === sought}
          onReply={() => onTask({ kind: 'reply', comment })}
          onEdit={() => onTask({ kind: 'edit', comment })}
        />
      )}
      onLoad={() => setDrawn(true)}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
    />
  );
}

const styles = StyleSheet.create({ none: { paddingVertical: gap.xl } });
