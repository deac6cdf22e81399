import type { ReactElement } from 'react';
import { changeRefusal } from '@core/market/rules';
import type { Listing } from '@core/market/types';
import { useOpenChat } from '@/api/chat';
import { useEditListing } from '@/api/listings';
import { useMe } from '@/api/session';
import { marketStrings } from '@/i18n/market';
import { useWords } from '@/i18n/strings';
import { Button } from '../Button';
import { confirm } from '../confirm';
import { Row } from '../Layout';
import { Text } from '../Text';

/** The foot of Listing Detail: the seller changes its state, and everyone else writes to the seller. */
export function ListingActions({ listing }: { listing: Listing }): ReactElement {
  const words = useWords(marketStrings);
  const openChat = useOpenChat();
  const edit = useEditListing(listing.id);
  const refusal = changeRefusal(listing, useMe()?.id);
  const { id, sellerId, state } = listing;

  if (refusal === 'forbidden') {
    return (
      <Button
        writes
        icon="messageText"
        label={words.chat}
        busy={openChat.isPending}
        onPress={() => openChat.run({ userId: sellerId, subjectType: 'listing', subjectId: id })}
      />
    );
  }
  if (refusal) {
    return (
      <Text color="muted" center>
        {refusal === 'sold' ? words.soldNote : words.hiddenNote}
      </Text>
    );
  }

  const markSold = async (): Promise<void> => {
    if (await confirm({ title: words.soldTitle, body: words.soldBody, yes: words.markSold }))
      edit.run({ state: 'sold' });
  };
  const isReserved = state === 'reserved';
  return (
    <Row style={{ alignItems: 'stretch' }}>
      <Button
        small
        grow
        writes
        ink="blue"
        label={isReserved ? words.markActive : words.markReserved}
        disabled={edit.isPending}
        onPress={() => edit.run({ state: isReserved ? 'active' : 'reserved' })}
      />
      <Button
        small
        grow
        writes
        label={words.markSold}
        disabled={edit.isPending}
        onPress={() => void markSold()}
      />
    </Row>
  );
}
