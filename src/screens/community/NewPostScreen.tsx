import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import uuid from 'react-native-uuid';
import { ATTRIBUTES } from '@core/card/types';
import { isId } from '@core/fields';
import { POST_TABS } from '@core/posts/types';
import { postPage, useCreatePost } from '@/api/posts';
import { showToast } from '@/api/toasts';
import { Button } from '@/components/Button';
import { PostFields, usePostForm } from '@/components/community/PostFields';
import type { PostValues } from '@/components/community/PostFields';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { buzz } from '@/device/touchFeedback';
import { commonStrings } from '@/i18n/common';
import { postFormStrings } from '@/i18n/postForm';
import { useWords } from '@/i18n/strings';
import { accountStore, useIsRestored } from '@/storage/stores';

/** `key` names this exact content, so sending it again makes one post even after the app was closed. */
const useDraft = accountStore<{ values: PostValues | null; key: string }>('post-draft', {
  values: null,
  key: '',
});

const hasContent = ({ title, body, images }: PostValues): boolean =>
  Boolean(title || body || images.length);

export default function NewPostScreen(): ReactElement {
  const words = useWords(postFormStrings);
  const restored = useIsRestored(useDraft);
  return (
    <PlayersOnly title={words.newPost} pitch={words.pitch}>
      {restored ? <NewPostForm /> : <Screen title={words.newPost} />}
    </PlayersOnly>
  );
}

function NewPostForm(): ReactElement {
  const words = useWords(postFormStrings);
  const common = useWords(commonStrings);
  const params = useLocalSearchParams<{ tab?: string; attribute?: string; gameId?: string }>();
  const blank: PostValues = {
    tab: POST_TABS.find((name) => name === params.tab),
    attribute: ATTRIBUTES.find((name) => name === params.attribute) ?? null,
    title: '',
    body: '',
    images: [],
    gameId: isId(params.gameId) ? params.gameId : null,
  };
  const [initial] = useState(() => {
    const draft = useDraft.getState().values;
    if (!draft) return blank;
    return blank.gameId ? { ...draft, tab: blank.tab ?? draft.tab, gameId: blank.gameId } : draft;
  });

  const creation = useCreatePost(() => useDraft.getState().key);
  const form = usePostForm(initial, creation, (post) => {
    useDraft.setState({ values: null });
    buzz('success');
    showToast(words.published);
    router.replace(postPage(post.id));
  });

  const { values } = form;
  useEffect(() => {
    if (JSON.stringify(values) === JSON.stringify(useDraft.getState().values)) return;
    useDraft.setState({ values: hasContent(values) ? values : null, key: uuid.v4() });
  }, [values]);

  const discard = async (): Promise<void> => {
    const question = {
      title: common.discardTitle,
      yes: common.discard,
      no: common.keepEditing,
      destructive: true,
    };
    if (await confirm(question)) form.setAll(blank);
  };

  return (
    <Screen
      scroll
      title={words.newPost}
      actions={
        hasContent(values) && (
          <IconButton
            icon="trash"
            ink="muted"
            label={words.clearDraft}
            onPress={() => void discard()}
          />
        )
      }
      footer={<Button writes label={words.publish} busy={form.busy} onPress={form.submit} />}
    >
      <PostFields form={form} />
      <Text variant="caption" color="muted">
        {words.draftKept}
      </Text>
    </Screen>
  );
}
