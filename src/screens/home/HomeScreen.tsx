import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { GameRow } from '@core/games/types';
import { refreshNearby, useFilters, useNearby, useSearch } from '@/api/nearby';
import { useIsOnline } from '@/api/online';
import { searchFromDevice, searchFromDistrict } from '@/api/origin';
import { useMe } from '@/api/session';
import { RatePrompt } from '@/components/card/RatePrompt';
import { GameListRow } from '@/components/games/GameListRow';
import { useNow } from '@/components/games/useNow';
import { AreaSheet } from '@/components/home/AreaSheet';
import { FilterBar } from '@/components/home/FilterBar';
import { ForYou } from '@/components/home/ForYou';
import { GamesMap } from '@/components/home/GamesMap';
import { LocationBanner } from '@/components/home/LocationBanner';
import { NoGames } from '@/components/home/NoGames';
import { useFreshOrigin } from '@/components/home/useFreshOrigin';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/lists/PagedList';
import { BellButton } from '@/components/notifications/BellButton';
import { Screen } from '@/components/shell/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { useWords } from '@/i18n/strings';
import { openAsPlayer } from '@/navigation/gate';
import { gap } from '@/theme';
import { useRestOfApp } from '../shell/laterScreen';

const renderGame = ({ item }: { item: GameRow }): ReactElement => <GameListRow game={item} />;

export default function HomeScreen(): ReactElement {
  const words = useWords(homeStrings);
  const { tabGames } = useWords(commonStrings);
  const hasCard = Boolean(useMe()?.card);
  const online = useIsOnline();
  const now = useNow(0);
  const origin = useFreshOrigin();
  const filters = useFilters(now);
  const search = useSearch(origin, filters, now);
  const { query, overview, saved } = useNearby(search);
  useRestOfApp(!query.isPending);
  const [pickingArea, setPickingArea] = useState(false);
  useFocusEffect(useCallback(() => void refreshNearby(), []));
  const list = useRef<FlashListRef<GameRow>>(null);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [origin.name, filters.radiusKm, filters.day, filters.level, filters.includeFull],
  );

  const aboveList = (
    <Column style={styles.aboveList}>
      <LocationBanner origin={origin} />
      <RatePrompt />
      {overview && <ForYou overview={overview} />}
      {overview && overview.total > 0 && (
        <Row spacing="none" style={styles.heading}>
          <Row spread wrap grow spacing="none">
            <Text variant="heading" role="heading">
              {saved ? words.savedList : words.count(overview.total, overview.moreCourts)}
            </Text>
            <Text variant="caption" color="muted">
              {words.nearestFirst}
            </Text>
          </Row>
          <IconButton
            icon="bellRing"
            ink="blue"
            label={words.alerts}
            onPress={() => openAsPlayer('/alert-settings')}
          />
        </Row>
      )}
    </Column>
  );

  return (
    <Screen
      tab
      title={tabGames}
      beside={
        <Tappable
          label={words.area(origin.name)}
          disabled={!online}
          onPress={() => setPickingArea(true)}
          style={styles.area}
        >
          <Icon name={origin.source === 'device' ? 'gps' : 'mapPin'} size={20} />
          <Text variant="label" numberOfLines={1} style={styles.areaName}>
            {origin.name}
          </Text>
          <Icon name="chevronDown" color="muted" size={16} />
        </Tappable>
      }
      actions={
        <>
          {hasCard && (
            <IconButton
              icon="calendar"
              label={words.myGames}
              onPress={() => openAsPlayer('/my-games')}
            />
          )}
          <BellButton />
        </>
      }
      pinned={<FilterBar filters={filters} now={now} />}
    >
      <GamesMap
        centre={origin.point}
        radiusKm={filters.radiusKm}
        search={search}
        courts={overview?.pins}
      />
      <PagedList
        ref={list}
        query={query}
        renderItem={renderGame}
        // The header grows as it loads, and that must push the rows down, not itself out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={aboveList}
        empty={
          <NoGames
            centre={origin.point}
            filters={filters}
            suggestions={overview?.suggestions}
            now={now}
            onPickArea={() => setPickingArea(true)}
          />
        }
      />
      {pickingArea && (
        <AreaSheet
          near={origin.point}
          onDistrict={searchFromDistrict}
          onMyLocation={() => void searchFromDevice()}
          onClose={() => setPickingArea(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: gap.xs,
  },
  areaName: { flexShrink: 1 },
  heading: { marginVertical: -gap.sm, marginRight: -gap.md },
  aboveList: { paddingVertical: gap.sm },
});
