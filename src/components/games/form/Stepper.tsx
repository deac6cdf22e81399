import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buzz } from '@/device/touchFeedback';
import { gameFormStrings } from '@/i18n/gameForm';
import { useWords } from '@/i18n/strings';
import { STROKE, colors } from '@/theme';
import { FieldMessage } from '../../forms/Field';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

interface StepperProps {
  label: string;
  hint?: string;
  error?: string;
  value: number;
  /** The value in words, where a bare number would not do. */
  shown?: string;
  range: { least: number; most: number };
  step?: number;
  onChange(value: number): void;
}

/** A small number, changed without the keyboard. */
export function Stepper({
  label,
  hint,
  error,
  value,
  shown,
  range,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const words = useWords(gameFormStrings);
  const move = (by: number): void => {
    buzz('pick');
    onChange(Math.min(range.most, Math.max(range.least, value + by)));
  };
  return (
    <Column spacing="xs" role="group" aria-label={label}>
      <Row>
        <Column spacing="none" grow>
          <Text variant="label">{label}</Text>
          <FieldMessage hint={hint} />
        </Column>
        <Row spacing="none" style={styles.box}>
          <IconButton
            icon="minus"
            ink="gold"
            label={words.less(label)}
            disabled={value <= range.least}
            onPress={() => move(-step)}
          />
          <Text
            variant="label"
            center
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
            style={styles.value}
          >
            {shown ?? value}
          </Text>
          <IconButton
            icon="plus"
            ink="gold"
            label={words.more(label)}
            disabled={value >= range.most}
            onPress={() => move(step)}
          />
        </Row>
      </Row>
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: STROKE, borderColor: colors.edge, backgroundColor: colors.panel },
  value: { minWidth: 88 },
});
