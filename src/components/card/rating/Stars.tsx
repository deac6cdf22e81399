import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { buzz } from '@/device/touchFeedback';
import { ratingStrings } from '@/i18n/ratings';
import { useWords } from '@/i18n/strings';
import { colors } from '@/theme';
import { Row } from '../../Layout';
import { Tappable } from '../../Tappable';
import { Canvas } from '../sprite/canvas';
import type { Shape } from '../sprite/canvas';
import { Shapes } from '../sprite/Shapes';

// prettier-ignore
const STAR = [
  '......X......',
  '.....XXX.....',
  '.....XXX.....',
  '....XXXXX....',
  'XXXXXXXXXXXXX',
  '.XXXXXXXXXXX.',
  '..XXXXXXXXX..',
  '...XXXXXXX...',
  '...XXXXXXX...',
  '..XXXX.XXXX..',
  '..XXX...XXX..',
  '..X.......X..',
];

function starShapes(fill: string, outline: string): Shape[] {
  const canvas = new Canvas();
  canvas.stamp([1, 1], STAR, { X: fill });
  return canvas.toShapes(outline);
}
const LIT = starShapes(colors.gold, colors.goldShadow);
const UNLIT = starShapes(colors.panel, colors.edge);

interface StarsProps {
  label: string;
  value: number | undefined;
  /** Tapping the chosen star again clears it, which leaves that player for later. */
  onChange(stars: number | undefined): void;
}

export function Stars({ label, value, onChange }: StarsProps): ReactElement {
  const words = useWords(ratingStrings);
  return (
    <Row spacing="none" role="radiogroup" aria-label={label}>
      {[1, 2, 3, 4, 5].map((stars) => (
        <Tappable
          key={stars}
          role="radio"
          label={words.stars(stars)}
          aria-checked={stars === value}
          onPress={() => {
            buzz('pick');
            onChange(stars === value ? undefined : stars);
          }}
          style={styles.star}
        >
          <Svg width={30} height={28} viewBox="0 0 15 14" aria-hidden>
            <Shapes shapes={stars <= (value ?? 0) ? LIT : UNLIT} />
          </Svg>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { flex: 1, alignItems: 'center' } });
