import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import type { Post } from '@core/posts/types';
import { useEditPost, usePost } from '@/api/posts';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { PostFields, usePostForm } from '@/components/community/PostFields';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { QueryGap } from '@/components/lists/QueryGap';
import { StateNote } from '@/components/lists/StateNote';
import { draftPhotosOf } from '@/components/photos/draftPhotos';
import { Screen } from '@/components/shell/Screen';
import { commonStrings } from '@/i18n/common';
import { postFormStrings } from '@/i18n/postForm';
import { useWords } from '@/i18n/strings';
import { goBack } from '@/navigation/gate';

export default function EditPostScreen(): ReactElement {
  const words = useWords(postFormStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  const myId = useMe()?.id;
  // A list's copy may hold only the start of the body, and saving that would lose the rest.
  const post = query.data?.shortened ? undefined : query.data;
  if (post && post.author.id === myId) return <EditPostForm post={post} />;
  return (
    <Screen scroll title={words.editPost}>
      {post ? <StateNote icon="lock" title={words.notYours} /> : <QueryGap query={query} />}
    </Screen>
  );
}

function EditPostForm({ post }: { post: Post }): ReactElement {
  const words = useWords(postFormStrings);
  const { save } = useWords(commonStrings);
  const { id, tab, attribute, title, body, images, game } = post;
  const [initial] = useState({
    tab,
    attribute,
    title,
    body,
    images: draftPhotosOf(images),
    gameId: game?.id ?? null,
  });
  const [saved, setSaved] = useState(false);
  const form = usePostForm(initial, useEditPost(id), () => setSaved(true));
  useDiscardGuard(form.dirty && !saved);
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);
  return (
    <Screen
      scroll
      title={words.editPost}
      footer={<Button writes label={save} busy={form.busy} onPress={form.submit} />}
    >
      <PostFields form={form} />
    </Screen>
  );
}
