import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { changeRefusal, deleteRefusal } from '@core/market/rules';
import type { Listing } from '@core/market/types';
import { codeOf } from '@/api/failure';
import { listingPage, useDeleteListing, useListing } from '@/api/listings';
import { useMe } from '@/api/session';
import { useSharePage } from '@/api/site';
import { showToast } from '@/api/toasts';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { QueryGap } from '@/components/lists/QueryGap';
import { ListingActions } from '@/components/market/ListingActions';
import { ListingFacts } from '@/components/market/ListingFacts';
import { useSafetyMenu } from '@/components/moderation/useSafetyMenu';
import { MenuSheet } from '@/components/Sheet';
import { Screen } from '@/components/shell/Screen';
import { commonStrings } from '@/i18n/common';
import { marketStrings } from '@/i18n/market';
import { useWords, wordsOf } from '@/i18n/strings';
import { goBack } from '@/navigation/gate';

export default function ListingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const remove = useDeleteListing(id);
  const words = useWords(marketStrings);
  const askToDelete = async (): Promise<void> => {
    const question = {
      title: words.deleteTitle,
      body: words.deleteBody,
      yes: wordsOf(commonStrings).delete,
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    remove.run(undefined, {
      onDone() {
        showToast(words.deleted);
        goBack();
      },
    });
  };

  if (query.data && codeOf(query.error) !== 'not_found')
    return <ListingDetail listing={query.data} onDelete={() => void askToDelete()} />;
  return (
    <Screen scroll>
      <QueryGap query={query} />
    </Screen>
  );
}

function ListingDetail({
  listing,
  onDelete,
}: {
  listing: Listing;
  onDelete(): void;
}): ReactElement {
  const [words, common] = [useWords(marketStrings), useWords(commonStrings)];
  const { id, title, seller, state } = listing;
  const myId = useMe()?.id;
  const sharePage = useSharePage();
  const [menuOpen, setMenuOpen] = useState(false);
  const safety = useSafetyMenu({
    targetType: 'listing',
    targetId: id,
    owner: seller,
    onBlocked: goBack,
  });

  const actions = (
    <>
      {state !== 'hidden' && (
        <IconButton
          icon="upload"
          label={common.share}
          onPress={() => sharePage(title, listingPage(id))}
        />
      )}
      {seller.id === myId ? (
        <>
          <IconButton
            icon="pencil"
            label={common.edit}
            disabled={changeRefusal(listing, myId) !== null}
            onPress={() => router.push(`${listingPage(id)}/edit`)}
          />
          <IconButton
            icon="trash"
            label={common.delete}
            disabled={deleteRefusal(listing, myId) !== null}
            onPress={onDelete}
          />
        </>
      ) : (
        <IconButton icon="moreHorizontal" label={common.more} onPress={() => setMenuOpen(true)} />
      )}
    </>
  );
  return (
    <Screen scroll actions={actions} footer={<ListingActions listing={listing} />}>
      <ListingFacts listing={listing} />
      {menuOpen && (
        <MenuSheet title={words.listing} items={safety.items} onClose={() => setMenuOpen(false)} />
      )}
      {safety.sheet}
    </Screen>
  );
}
