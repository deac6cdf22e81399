import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from './pagerProps';

export function Pager({ index, onChange, onSwipe, children }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(index);
  const shown = useRef(index);
  useEffect(() => {
    if (shown.current !== index) pager.current?.setPageWithoutAnimation(index);
    shown.current = index;
  }, [index]);

  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      onPageSelected={({ nativeEvent: { position } }) => {
        if (shown.current === position) return;
        shown.current = position;
        onChange(position);
      }}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') onSwipe();
      }}
      style={styles.pager}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false} style={styles.page}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 }, page: { width: '100%', height: '100%' } });
