/** The card's two motions, both in steps. Reanimated ends them at once under reduce-motion. */
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motionTimes } from '@/theme';

function useSteps(from: number, to: number, duration: number): SharedValue<number> {
  const value = useSharedValue(from);
  useEffect(() => {
    value.set(withTiming(to, { duration, easing: Easing.out(Easing.quad) }));
  }, [value, to, duration]);
  return value;
}

interface TallyProps {
  from: number;
  to: number;
  duration: number;
  children(shown: number): ReactNode;
}

/** Counts to a number, hopping two pixels on every other step. */
export function Tally({ from, to, duration, children }: TallyProps): ReactElement {
  const count = useSteps(from, to, duration);
  const [shown, setShown] = useState(from);
  useAnimatedReaction(
    () => Math.round(count.get()),
    (whole, previous) => {
      if (whole !== previous) scheduleOnRN(setShown, whole);
    },
  );
  const hop = useAnimatedStyle(() => ({
    transform: [{ translateY: -2 * (Math.abs(to - Math.round(count.get())) % 2) }],
  }));
  return <Animated.View style={hop}>{children(shown)}</Animated.View>;
}

/** Opens from edge-on, as a card that has just been turned over. */
export function Turn({ children }: { children: ReactNode }): ReactElement {
  const fifths = useSteps(1, 5, motionTimes.long);
  const width = useAnimatedStyle(() => ({ transform: [{ scaleX: Math.round(fifths.get()) / 5 }] }));
  return <Animated.View style={width}>{children}</Animated.View>;
}
