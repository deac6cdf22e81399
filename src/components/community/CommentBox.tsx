import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { commentEditSchema } from '@core/posts/schemas';
import type { Comment } from '@core/posts/types';
import { useAddComment, useEditComment } from '@/api/comments';
import { commentStrings } from '@/i18n/comments';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { accountStore } from '@/storage/stores';
import { gap } from '@/theme';
import { SendBox } from '../forms/SendBox';
import type { SendBoxHandle } from '../forms/SendBox';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** What the box is doing, when it is not adding a comment of its own. */
export interface CommentTask {
  kind: 'reply' | 'edit';
  comment: Comment;
}

const useDrafts = accountStore<Record<string, string | undefined>>('comment-drafts', {});

interface CommentBoxProps {
  postId: string;
  task: CommentTask | undefined;
  onCancel(): void;
  onSent(comment: Comment): void;
  ref: Ref<SendBoxHandle>;
}

/** The text stays in the box until the server has it. An edit leaves the draft of a new comment alone. */
export function CommentBox({ postId, task, onCancel, onSent, ref }: CommentBoxProps): ReactElement {
  const words = useWords(commentStrings);
  const { cancel, save } = useWords(commonStrings);
  const adding = useAddComment(postId);
  const editing = useEditComment(postId);
  const draft = useDrafts((drafts) => drafts[postId] ?? '');
  const setDraft = (text: string): void => void useDrafts.setState({ [postId]: text || undefined });
  const [rewrite, setRewrite] = useState<{ of: Comment; text: string }>();

  const edited = task?.kind === 'edit' ? task.comment : undefined;
  const send = (body: string): void => {
    if (edited) return editing.run({ id: edited.id, body }, { onDone: onSent });
    const onDone = (comment: Comment): void => {
      const typed = useDrafts.getState()[postId] ?? '';
      if (typed.startsWith(draft)) setDraft(typed.slice(draft.length));
      onSent(comment);
    };
    adding.run({ body, parentId: task?.comment.id }, { onDone });
  };

  return (
    <Column spacing="none">
      {task && (
        <Row style={styles.task}>
          <Text variant="caption" color="gold" numberOfLines={1} grow>
            {edited
              ? words.editing
              : `${words.replyTo(task.comment.author.nickname)}: ${task.comment.body}`}
          </Text>
          <IconButton icon="close" ink="muted" label={cancel} onPress={onCancel} />
        </Row>
      )}
      <SendBox
        ref={ref}
        label={words.box}
        sendLabel={edited ? save : words.send}
        readOnlyHint={words.readOnly}
        schema={commentEditSchema}
        value={edited ? (rewrite?.of === edited ? rewrite.text : edited.body) : draft}
        onChangeText={edited ? (text) => setRewrite({ of: edited, text }) : setDraft}
        onSend={send}
        busy={adding.isPending || editing.isPending}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ task: { marginTop: -gap.md } });
