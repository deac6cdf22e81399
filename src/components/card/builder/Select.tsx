import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { STROKE, TOUCH_SIZE, colors, gap } from '@/theme';
import type { ChoiceProps } from '../../Chip';
import { FieldFrame } from '../../forms/Field';

/** The platform's own picker: a wheel on iOS, and a drop-down elsewhere. */
export function Select<Value extends string>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { hint?: string }): ReactElement {
  return (
    <FieldFrame label={label} hint={hint}>
      <View style={styles.box}>
        <Picker
          aria-label={label}
          prompt={label}
          selectedValue={value ?? undefined}
          onValueChange={(picked) => onChange(picked)}
          dropdownIconColor={colors.gold}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: STROKE, borderColor: colors.edge, backgroundColor: colors.panel },
  picker: {
    color: colors.text,
    backgroundColor: colors.panel,
    ...Platform.select({
      web: { minHeight: TOUCH_SIZE, marginHorizontal: gap.sm, borderWidth: 0, fontSize: 16 },
    }),
  },
  wheel: { height: 120, fontSize: 17, color: colors.text },
});
