import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { colors, typeStyles } from '@/theme';
import type { Ink, TypeVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  /** `panel` is for text on a solid ink. */
  color?: Ink | 'panel';
  center?: boolean;
  /** Takes the rest of a row, and wraps within it. */
  grow?: boolean;
}

const variants = StyleSheet.create(typeStyles);
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
});

export function Text({
  variant = 'body',
  color = 'text',
  center,
  grow,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        variants[variant],
        { color: colors[color] },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}
