import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { attributeNames } from '@core/card/names';
import { ATTRIBUTES } from '@core/card/types';
import type { Attribute, Attributes } from '@core/card/types';
import { useWords } from '@/i18n/strings';
import { colors } from '@/theme';
import type { Ink } from '@/theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** The card is a picture of fixed proportions, so its text grows less than prose does. */
export const CARD_TEXT_SCALE = 1.3;

function blocks(from: number, to: number): string {
  let path = '';
  for (let block = from; block < to; block++) path += `M${block * 10} 0h8.5v1h-8.5z`;
  return path;
}

interface BarProps {
  /** From 0 to 10, to the nearest block. */
  value: number;
  ink?: Ink;
  height?: number;
}

/** Ten blocks that fill the rest of a row. */
export const BlockBar = memo(function BlockBar({ value, ink = 'gold', height = 12 }: BarProps) {
  const filled = Math.round(value);
  return (
    <View style={styles.bar}>
      <Svg width="100%" height={height} viewBox="0 0 98.5 1" preserveAspectRatio="none" aria-hidden>
        <Path d={blocks(filled, 10)} fill={colors.raised} />
        <Path d={blocks(0, filled)} fill={colors[ink]} />
      </Svg>
    </View>
  );
});

interface AttributeBarsProps {
  /** Whole numbers for a player; a roster's means show with one decimal. */
  attributes: Attributes;
  ink?: Ink;
  compact?: boolean;
  /** What follows an attribute's number. */
  after?(attribute: Attribute): ReactNode;
}

export function AttributeBars({
  attributes,
  ink,
  compact,
  after,
}: AttributeBarsProps): ReactElement {
  const names = useWords(attributeNames);
  const scale = Math.min(useWindowDimensions().fontScale, CARD_TEXT_SCALE);
  const decimals = ATTRIBUTES.every((name) => Number.isInteger(attributes[name])) ? 0 : 1;
  const text = {
    variant: compact ? 'tag' : 'label',
    maxFontSizeMultiplier: CARD_TEXT_SCALE,
  } as const;
  const nameWidth = { minWidth: (compact ? 52 : 62) * scale };
  const valueWidth = { minWidth: ((compact ? 16 : 20) + decimals * 10) * scale };
  return (
    <Column spacing={compact ? 'none' : 'xs'}>
      {ATTRIBUTES.map((attribute) => (
        <Row key={attribute} spacing="xs" style={styles.row}>
          <Text {...text} style={nameWidth}>
            {names[attribute]}
          </Text>
          <BlockBar value={attributes[attribute]} ink={ink} height={compact ? 10 : 12} />
          <Text {...text} style={[styles.value, valueWidth]}>
            {attributes[attribute].toFixed(decimals)}
          </Text>
          {after?.(attribute)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 18 },
  bar: { flex: 1, minWidth: 0 },
  value: { textAlign: 'right' },
});
