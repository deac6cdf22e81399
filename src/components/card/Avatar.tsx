import { Image } from 'expo-image';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Mini } from '@core/card/types';
import { thumbnailOf } from '@core/media/photos';
import { onServer } from '@/api/client';
import { TOUCH_SIZE } from '@/theme';
import { artColors } from '@/theme/spriteColors';
import { BUST_VIEW, bustShapes } from './sprite/bust';
import { Shapes } from './sprite/Shapes';

interface AvatarProps {
  player: Pick<Mini, 'look' | 'photoUrl'>;
  size?: number;
}

/** Decoration: the name beside it says who it is. The sprite stands in until a photo has loaded. */
export function Avatar({ player, size = TOUCH_SIZE }: AvatarProps): ReactElement {
  const { look, photoUrl } = player;
  const shapes = useMemo(() => bustShapes(look), [look]);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={BUST_VIEW}>
        <Shapes shapes={shapes} />
      </Svg>
      {photoUrl ? (
        <Image
          source={onServer(thumbnailOf(photoUrl))}
          recyclingKey={photoUrl}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: artColors.backdrop, overflow: 'hidden' },
});
