import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { attributeNames } from '@core/card/names';
import { ATTRIBUTES } from '@core/card/types';
import type { Attribute } from '@core/card/types';
import { POST_LIMITS } from '@core/posts/rules';
import { postSchema } from '@core/posts/schemas';
import type { PostInput } from '@core/posts/schemas';
import { POST_TABS } from '@core/posts/types';
import type { Post, PostTab } from '@core/posts/types';
import type { Write } from '@/api/useWrite';
import { postFormStrings } from '@/i18n/postForm';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { ChipChoice } from '../Chip';
import { Field, FieldFrame } from '../forms/Field';
import { useForm } from '../forms/useForm';
import type { Form } from '../forms/useForm';
import { urlsOf } from '../photos/draftPhotos';
import type { DraftPhoto } from '../photos/draftPhotos';
import { PhotoField } from '../photos/PhotoField';
import { GameField } from './GameField';

export interface PostValues {
  tab: PostTab | undefined;
  attribute: Attribute | null;
  title: string;
  body: string;
  images: DraftPhoto[];
  gameId: string | null;
}

export function usePostForm(
  initialValues: PostValues,
  write: Write<PostInput, Post>,
  onDone: (post: Post) => void,
): Form<PostValues> {
  return useForm({
    initialValues,
    schema: postSchema,
    toInput: (values) => ({ ...values, images: urlsOf(values.images) }),
    write,
    onDone,
  });
}

export function PostFields({ form }: { form: Form<PostValues> }): ReactElement {
  const words = useWords(postFormStrings);
  const tabNames = useWords(postStrings);
  const skillNames = useWords(attributeNames);
  const { tab, attribute, images, gameId } = form.values;
  return (
    <>
      <FieldFrame label={words.tab} error={form.errorOf('tab')}>
        <ChipChoice
          label={words.tab}
          options={POST_TABS.map((value) => ({ value, label: tabNames[value] }))}
          value={tab}
          onChange={(picked) => form.set('tab', picked)}
        />
      </FieldFrame>
      {tab === 'tip' && (
        <FieldFrame label={words.skill}>
          <ChipChoice
            label={words.skill}
            options={ATTRIBUTES.map((value) => ({
              value,
              label: skillNames[value],
              ink: 'blue' as const,
            }))}
            value={attribute}
            onChange={(picked) => form.set('attribute', picked === attribute ? null : picked)}
          />
        </FieldFrame>
      )}
      <Field label={words.title} limit={POST_LIMITS.title} {...form.text('title')} />
      <Field
        multiline
        label={words.body}
        placeholder={words[`${tab ?? 'free'}Prompt`]}
        limit={POST_LIMITS.body}
        style={styles.body}
        {...form.text('body')}
      />
      <PhotoField
        label={words.photos}
        max={POST_LIMITS.images}
        value={images}
        onChange={(photos) => form.set('images', photos)}
        error={form.errorOf('images')}
      />
      <GameField
        value={gameId}
        onChange={(id) => form.set('gameId', id)}
        forReview={tab === 'review'}
        error={form.errorOf('gameId')}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 160, maxHeight: 280 } });
