import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  districtName,
  districtsAround,
  provinceName,
  searchDistricts,
} from '@core/courts/districts';
import type { District } from '@core/courts/districts';
import type { Point } from '@core/courts/types';
import { useLanguage } from '@/i18n/language';
import { placeStrings } from '@/i18n/places';
import { useWords } from '@/i18n/strings';
import { TOUCH_SIZE, gap } from '@/theme';
import { TextBox } from '../forms/Field';
import { MenuRow } from '../MenuRow';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const SUGGESTED = 6;
const MOST_SHOWN = 40;

interface AreaSheetProps {
  /** Before anything is typed, the districts around this point are offered. */
  near: Point;
  onDistrict(district: District): void;
  onMyLocation(): void;
  onClose(): void;
}

export function AreaSheet({
  near,
  onDistrict,
  onMyLocation,
  onClose,
}: AreaSheetProps): ReactElement {
  const words = useWords(placeStrings);
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const found = typed.trim() ? searchDistricts(typed) : districtsAround(near, SUGGESTED);

  return (
    <Sheet title={words.pickArea} onClose={onClose}>
      {(close) => (
        <>
          <TextBox
            label={words.searchAreas}
            placeholder={words.areaExample}
            value={typed}
            onChangeText={setTyped}
            autoCorrect={false}
            autoCapitalize="none"
          />
          <View style={styles.results}>
            {!typed && (
              <MenuRow
                icon="gps"
                ink="blue"
                label={words.useMyLocation}
                onPress={() => {
                  onMyLocation();
                  close();
                }}
              />
            )}
            {found.slice(0, MOST_SHOWN).map((district) => (
              <Tappable
                key={district.code}
                label={null}
                style={styles.line}
                onPress={() => {
                  onDistrict(district);
                  close();
                }}
              >
                <Text variant="label">{districtName(district, language)}</Text>
                <Text variant="caption" color="muted" style={styles.province}>
                  {provinceName(district, language)}
                </Text>
              </Tappable>
            ))}
            {found.length === 0 && <Text color="muted">{words.noSuchArea}</Text>}
            {found.length > MOST_SHOWN && (
              <Text color="muted">{words.moreAreas(found.length - MOST_SHOWN)}</Text>
            )}
          </View>
          <Text variant="caption" color="muted">
            {words.areaCredit}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The search box stays put while the results shrink.
  results: { minHeight: SUGGESTED * TOUCH_SIZE + 52 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.md,
  },
  province: { flexShrink: 1 },
});
