import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMyListings } from '@/api/listings';
import { AddButton } from '@/components/IconButton';
import { StateNote } from '@/components/lists/StateNote';
import { ListingGrid } from '@/components/market/ListingGrid';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { marketStrings } from '@/i18n/market';
import { useWords } from '@/i18n/strings';

export default function MyListingsScreen(): ReactElement {
  const words = useWords(marketStrings);
  return (
    <PlayersOnly title={words.mine} pitch={words.minePitch}>
      <MyListings />
    </PlayersOnly>
  );
}

function MyListings(): ReactElement {
  const words = useWords(marketStrings);
  const sell = { label: words.sell, onPress: () => router.push('/listing/new') };
  return (
    <Screen title={words.mine}>
      <ListingGrid
        query={useMyListings()}
        empty={
          <StateNote
            icon="store"
            title={words.mineEmptyTitle}
            body={words.minePitch}
            actions={[sell]}
          />
        }
      />
      <AddButton {...sell} />
    </Screen>
  );
}
