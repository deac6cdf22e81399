import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STROKE, colors, gap, wash } from '@/theme';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  role?: 'switch' | 'checkbox';
  disabled?: boolean;
}

export function Toggle({
  label,
  hint,
  value,
  onChange,
  role = 'switch',
  disabled,
}: ToggleProps): ReactElement {
  return (
    <Tappable
      label={label}
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && (
        <View style={[styles.box, value && styles.on]}>
          {value && <Icon name="check" color="gold" />}
        </View>
      )}
      <Column spacing="none" grow>
        <Text variant={role === 'switch' ? 'label' : 'body'}>{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {role === 'switch' && (
        <View style={[styles.box, styles.track, value && styles.on]}>
          <View style={[styles.knob, value && styles.knobOn]} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
  box: {
    width: 28,
    height: 28,
    borderWidth: STROKE,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  track: { width: 52, padding: STROKE },
  on: { borderColor: colors.gold, backgroundColor: wash('gold') },
  knob: { width: 20, height: 20, backgroundColor: colors.edge },
  knobOn: { alignSelf: 'flex-end', backgroundColor: colors.gold },
});
