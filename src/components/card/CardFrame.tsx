import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import type { Frame } from '@core/card/honours';
import { STROKE, colors, gap } from '@/theme';
import { frameColors } from '@/theme/spriteColors';

/** Frames differ in shape as well as in colour: studs from silver up, and an inner line from gold. */
const ORNAMENTS: Record<Frame, { stud: number; innerLine: boolean }> = {
  bronze: { stud: 0, innerLine: false },
  silver: { stud: 4, innerLine: false },
  gold: { stud: 6, innerLine: true },
  diamond: { stud: 10, innerLine: true },
};
const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, left: 0 },
  { bottom: 0, right: 0 },
];

function Ornaments({ frame }: { frame: Frame }): ReactElement {
  const { metal, shadow } = frameColors[frame];
  const { stud, innerLine } = ORNAMENTS[frame];
  const studStyle = { width: stud, height: stud, backgroundColor: metal };
  return (
    <>
      {innerLine && <View style={[styles.innerLine, { borderColor: shadow }]} />}
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.stud, corner, studStyle]} />
      ))}
    </>
  );
}

export function CardFrame({
  frame,
  children,
  style,
  ...props
}: ViewProps & { frame: Frame }): ReactElement {
  const { metal, shadow } = frameColors[frame];
  return (
    <View {...props} style={styles.whole}>
      <View style={[styles.shadow, { backgroundColor: shadow }]} />
      <View style={[styles.face, { borderColor: metal }, style]}>
        <Ornaments frame={frame} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1, paddingRight: gap.xs, paddingBottom: gap.xs },
  shadow: { position: 'absolute', top: gap.xs, left: gap.xs, right: 0, bottom: 0 },
  face: {
    flexGrow: 1,
    borderWidth: 3,
    padding: gap.md,
    gap: gap.sm,
    backgroundColor: colors.panel,
  },
  innerLine: {
    position: 'absolute',
    top: STROKE,
    left: STROKE,
    right: STROKE,
    bottom: STROKE,
    borderWidth: 1,
  },
  stud: { position: 'absolute' },
});
