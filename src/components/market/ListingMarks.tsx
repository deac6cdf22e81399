/** A listing's price and state, as the grid and the detail both show them. */
import type { ReactElement } from 'react';
import { listingStateNames } from '@core/market/names';
import { priceInWords } from '@core/market/price';
import type { Listing, ListingState } from '@core/market/types';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import type { Ink, TypeVariant } from '@/theme';
import { Tag } from '../Tag';
import { Text } from '../Text';

const STATE_INKS: Record<ListingState, Ink> = {
  active: 'green',
  reserved: 'orange',
  sold: 'text',
  hidden: 'coral',
};

export function StateTag({ state }: { state: ListingState }): ReactElement {
  return <Tag text={useWords(listingStateNames)[state]} ink={STATE_INKS[state]} />;
}

export function Price({
  listing: { priceKrw, state },
  variant,
}: {
  listing: Listing;
  variant: TypeVariant;
}): ReactElement {
  const ink = priceKrw === 0 ? 'green' : 'gold';
  return (
    <Text variant={variant} color={state === 'sold' ? 'muted' : ink}>
      {priceInWords(priceKrw, useLanguage())}
    </Text>
  );
}
