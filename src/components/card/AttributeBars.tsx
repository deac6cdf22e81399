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
import { sealed } from './sealed';
import { SteadyText } from './SteadyText';

/** The card is a picture of fixed proportions, so its text grows less than prose does. */
export const CARD_TEXT_SCALE = 1.3;

function blocks(count: number): string {
  let path = '';
  for (let block = 0; block < count; block++) path += `M${block * 10} 0h8.5v1h-8.5z`;
  return path;
}

const EMPTY_BLOCKS = <Path d={blocks(10)} fill={colors.raised} />;

interface BarProps {
  /** From 0 to 10, to the nearest block. */
  value: number;
  ink?: Ink;
  height?: number;
}

/** Ten blocks that fill the rest of a row. */
export function BlockBar({ value, ink = 'gold', height = 12 }: BarProps): ReactElement {
  return (
    <View style={[styles.bar, { height }]}>
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 98.5 1"
        preserveAspectRatio="none"
        aria-hidden
        style={styles.blocks}
      >
        {EMPTY_BLOCKS}
        <Path d={blocks(Math.round(value))} fill={colors[ink]} />
      </Svg>
    </View>
  );
}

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
  const decimals = ATTRIBUTES.every((name) => Number.isInteger(attributes[name])) ? 0 : 1;
  return (
    <Column spacing={compact ? 'none' : 'xs'}>
      {ATTRIBUTES.map((attribute) => (
        <AttributeRow key={attribute} attribute={attribute} compact={compact} after={after}>
          <AttributeValue
            value={attributes[attribute]}
            decimals={decimals}
            ink={ink}
            compact={compact}
          />
        </AttributeRow>
      ))}
    </Column>
  );
}

interface AttributeRowProps extends Omit<AttributeBarsProps, 'attributes'> {
  attribute: Attribute;
  /** Its `AttributeValue`. */
  children: ReactNode;
}

export function AttributeRow({
  attribute,
  compact,
  after,
  children,
}: AttributeRowProps): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, CARD_TEXT_SCALE);
  return (
    <Row spacing="xs" style={styles.row}>
      <Text
        variant={compact ? 'tag' : 'label'}
        maxFontSizeMultiplier={CARD_TEXT_SCALE}
        style={{ minWidth: (compact ? 54 : 66) * scale }}
      >
        {useWords(attributeNames)[attribute]}
      </Text>
      {children}
      {after?.(attribute)}
    </Row>
  );
}

interface AttributeValueProps extends Pick<AttributeBarsProps, 'ink' | 'compact'> {
  value: number;
  decimals?: number;
}

export function AttributeValue({
  value,
  decimals = 0,
  ink,
  compact,
}: AttributeValueProps): ReactElement {
  return (
    <>
      <BlockBar value={value} ink={ink} height={compact ? 10 : 12} />
      <SteadyText
        longest={decimals ? '00.0' : '00'}
        variant={compact ? 'tag' : 'label'}
        maxFontSizeMultiplier={CARD_TEXT_SCALE}
        style={styles.value}
      >
        {value.toFixed(decimals)}
      </SteadyText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 18 },
  bar: { flex: 1, minWidth: 0 },
  blocks: sealed,
  value: { textAlign: 'right' },
});
