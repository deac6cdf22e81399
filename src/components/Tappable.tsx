import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Null where the text inside already says it. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** React Native for Web lets Space press buttons only, but it is the key for boxes, switches and tabs too. */
const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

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
      {...(Platform.OS === 'web' && role !== 'button' && pressOnSpace)}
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
