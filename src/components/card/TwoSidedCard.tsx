import { Suspense, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Player } from '@core/card/types';
import { colors } from '@/theme';
import { CardFront } from './CardFront';
import { CardReverse } from './CardReverse';
import { Turn } from './lazyMotion';

interface TwoSidedCardProps {
  player: Player;
  /** How often it has been turned over: the back shows when this is odd. */
  turns: number;
  onTurn(): void;
  countFrom?: number;
  /** What a shared image is taken of. */
  ref?: Ref<View>;
}

/** A tap turns it. Keyboards and screen readers use the button that the profile puts under it. */
export function TwoSidedCard({
  player,
  turns,
  onTurn,
  countFrom,
  ref,
}: TwoSidedCardProps): ReactElement {
  const [frontHeight, setFrontHeight] = useState(0);
  const side =
    turns % 2 === 1 ? (
      <CardReverse player={player} minHeight={frontHeight} />
    ) : (
      <View onLayout={({ nativeEvent }) => setFrontHeight(nativeEvent.layout.height)}>
        <CardFront player={player} countFrom={turns === 0 ? countFrom : undefined} />
      </View>
    );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onTurn()}>
      <View ref={ref} collapsable={false} style={styles.ground}>
        {turns === 0 ? (
          side
        ) : (
          <Suspense fallback={side}>
            <Turn key={turns}>{side}</Turn>
          </Suspense>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: colors.ground } });
