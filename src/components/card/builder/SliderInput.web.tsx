/** The slider library has no keyboard or screen-reader support on the web; a range input has both. */
import { useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STROKE, colors } from '@/theme';
import { SKILL_RANGE } from './sliderProps';
import type { SliderInputProps } from './sliderProps';

const UNSEEN: CSSProperties = {
  height: '100%',
  margin: '0 6px',
  opacity: 0,
  cursor: 'pointer',
  touchAction: 'pan-y',
};

export function SliderInput({
  label,
  value,
  valueText,
  onHold,
  onChange,
  onRelease,
}: SliderInputProps): ReactElement {
  const [ringed, setRinged] = useState(false);
  return (
    <View style={[StyleSheet.absoluteFill, ringed && styles.ring]}>
      <input
        type="range"
        {...SKILL_RANGE}
        aria-label={label}
        aria-valuetext={valueText}
        value={value}
        onPointerDown={onHold}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        onPointerUp={onRelease}
        onPointerCancel={onRelease}
        onFocus={({ target }) => setRinged(target.matches(':focus-visible'))}
        onBlur={() => setRinged(false)}
        style={UNSEEN}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    outlineWidth: STROKE,
    outlineOffset: -STROKE,
    outlineStyle: 'solid',
    outlineColor: colors.text,
  },
});
