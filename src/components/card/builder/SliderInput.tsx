import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buzz } from '@/device/touchFeedback';
import { colors } from '@/theme';
import { SKILL_RANGE } from './sliderProps';
import type { SliderInputProps } from './sliderProps';

export function SliderInput({
  label,
  value,
  valueText,
  onHold,
  onChange,
  onRelease,
}: SliderInputProps): ReactElement {
  const { min, max } = SKILL_RANGE;
  return (
    <Slider
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(
          nativeEvent.actionName === 'increment'
            ? Math.min(max, value + 1)
            : Math.max(min, value - 1),
        )
      }
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      value={value}
      onSlidingStart={onHold}
      onValueChange={(next) => {
        if (next !== value) buzz('pick');
        onChange(next);
      }}
      onSlidingComplete={(last) => {
        onChange(last);
        onRelease();
      }}
      minimumTrackTintColor={colors.clear}
      maximumTrackTintColor={colors.clear}
      thumbTintColor={colors.clear}
      style={StyleSheet.absoluteFill}
    />
  );
}
