import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { listingPage, useCreateListing } from '@/api/listings';
import { showToast } from '@/api/toasts';
import { ListingForm } from '@/components/market/ListingForm';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { listingFormStrings, marketStrings } from '@/i18n/market';
import { useWords } from '@/i18n/strings';

export default function NewListingScreen(): ReactElement {
  const words = useWords(listingFormStrings);
  const create = useCreateListing();
  return (
    <PlayersOnly title={words.newTitle} pitch={useWords(marketStrings).minePitch}>
      <ListingForm
        title={words.newTitle}
        submitLabel={words.publish}
        write={create}
        onSaved={({ id }) => {
          showToast(words.published);
          router.replace(listingPage(id));
        }}
      />
    </PlayersOnly>
  );
}
