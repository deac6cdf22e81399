import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { changeRefusal } from '@core/market/rules';
import { listingPage, useEditListing, useListing } from '@/api/listings';
import { useMe } from '@/api/session';
import { showToast } from '@/api/toasts';
import { QueryGap } from '@/components/lists/QueryGap';
import { StateNote } from '@/components/lists/StateNote';
import { ListingForm } from '@/components/market/ListingForm';
import { Screen } from '@/components/shell/Screen';
import { commonStrings } from '@/i18n/common';
import { listingFormStrings } from '@/i18n/market';
import { useWords } from '@/i18n/strings';

export default function EditListingScreen(): ReactElement {
  const [words, common] = [useWords(listingFormStrings), useWords(commonStrings)];
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const edit = useEditListing(id);
  const myId = useMe()?.id;
  const listing = query.data;
  const showListing = (): void => router.dismissTo(listingPage(id));

  if (listing && !changeRefusal(listing, myId)) {
    return (
      <ListingForm
        title={words.editTitle}
        submitLabel={common.save}
        listing={listing}
        write={edit}
        onSaved={() => {
          showToast(words.saved);
          showListing();
        }}
      />
    );
  }
  return (
    <Screen scroll title={words.editTitle}>
      {listing ? (
        <StateNote
          icon="lock"
          title={words.locked}
          body={words.lockedBody}
          actions={[{ label: words.view, onPress: showListing }]}
        />
      ) : (
        <QueryGap query={query} />
      )}
    </Screen>
  );
}
