import { Suspense } from 'react';
import type { ReactElement } from 'react';
import { frameOf } from '@core/card/honours';
import { motionTimes } from '@/theme';
import { frameColors } from '@/theme/spriteColors';
import { Text } from '../Text';
import { Tally } from './lazyMotion';

export const COUNT_TIME = 2 * motionTimes.long;

interface OverallProps {
  value: number;
  size: number;
  /** Counts to `value` from here. */
  countFrom?: number;
}

/** The big number, in the metal of the frame that it earns. */
export function Overall({ value, size, countFrom }: OverallProps): ReactElement {
  const digits = (shown: number): ReactElement => (
    <Text
      variant="title"
      maxFontSizeMultiplier={1}
      style={{ fontSize: size, lineHeight: size + 4, color: frameColors[frameOf(shown)].metal }}
    >
      {shown}
    </Text>
  );
  if (countFrom === undefined) return digits(value);
  return (
    <Suspense fallback={digits(value)}>
      <Tally key={`${countFrom} ${value}`} from={countFrom} to={value} duration={COUNT_TIME}>
        {digits}
      </Tally>
    </Suspense>
  );
}
