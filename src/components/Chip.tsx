import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { STROKE, colors, gap, wash } from '@/theme';
import type { Ink } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  /** `checkbox` toggles by itself, `radio` is one of a group, `button` opens something. */
  role?: 'checkbox' | 'radio' | 'button';
  ink?: Ink;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'checkbox',
  ink = 'gold',
  icon,
  disabled,
}: ChipProps): ReactElement {
  const shownInk = selected ? ink : 'muted';
  return (
    <Tappable
      label={null}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected && { borderColor: colors[ink], backgroundColor: wash(ink) },
        disabled && styles.off,
      ]}
    >
      {icon && <Icon name={icon} color={shownInk} size={18} />}
      <Text variant="label" color={shownInk}>
        {label}
      </Text>
    </Tappable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  ink?: Ink;
  disabled?: boolean;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One of a few, as chips that wrap. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(({ value: offered, ...chip }) => (
        <Chip
          key={chip.label}
          {...chip}
          role="radio"
          selected={offered === value}
          onPress={() => onChange(offered)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.md,
    borderWidth: STROKE,
    borderColor: colors.edge,
  },
  off: { borderColor: colors.line, borderStyle: 'dashed' },
});
