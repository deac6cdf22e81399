import type { ReactElement } from 'react';
import { categoryNames, conditionNames } from '@core/market/names';
import { MAX_PRICE_KRW, parsePrice, priceInWords } from '@core/market/price';
import { LISTING_LIMITS, listingSchema } from '@core/market/schemas';
import type { ListingInput } from '@core/market/schemas';
import { CATEGORIES, CONDITIONS } from '@core/market/types';
import type { Category, Condition, Listing } from '@core/market/types';
import type { Write } from '@/api/useWrite';
import { useLanguage } from '@/i18n/language';
import { listingFormStrings, marketStrings } from '@/i18n/market';
import { useWords } from '@/i18n/strings';
import { Button } from '../Button';
import { ChipChoice } from '../Chip';
import { Field, FieldFrame, FieldMessage } from '../forms/Field';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useForm } from '../forms/useForm';
import { draftPhotosOf, urlsOf } from '../photos/draftPhotos';
import type { DraftPhoto } from '../photos/draftPhotos';
import { PhotoField } from '../photos/PhotoField';
import { Screen } from '../shell/Screen';
import { Text } from '../Text';

interface Values extends Record<
  'title' | 'priceKrw' | 'size' | 'areaText' | 'description',
  string
> {
  photos: DraftPhoto[];
  category: Category | null;
  condition: Condition | null;
}

function valuesOf(listing: Listing | undefined): Values {
  return {
    photos: draftPhotosOf(listing?.photos ?? []),
    title: listing?.title ?? '',
    category: listing?.category ?? null,
    priceKrw: String(listing?.priceKrw ?? ''),
    condition: listing?.condition ?? null,
    size: listing?.size ?? '',
    areaText: listing?.areaText ?? '',
    description: listing?.description ?? '',
  };
}

function toInput(values: Values): unknown {
  return { ...values, photos: urlsOf(values.photos), priceKrw: parsePrice(values.priceKrw) };
}

interface ListingFormProps {
  title: string;
  submitLabel: string;
  /** The listing to edit. */
  listing?: Listing;
  write: Write<ListingInput, Listing>;
  onSaved(listing: Listing): void;
}

export function ListingForm({
  title,
  submitLabel,
  listing,
  write,
  onSaved,
}: ListingFormProps): ReactElement {
  const [words, market] = [useWords(listingFormStrings), useWords(marketStrings)];
  const [categories, conditions] = [useWords(categoryNames), useWords(conditionNames)];
  const language = useLanguage();
  const form = useForm({
    initialValues: valuesOf(listing),
    schema: listingSchema,
    toInput,
    write,
    onDone(saved) {
      letGo();
      onSaved(saved);
    },
  });
  const letGo = useDiscardGuard(form.dirty);
  const { values } = form;
  const price = parsePrice(values.priceKrw) ?? NaN;

  // The field at fault may be scrolled out of sight.
  const faulty = Object.entries({
    photos: words.photos,
    title: words.title,
    category: market.category,
    priceKrw: words.price,
    condition: market.condition,
    size: market.size,
    areaText: market.area,
    description: words.description,
  }).flatMap(([name, label]) => (form.errorOf(name as keyof Values) ? [label] : []));
  const footer = (
    <>
      <FieldMessage error={faulty.length > 0 ? words.check(faulty.join(', ')) : undefined} />
      <Button writes label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen scroll title={title} footer={footer}>
      <PhotoField
        withCover
        label={words.photos}
        max={LISTING_LIMITS.photos}
        value={values.photos}
        onChange={(photos) => form.set('photos', photos)}
        error={form.errorOf('photos')}
      />
      <Field
        label={words.title}
        placeholder={words.titleExample}
        limit={LISTING_LIMITS.title}
        {...form.text('title')}
      />
      <FieldFrame label={market.category} error={form.errorOf('category')}>
        <ChipChoice
          label={market.category}
          options={CATEGORIES.map((value) => ({ value, label: categories[value] }))}
          value={values.category}
          onChange={(category) => form.set('category', category)}
        />
      </FieldFrame>
      <Field
        label={words.price}
        inputMode="numeric"
        returnKeyType="done"
        hint={
          price <= MAX_PRICE_KRW ? words.shownAs(priceInWords(price, language)) : words.priceHint
        }
        {...form.text('priceKrw')}
      />
      <FieldFrame label={market.condition} error={form.errorOf('condition')}>
        <ChipChoice
          label={market.condition}
          options={CONDITIONS.map((value) => ({ value, label: conditions[value] }))}
          value={values.condition}
          onChange={(condition) => form.set('condition', condition)}
        />
      </FieldFrame>
      <Field label={words.size} placeholder={words.sizeExample} {...form.text('size')} />
      <Field label={market.area} placeholder={words.areaExample} {...form.text('areaText')} />
      <Field
        multiline
        label={words.description}
        placeholder={words.descriptionExample}
        limit={LISTING_LIMITS.description}
        {...form.text('description')}
      />
      <Text variant="caption" color="muted">
        {market.noPayment}
      </Text>
    </Screen>
  );
}
