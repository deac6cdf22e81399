import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ThreadedComment } from '@core/posts/threads';
import type { Post } from '@core/posts/types';
import { useDeleteComment } from '@/api/comments';
import { commentStrings } from '@/i18n/comments';
import { useWords } from '@/i18n/strings';
import { STROKE, colors, gap, wash } from '@/theme';
import { AuthorChip } from '../card/PlayerLine';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { LinkedText } from './LinkedText';
import { MoreMenu } from './MoreMenu';
import { useWrittenWhen } from './useWrittenWhen';

interface CommentRowProps {
  post: Post;
  comment: ThreadedComment;
  /** The one that a notification led to, or that was just written. */
  highlighted: boolean;
  onReply(): void;
  onEdit(): void;
}

export function CommentRow({
  post,
  comment,
  highlighted,
  onReply,
  onEdit,
}: CommentRowProps): ReactElement {
  const words = useWords(commentStrings);
  const deletion = useDeleteComment(post.id);
  const { author, parentId } = comment;
  return (
    <View
      role="article"
      aria-current={highlighted}
      style={(!parentId || comment.orphaned) && styles.thread}
    >
      {comment.orphaned && (
        <Text variant="caption" color="muted" style={styles.gone}>
          {words.gone}
        </Text>
      )}
      <Column
        spacing="xs"
        style={[
          styles.comment,
          parentId !== null && styles.reply,
          highlighted && styles.highlighted,
        ]}
      >
        <Row spread spacing="none" style={styles.byline}>
          <AuthorChip player={author} caption={useWrittenWhen(comment)} />
          <MoreMenu
            label={words.menu}
            type="comment"
            subject={comment}
            question={{ title: words.deleteTitle, body: words.deleteBody }}
            onEdit={onEdit}
            onDelete={() => deletion.run(comment.id)}
          />
        </Row>
        <LinkedText text={comment.body} />
        <Row style={styles.foot}>
          {author.id === post.author.id && <Tag text={words.author} ink="gold" />}
          {!post.hidden && (
            <Tappable label={words.replyTo(author.nickname)} onPress={() => onReply()}>
              <Text variant="label" color="blue">
                {words.reply}
              </Text>
            </Tappable>
          )}
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { borderTopWidth: 1, borderColor: colors.line },
  gone: { paddingVertical: gap.md },
  byline: { marginRight: -gap.sm },
  comment: { paddingTop: gap.sm, paddingHorizontal: gap.sm, marginHorizontal: -gap.sm },
  reply: {
    marginLeft: gap.sm,
    paddingLeft: gap.md,
    borderLeftWidth: STROKE,
    borderColor: colors.line,
  },
  highlighted: { backgroundColor: wash('gold'), borderColor: colors.gold },
  foot: { marginTop: -gap.xs },
});
