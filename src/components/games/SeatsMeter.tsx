import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameRow } from '@core/games/types';
import { gameRowStrings } from '@/i18n/gameRow';
import { useWords } from '@/i18n/strings';
import { colors } from '@/theme';

/** Beyond this many seats the blocks narrow, so that twenty still fit beside a row's tags. */
const MOST_WIDE_SEATS = 12;

/** One block a seat: filled where somebody sits. */
export function SeatsMeter({
  game: { joinedCount, capacity },
}: {
  game: Pick<GameRow, 'joinedCount' | 'capacity'>;
}): ReactElement {
  const words = useWords(gameRowStrings);
  const size = capacity > MOST_WIDE_SEATS ? styles.narrow : styles.wide;
  return (
    <View role="img" aria-label={words.seatsTaken(joinedCount, capacity)} style={styles.meter}>
      {Array.from({ length: capacity }, (_seat, index) => (
        <View key={index} style={[styles.seat, size, index < joinedCount && styles.taken]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 2 },
  seat: { height: 12, borderWidth: 1, borderColor: colors.edge },
  wide: { width: 6 },
  narrow: { width: 3 },
  taken: { backgroundColor: colors.gold, borderColor: colors.gold },
});
