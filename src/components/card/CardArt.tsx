import { Image } from 'expo-image';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { Frame } from '@core/card/honours';
import type { Look } from '@core/card/look';
import type { Playstyle } from '@core/card/types';
import { onServer } from '@/api/client';
import { COURT_BOX, courtShapes } from './sprite/court';
import { figureOf } from './sprite/figure';
import { Shapes } from './sprite/Shapes';

interface CardArtProps {
  look: Look;
  playstyle: Playstyle;
  frame: Frame;
  photoUrl: string | null;
  height: number;
}

/** The player on a court, as wide as its parent. A photo takes their place once it has loaded. */
export const CardArt = memo(function CardArt({
  look,
  playstyle,
  frame,
  photoUrl,
  height,
}: CardArtProps) {
  const figure = useMemo(() => figureOf(look, playstyle), [look, playstyle]);
  const { left, top, width } = COURT_BOX;
  return (
    <View style={[styles.window, { height }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${left} ${top} ${width} ${COURT_BOX.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Shapes shapes={courtShapes(frame)} />
        <G transform={`translate(0 ${-figure.rise})`}>
          <Shapes shapes={figure.shapes} />
        </G>
      </Svg>
      {photoUrl ? (
        <Image
          source={onServer(photoUrl)}
          alt=""
          contentPosition={FACE}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
});

/** A portrait is cropped nearer its top, where the face usually is. */
const FACE = { top: '25%', left: '50%' } as const;

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
