import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { conditionNames } from '@core/market/names';
import type { Listing } from '@core/market/types';
import { listingPage } from '@/api/listings';
import type { PagedQuery } from '@/api/paged';
import { commonStrings } from '@/i18n/common';
import { useFormats } from '@/i18n/formats';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { Column, Row, panelStyle } from '../Layout';
import { PagedList } from '../lists/PagedList';
import { Photo } from '../photos/Photo';
import { Tag } from '../Tag';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Price, StateTag } from './ListingMarks';

interface ListingGridProps {
  query: PagedQuery<Listing>;
  empty: ReactElement;
}

export function ListingGrid({ query, empty }: ListingGridProps): ReactElement {
  return (
    <PagedList
      query={query}
      empty={empty}
      numColumns={2}
      renderItem={({ item }) => <ListingTile listing={item} />}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.grid}
      // Holding a row in place would push a new listing out of sight above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
    />
  );
}

function ListingTile({ listing }: { listing: Listing }): ReactElement {
  const { id, title, photos, state, condition, size, areaText, createdAt, seller } = listing;
  const sample = useWords(commonStrings).sample;
  const facts = [useWords(conditionNames)[condition], size].filter(Boolean).join(' · ');
  const age = useFormats().ago(createdAt);
  return (
    <Tappable
      label={null}
      onPress={() => router.push(listingPage(id))}
      style={[panelStyle, styles.tile]}
    >
      <View>
        <Photo thumbnail url={photos[0] ?? ''} style={styles.photo} />
        <Row wrap spread spacing="xs" style={[styles.tags, state === 'sold' && styles.dimmed]}>
          {state !== 'active' && <StateTag state={state} />}
          {seller.isSample && <Tag text={sample} />}
        </Row>
      </View>
      <Column spacing="xs" style={styles.words}>
        <Price listing={listing} variant="heading" />
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Column spacing="none">
          <Text variant="caption" color="muted" numberOfLines={1}>
            {facts}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {areaText} · {age}
          </Text>
        </Column>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // With the tiles' own margin, the grid lines up with the header. The last row scrolls clear of "+".
  grid: { paddingHorizontal: gap.md, paddingBottom: 80 },
  tile: { flexGrow: 1, justifyContent: 'flex-start', margin: gap.xs, padding: 0 },
  photo: { aspectRatio: 1 },
  tags: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    alignContent: 'flex-start',
    padding: gap.xs,
  },
  dimmed: { backgroundColor: colors.scrim },
  words: { flexGrow: 1, padding: gap.sm },
  title: { flexGrow: 1 },
});
