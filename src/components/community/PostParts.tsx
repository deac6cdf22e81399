/** What a post shows around its words, in a list and on its own page. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { attributeNames } from '@core/card/names';
import type { Post } from '@core/posts/types';
import { postPage, useDeletePost } from '@/api/posts';
import { showToast } from '@/api/toasts';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { AuthorChip } from '../card/PlayerLine';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { AttachedGamePanel } from './AttachedGamePanel';
import { ImageGrid } from './ImageGrid';
import { MoreMenu } from './MoreMenu';
import { useWrittenWhen } from './useWrittenWhen';

/** `onGone` runs once the post is deleted or its author blocked. */
export function PostByline({ post, onGone }: { post: Post; onGone?: () => void }): ReactElement {
  const words = useWords(postStrings);
  const deletion = useDeletePost();
  const onDone = (): void => {
    showToast(words.deleted);
    onGone?.();
  };
  return (
    <Row spread style={styles.byline}>
      <AuthorChip player={post.author} caption={useWrittenWhen(post)} />
      <MoreMenu
        label={words.menu}
        type="post"
        subject={post}
        question={{ title: words.deleteTitle, body: words.deleteBody }}
        onEdit={post.hidden ? undefined : () => router.push(`${postPage(post.id)}/edit`)}
        onDelete={() => deletion.run(post.id, { onDone })}
        onBlocked={onGone}
      />
    </Row>
  );
}

export function PostTags({
  post,
  withTab,
}: {
  post: Post;
  withTab?: boolean;
}): ReactElement | null {
  const words = useWords(postStrings);
  const attributes = useWords(attributeNames);
  if (!withTab && !post.attribute && !post.hidden) return null;
  return (
    <Row wrap spacing="xs">
      {withTab && <Tag text={words[post.tab]} />}
      {post.attribute && <Tag text={attributes[post.attribute]} ink="blue" />}
      {post.hidden && (
        <Text variant="caption" color="orange">
          {words.hidden}
        </Text>
      )}
    </Row>
  );
}

export function PostAttachments({ post }: { post: Post }): ReactElement {
  return (
    <>
      <ImageGrid urls={post.images} />
      {post.game && <AttachedGamePanel game={post.game} played={post.playedInGame} />}
    </>
  );
}

const styles = StyleSheet.create({ byline: { marginRight: -gap.sm } });
