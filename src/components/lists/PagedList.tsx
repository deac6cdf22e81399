/** A virtualised, endless list over a paged query, with all four of its states. */
import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { itemsOf } from '@/api/paged';
import type { PagedQuery } from '@/api/paged';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { Button } from '../Button';
import { QueryGap, Skeleton } from './QueryGap';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  /** Shown when the list has loaded and holds nothing. */
  empty: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item extends { id: string }>({
  query,
  empty,
  onRefresh,
  ...props
}: PagedListProps<Item>): ReactElement {
  const words = useWords(commonStrings);
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const [pulled, setPulled] = useState(false);
  const pull = (): void => {
    setPulled(true);
    void Promise.resolve(onRefresh ? onRefresh() : query.refetch()).finally(() => setPulled(false));
  };
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });

  let footer: ReactElement | null = null;
  if (query.isFetchingNextPage) footer = <Skeleton rows={1} />;
  else if (query.isFetchNextPageError)
    footer = <Button small ink="blue" label={words.retry} onPress={loadMore} />;

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={query.data ? empty : <QueryGap query={query} />}
      ListFooterComponent={footer}
      onEndReached={query.hasNextPage && !query.isFetchNextPageError ? loadMore : undefined}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={pulled && query.fetchStatus !== 'paused'}
          onRefresh={pull}
          tintColor={colors.gold}
        />
      }
      {...props}
    />
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  // The last row scrolls clear of a floating button.
  content: { paddingHorizontal: gap.lg, paddingBottom: 80 },
  separator: { height: gap.sm },
});
