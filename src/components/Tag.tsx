import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelNames } from '@core/card/names';
import type { Level, Position } from '@core/card/types';
import { useWords } from '@/i18n/strings';
import { STROKE, colors, gap, levelInks, positionInks } from '@/theme';
import type { Ink } from '@/theme';
import { Text } from './Text';

/** A small outlined word. It is not a control. */
export function Tag({
  text,
  ink = 'muted',
  variant = 'tag',
}: {
  text: string;
  ink?: Ink;
  variant?: 'tag' | 'mark';
}): ReactElement {
  return (
    <View style={[styles.tag, { borderColor: colors[ink] }]}>
      <Text variant={variant} color={ink} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

export function LevelTag({ level }: { level: Level }): ReactElement {
  return <Tag text={useWords(levelNames)[level]} ink={levelInks[level]} />;
}

export function PositionTag({ position }: { position: Position }): ReactElement {
  return <Tag text={position} ink={positionInks[position]} variant="mark" />;
}

const styles = StyleSheet.create({
  tag: {
    borderWidth: STROKE,
    paddingHorizontal: gap.xs + 1,
    paddingVertical: 1,
    backgroundColor: colors.panel,
  },
});
