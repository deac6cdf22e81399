import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { frameOf } from '@core/card/honours';
import type { CardBack } from '@core/card/types';
import { cardStrings } from '@/i18n/card';
import { useFormats } from '@/i18n/formats';
import { useWords } from '@/i18n/strings';
import { STROKE, colors } from '@/theme';
import { frameColors } from '@/theme/spriteColors';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const HEIGHTS = { least: 24, most: 64 };

/** One step for each change, under its number and in the metal that it earned. */
export function OverallChart({ history }: Pick<CardBack, 'history'>): ReactElement {
  const words = useWords(cardStrings);
  const { day } = useFormats();
  const values = history.map(({ overall }) => overall);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const heightOf = (overall: number): number =>
    HEIGHTS.least +
    Math.round(((HEIGHTS.most - HEIGHTS.least) * (overall - low)) / (high - low || 1));
  const days = history.map(({ at }) => day(at));
  const spoken = values.map((overall, index) => `${days[index]} ${overall}`).join(', ');
  return (
    <Column spacing="xs" accessible role="img" aria-label={`${words.history}: ${spoken}`}>
      <Row spacing="none" style={styles.steps}>
        {history.map(({ at, overall }) => {
          const { metal, shadow } = frameColors[frameOf(overall)];
          return (
            <View key={at} style={styles.slot}>
              <Text variant="tag" center maxFontSizeMultiplier={1}>
                {overall}
              </Text>
              <View
                style={[
                  styles.step,
                  { height: heightOf(overall), borderColor: metal, backgroundColor: shadow },
                ]}
              />
            </View>
          );
        })}
      </Row>
      <Row spread>
        <Text variant="caption" color="muted" grow>
          {history.length > 1 ? days[0] : words.unchangedSince(days[0] ?? '')}
        </Text>
        {history.length > 1 && (
          <Text variant="caption" color="muted">
            {days.at(-1)}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: {
    alignItems: 'flex-end',
    gap: STROKE,
    borderBottomWidth: STROKE,
    borderColor: colors.line,
  },
  slot: { flex: 1, maxWidth: 56 },
  step: { borderTopWidth: 2 * STROKE },
});
