/** Rows, columns and framed panels on the grid. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { STROKE, colors, gap } from '@/theme';
import type { Ink } from '@/theme';

interface BoxProps extends ViewProps {
  spacing?: keyof typeof gap | 'none';
  grow?: boolean;
}

export function Column({ spacing = 'sm', grow, style, ...props }: BoxProps): ReactElement {
  return (
    <View
      {...props}
      style={[spacing !== 'none' && { gap: gap[spacing] }, grow && styles.grow, style]}
    />
  );
}

export function Row({
  wrap,
  spread,
  style,
  ...props
}: BoxProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <Column {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

export function Panel({ ink, style, ...props }: BoxProps & { ink?: Ink }): ReactElement {
  return <Column {...props} style={[panelStyle, ink && { borderColor: colors[ink] }, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  panel: {
    backgroundColor: colors.panel,
    borderWidth: STROKE,
    borderColor: colors.line,
    padding: gap.md,
  },
});

/** For a `Tappable` that looks like a panel. */
export const panelStyle = styles.panel;
