/** An empty search says what would find something, and offers it in one tap. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_DISTRICT, districtName, isInKorea } from '@core/courts/districts';
import type { Point } from '@core/courts/types';
import { dayFilterAt } from '@core/games/days';
import type { Suggestions } from '@core/games/types';
import { setFilters } from '@/api/nearby';
import type { Filters } from '@/api/nearby';
import { searchFromCourt, searchFromDistrict } from '@/api/origin';
import { useFormats } from '@/i18n/formats';
import { homeStrings } from '@/i18n/home';
import { useLanguage } from '@/i18n/language';
import { placeStrings } from '@/i18n/places';
import { useWords } from '@/i18n/strings';
import { openAsPlayer } from '@/navigation/gate';
import { gap } from '@/theme';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface NoGamesProps {
  centre: Point;
  filters: Filters;
  suggestions: Suggestions | null | undefined;
  now: number;
  onPickArea(): void;
}

export function NoGames({
  centre,
  filters,
  suggestions,
  now,
  onPickArea,
}: NoGamesProps): ReactElement {
  const words = useWords(homeStrings);
  const { pickArea } = useWords(placeStrings);
  const language = useLanguage();
  const formats = useFormats();
  const { wider, later, anyLevel, full, nearest } = suggestions ?? {};

  const offers: { label: string; onPress(): void }[] = [];
  const offer = (label: string, change: Partial<Filters>): void =>
    void offers.push({ label, onPress: () => setFilters(change) });
  if (wider) offer(words.wider(wider.count, wider.radiusKm), { radiusKm: wider.radiusKm });
  if (later) {
    const day = dayFilterAt(Date.parse(later.startAt), now);
    offer(
      day === 'tomorrow'
        ? words.nextDay(later.count)
        : words.laterDay(later.count, formats.day(later.startAt)),
      { day },
    );
  }
  if (anyLevel) offer(words.otherLevels(anyLevel), { level: null });
  if (full) offer(words.fullOnes(full), { includeFull: true });
  if (nearest && offers.length === 0) {
    // From abroad the nearest court is just the edge of the country, so the usual first area leads.
    if (!isInKorea(centre))
      offers.push({
        label: words.browse(districtName(DEFAULT_DISTRICT, language)),
        onPress: () => searchFromDistrict(DEFAULT_DISTRICT),
      });
    offers.push({
      label: words.nearest(nearest.court.name),
      onPress() {
        setFilters({ day: 'any', level: null });
        if (nearest.distanceM > filters.radiusKm * 1000) searchFromCourt(nearest.court);
      },
    });
  }
  const filtered = filters.day !== 'any' || filters.level !== null;

  return (
    <Column style={styles.note}>
      <Text variant="heading" role="heading" center style={styles.title}>
        {filtered ? words.noneFiltered : words.none(filters.radiusKm)}
      </Text>
      {offers.map((one) => (
        <Button key={one.label} small {...one} />
      ))}
      <Row>
        <Button small grow ink="blue" label={pickArea} onPress={onPickArea} />
        <Button
          small
          grow
          ink={offers.length > 0 ? 'blue' : 'gold'}
          label={words.host}
          onPress={() => openAsPlayer('/game/new')}
        />
      </Row>
      <Button
        small
        ink="muted"
        icon="bellRing"
        label={words.alertMe}
        onPress={() => openAsPlayer('/alert-settings')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: gap.sm },
  title: { marginBottom: gap.xs },
});
