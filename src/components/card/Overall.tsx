import { Suspense } from 'react';
import type { ReactElement } from 'react';
import { frameOf } from '@core/card/honours';
import { motionTimes } from '@/theme';
import { frameColors } from '@/theme/spriteColors';
import { Text } from '../Text';
import { Tally } from './lazyMotion';
import { SteadyText } from './SteadyText';

export const COUNT_TIME = 2 * motionTimes.long;

interface OverallProps {
  value: number;
  small?: boolean;
  /** Counts to `value` from here. */
  countFrom?: number;
}

/** The big number, in the metal of the frame that it earns. */
export function Overall({ value, small, countFrom }: OverallProps): ReactElement {
  const digits = (shown: number): ReactElement => {
    const color = frameColors[frameOf(shown)].metal;
    if (small) {
      return (
        <SteadyText
          longest="000"
          variant="title"
          maxFontSizeMultiplier={1}
          style={{ color, textAlign: 'right' }}
        >
          {shown}
        </SteadyText>
      );
    }
    return (
      <Text
        variant="title"
        maxFontSizeMultiplier={1}
        style={{ color, fontSize: shown < 100 ? 48 : 36, lineHeight: 52 }}
      >
        {shown}
      </Text>
    );
  };
  if (countFrom === undefined) return digits(value);
  return (
    <Suspense fallback={digits(value)}>
      <Tally key={`${countFrom} ${value}`} from={countFrom} to={value} duration={COUNT_TIME}>
        {digits}
      </Tally>
    </Suspense>
  );
}
