/** A few pixels that jump off the button when a seat is won. It plays once, as it mounts. */
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, motionTimes } from '@/theme';

/** How high the sparks are in each frame, in pixels. */
const HEIGHTS = [4, 12, 18, 20];
const SPARKS = 7;

export function SeatedBeat(): ReactElement | null {
  const [frame, setFrame] = useState(-1);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced || setFrame(0));
  }, []);
  const height = HEIGHTS[frame];
  useEffect(() => {
    if (frame < 0 || frame >= HEIGHTS.length) return undefined;
    const timer = setTimeout(() => setFrame(frame + 1), motionTimes.long / HEIGHTS.length);
    return () => clearTimeout(timer);
  }, [frame]);
  if (height === undefined) return null;

  return (
    <View aria-hidden testID="seated-beat" style={styles.line}>
      {Array.from({ length: SPARKS }, (_spark, index) => (
        <View
          key={index}
          style={[
            styles.spark,
            index % 2 === 0
              ? { backgroundColor: colors.green, bottom: height }
              : { backgroundColor: colors.gold, bottom: height * 2 },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-around',
    pointerEvents: 'none',
  },
  spark: { width: 6, height: 6 },
});
