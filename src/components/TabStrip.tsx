import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STROKE, colors, gap } from '@/theme';
import type { ChoiceProps } from './Chip';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Underlined tabs within a screen. */
export function TabStrip<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.strip}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            label={null}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="label" color={selected ? 'gold' : 'muted'} center>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: gap.xs,
    borderBottomWidth: STROKE,
    borderColor: colors.line,
  },
  selected: { borderBottomWidth: 2 * STROKE, paddingTop: STROKE, borderColor: colors.gold },
});
