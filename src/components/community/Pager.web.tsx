/** A browser pages by scroll snapping. */
import { useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { PagerProps } from './pagerProps';

export function Pager({ index, onChange, onSwipe, children }: PagerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [size, setSize] = useState<{ width: number; height: number }>();
  const width = size?.width ?? 0;
  useLayoutEffect(
    () => scroller.current?.scrollTo({ x: index * width, animated: false }),
    [index, width],
  );

  const follow = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    if (nativeEvent.layoutMeasurement.width !== width) return;
    const place = nativeEvent.contentOffset.x / width;
    const nearest = Math.round(place);
    if (Math.abs(place - nearest) > 0.01) onSwipe();
    else if (nearest !== index) onChange(nearest);
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={follow}
      // A covered screen measures zero, and must keep its pages as they were.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
      style={styles.pager}
    >
      {size &&
        children.map((page, place) => (
          <View
            key={page.key}
            aria-hidden={place !== index}
            {...{ inert: place !== index }}
            style={size}
          >
            {page}
          </View>
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
