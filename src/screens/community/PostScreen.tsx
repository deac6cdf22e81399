import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Post } from '@core/posts/types';
import { codeOf } from '@/api/failure';
import { postPage, usePost } from '@/api/posts';
import { useLiveSeats } from '@/api/postUpdates';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { CommentBox } from '@/components/community/CommentBox';
import type { CommentTask } from '@/components/community/CommentBox';
import { CommentList } from '@/components/community/CommentList';
import { LinkedText } from '@/components/community/LinkedText';
import { PostActions } from '@/components/community/PostActions';
import { PostAttachments, PostByline, PostTags } from '@/components/community/PostParts';
import type { SendBoxHandle } from '@/components/forms/SendBox';
import { Column } from '@/components/Layout';
import { QueryGap } from '@/components/lists/QueryGap';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { commentStrings } from '@/i18n/comments';
import { commonStrings } from '@/i18n/common';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { goBack, requireCard } from '@/navigation/gate';
import { gap } from '@/theme';

export default function PostScreen(): ReactElement {
  const words = useWords(commentStrings);
  const { id, comment } = useLocalSearchParams<{ id: string; comment?: string }>();
  const query = usePost(id);
  useLiveSeats();
  if (query.data && codeOf(query.error) !== 'not_found')
    return (
      <Discussion key={id} post={query.data} linkedComment={comment} onRefresh={query.refetch} />
    );
  return (
    <Screen scroll title={words.post}>
      <QueryGap query={query} />
    </Screen>
  );
}

interface DiscussionProps {
  post: Post;
  linkedComment: string | undefined;
  onRefresh(): Promise<unknown>;
}

function Discussion({ post, linkedComment, onRefresh }: DiscussionProps): ReactElement {
  const words = useWords(commentStrings);
  const postWords = useWords(postStrings);
  const { buildCard } = useWords(commonStrings);
  const me = useMe();
  const box = useRef<SendBoxHandle>(null);
  const [task, setTask] = useState<CommentTask>();
  const [sent, setSent] = useState<{ id: string; afterLink: string | undefined }>();

  const write = (next?: CommentTask): void => {
    if (!requireCard(postPage(post.id))) return;
    if (next) setTask(next);
    box.current?.focus();
  };

  const footer = me?.card ? (
    <CommentBox
      ref={box}
      postId={post.id}
      task={task}
      onCancel={() => setTask(undefined)}
      onSent={({ id }) => {
        setTask(undefined);
        setSent({ id, afterLink: linkedComment });
      }}
    />
  ) : (
    <Button small label={me ? buildCard : words.signIn} onPress={write} />
  );

  const header = (
    <Column spacing="md" style={styles.post}>
      <PostByline post={post} onGone={goBack} />
      <PostTags post={post} />
      <Text variant="headline" role="heading" selectable>
        {post.title}
      </Text>
      <LinkedText text={post.body} />
      <PostAttachments post={post} />
      <PostActions post={post} onComment={write} />
    </Column>
  );

  return (
    <Screen title={postWords[post.tab]} footer={!post.hidden && footer}>
      <CommentList
        post={post}
        header={header}
        sought={sent && sent.afterLink === linkedComment ? sent.id : linkedComment}
        onTask={write}
        onRefresh={onRefresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ post: { paddingBottom: gap.sm } });
