import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Null where the text inside already says it. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, labelled, and visibly pressed. */
export function Tappable({
  label,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label ?? undefined}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
