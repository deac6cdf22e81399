import { Image } from 'expo-image';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, Modal, StyleSheet, View, useWindowDimensions } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { thumbnailOf } from '@core/media/photos';
import type { Size } from '@core/media/photos';
import { onServer } from '@/api/client';
import { commonStrings } from '@/i18n/common';
import { photoStrings } from '@/i18n/photos';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { useViewerGestures } from './useViewerGestures';

interface PhotoViewerProps {
  urls: readonly string[];
  /** The index of the photo that was tapped. */
  start: number;
  onClose(): void;
}

/** Photos over the whole screen, for as long as it is mounted. Every gesture also has a button. */
export function PhotoViewer({ urls, start, onClose }: PhotoViewerProps): ReactElement {
  const words = useWords(photoStrings);
  const common = useWords(commonStrings);
  const insets = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const [sizes, setSizes] = useState<Record<number, Size>>({});
  const count = urls.length;
  const { index, isZoomed, motion, handlers, turnTo, toggleZoom } = useViewerGestures({
    count,
    start,
    frame,
    sizes,
    onClose,
  });
  const slide = { transform: [{ translateX: Animated.multiply(motion.place, -frame.width) }] };
  const zoomed = {
    transform: [{ translateX: motion.x }, { translateY: motion.y }, { scale: motion.scale }],
  };

  return (
    <Modal
      aria-label={words.viewer}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View {...handlers} style={[styles.stage, OWN_GESTURES]}>
        <Animated.View style={[styles.strip, { width: count * frame.width }, slide]}>
          {urls.map((url, place) => (
            <Animated.View
              key={place}
              aria-hidden={place !== index}
              style={[styles.page, place === index && zoomed]}
            >
              {Math.abs(place - index) <= 1 && (
                <Image
                  source={onServer(url)}
                  placeholder={onServer(thumbnailOf(url))}
                  contentFit="contain"
                  placeholderContentFit="contain"
                  allowDownscaling={false}
                  accessibilityLabel={words.nth(place + 1, count)}
                  onLoad={({ source }) => setSizes((known) => ({ ...known, [place]: source }))}
                  style={styles.page}
                />
              )}
            </Animated.View>
          ))}
        </Animated.View>
      </View>
      <Row spread style={[styles.bar, { top: 0, paddingTop: insets.top + gap.xs }]}>
        <IconButton icon="close" label={common.close} onPress={onClose} />
        <IconButton
          icon={isZoomed ? 'zoomOut' : 'zoomIn'}
          label={isZoomed ? words.zoomOut : words.zoomIn}
          onPress={toggleZoom}
        />
      </Row>
      {count > 1 && (
        <Row spread style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom + gap.xs }]}>
          <IconButton
            icon="chevronLeft"
            label={words.previous}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text variant="heading" aria-live="polite">
            {index + 1} / {count}
          </Text>
          <IconButton
            icon="chevronRight"
            label={words.next}
            disabled={index === count - 1}
            onPress={() => turnTo(index + 1)}
          />
        </Row>
      )}
    </Modal>
  );
}

/** Stops a browser from scrolling or zooming the page instead. Phones ignore it. */
const OWN_GESTURES = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.panel },
  strip: { flex: 1, flexDirection: 'row', pointerEvents: 'none' },
  page: { flex: 1 },
  bar: { position: 'absolute', left: 0, right: 0, padding: gap.xs, backgroundColor: colors.scrim },
});
