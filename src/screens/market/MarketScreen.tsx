import { router, useFocusEffect } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { categoryNames } from '@core/market/names';
import { CATEGORIES } from '@core/market/types';
import type { Category } from '@core/market/types';
import { reloadAgedListings, useListings } from '@/api/listings';
import { useMe } from '@/api/session';
import { ChipChoice } from '@/components/Chip';
import { SearchBox } from '@/components/forms/SearchBox';
import { AddButton } from '@/components/IconButton';
import { StateNote } from '@/components/lists/StateNote';
import { ListingGrid } from '@/components/market/ListingGrid';
import { Screen } from '@/components/shell/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { commonStrings } from '@/i18n/common';
import { marketStrings } from '@/i18n/market';
import { useWords } from '@/i18n/strings';
import { openAsPlayer } from '@/navigation/gate';
import { gap } from '@/theme';

export default function MarketScreen(): ReactElement {
  const [words, categories] = [useWords(marketStrings), useWords(categoryNames)];
  const [category, setCategory] = useState<Category>();
  const [search, setSearch] = useState('');
  const query = useListings(category, search);
  useFocusEffect(reloadAgedListings);
  const sell = { label: words.sell, onPress: () => openAsPlayer('/listing/new') };

  const filters = (
    <View>
      <View style={styles.search}>
        <SearchBox label={words.search} onSearch={setSearch} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <ChipChoice
          label={words.category}
          options={[
            { value: undefined, label: words.all },
            ...CATEGORIES.map((value) => ({ value, label: categories[value] })),
          ]}
          value={category}
          onChange={setCategory}
        />
      </ScrollView>
    </View>
  );
  const empty =
    category || search ? (
      <StateNote
        icon="search"
        title={words.noMatchTitle}
        body={words.noMatchBody}
        actions={category && [{ label: words.showAll, onPress: () => setCategory(undefined) }]}
      />
    ) : (
      <StateNote icon="store" title={words.emptyTitle} body={words.minePitch} actions={[sell]} />
    );

  return (
    <Screen
      tab
      title={useWords(commonStrings).tabMarket}
      actions={
        useMe()?.card && (
          <Tappable label={null} onPress={() => router.push('/my-listings')} style={styles.mine}>
            <Text variant="label" color="blue" maxFontSizeMultiplier={1.3}>
              {words.mine}
            </Text>
          </Tappable>
        )
      }
      pinned={filters}
    >
      {/* The key starts each new list at its top. */}
      <ListingGrid key={`${category} ${search}`} query={query} empty={empty} />
      <AddButton {...sell} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mine: { paddingHorizontal: gap.md },
  search: { paddingHorizontal: gap.lg },
  chips: { paddingHorizontal: gap.lg, paddingVertical: gap.sm },
});
