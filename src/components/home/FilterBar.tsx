import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { levelNames } from '@core/card/names';
import { LEVELS } from '@core/card/types';
import { midnightOf } from '@core/games/days';
import type { DayFilter } from '@core/games/days';
import { RADII_KM } from '@core/games/types';
import { setFilters } from '@/api/nearby';
import type { Filters } from '@/api/nearby';
import { useIsOnline } from '@/api/online';
import { useMe } from '@/api/session';
import { useFormats } from '@/i18n/formats';
import { homeStrings } from '@/i18n/home';
import { useWords } from '@/i18n/strings';
import { requireCard } from '@/navigation/gate';
import { gap, levelInks } from '@/theme';
import { Button } from '../Button';
import { Chip, ChipChoice } from '../Chip';
import { FieldFrame } from '../forms/Field';
import { Toggle } from '../forms/Toggle';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';

const NAMED_DAYS = ['any', 'today', 'tomorrow', 'weekend'] as const;
const DAYS_OFFERED = 14;

export const RADIUS_OPTIONS = RADII_KM.map((value) => ({ value, label: `${value} km` }));

export function FilterBar({ filters, now }: { filters: Filters; now: number }): ReactElement {
  const words = useWords(homeStrings);
  const levels = useWords(levelNames);
  const formats = useFormats();
  const hasCard = Boolean(useMe()?.card);
  const disabled = !useIsOnline();
  const [open, setOpen] = useState<'radius' | 'date' | 'filter'>();
  const { radiusKm, day, level, includeFull } = filters;

  const dayName = (one: DayFilter): string =>
    typeof one === 'number' ? formats.day(one) : words[one];
  const dates = Array.from({ length: DAYS_OFFERED - 2 }, (_day, index) =>
    midnightOf(now, index + 2),
  );
  const levelOptions: { value: Filters['level']; label: string }[] = [
    { value: null, label: words.anyLevel },
    ...(hasCard ? [{ value: 'mine' as const, label: words.myLevel }] : []),
    ...LEVELS.map((value) => ({ value, label: levels[value], ink: levelInks[value] })),
  ];
  const inSheet = Number(level !== null && level !== 'mine') + Number(includeFull);

  const sheetBody = (close: () => void): ReactElement => {
    const pick = (change: Partial<Filters>): void => {
      setFilters(change);
      close();
    };
    if (open === 'radius')
      return (
        <ChipChoice
          label={words.radius}
          options={RADIUS_OPTIONS}
          value={radiusKm}
          onChange={(value) => pick({ radiusKm: value })}
        />
      );
    if (open === 'date') {
      const options = [...NAMED_DAYS, ...dates].map((value) => ({ value, label: dayName(value) }));
      return (
        <ChipChoice
          label={words.date}
          options={options}
          value={day}
          onChange={(value) => pick({ day: value })}
        />
      );
    }
    return (
      <>
        <FieldFrame label={words.level}>
          <ChipChoice
            label={words.level}
            options={levelOptions}
            value={level}
            onChange={(value) => setFilters({ level: value })}
          />
        </FieldFrame>
        <Toggle
          label={words.showFull}
          hint={words.showFullHint}
          value={includeFull}
          onChange={(value) => setFilters({ includeFull: value })}
        />
        <Button label={words.done} onPress={close} />
      </>
    );
  };

  return (
    <>
      <Row spacing="xs" style={styles.bar}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <Chip
            role="button"
            selected
            label={`${radiusKm} km`}
            disabled={disabled}
            onPress={() => setOpen('radius')}
          />
          <Chip
            role="button"
            selected={day !== 'any'}
            label={dayName(day)}
            disabled={disabled}
            onPress={() => setOpen('date')}
          />
          <Chip
            selected={level === 'mine'}
            label={words.myLevel}
            disabled={disabled}
            onPress={() =>
              requireCard('/') && setFilters({ level: level === 'mine' ? null : 'mine' })
            }
          />
        </ScrollView>
        <IconButton
          icon="filter"
          ink={inSheet > 0 ? 'gold' : 'text'}
          count={inSheet}
          label={words.filter}
          disabled={disabled}
          onPress={() => setOpen('filter')}
        />
      </Row>
      {open && (
        <Sheet title={words[open]} onClose={() => setOpen(undefined)}>
          {sheetBody}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: gap.xs, paddingBottom: gap.sm },
  chips: { gap: gap.sm, paddingLeft: gap.lg },
});
