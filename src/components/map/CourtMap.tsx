/** The one map of the app, over whichever engine this device has. */
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSiteInfo } from '@/api/site';
import { useLanguage } from '@/i18n/language';
import { placeStrings } from '@/i18n/places';
import { useWords } from '@/i18n/strings';
import { STROKE, colors, gap } from '@/theme';
import { IconButton } from '../IconButton';
import { MapEngine } from './MapEngine';
import type { CourtMapProps } from './mapTypes';

export function CourtMap({
  style,
  children,
  onMoved,
  ...props
}: CourtMapProps & { style: StyleProp<ViewStyle>; children?: ReactNode }): ReactElement {
  const words = useWords(placeStrings);
  const [recentres, setRecentres] = useState(0);
  const framing = [props.centre.lat, props.centre.lng, props.radiusM, recentres].join();
  const [movedFrom, setMovedFrom] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <MapEngine
          {...props}
          language={useLanguage()}
          tileUrl={useSiteInfo()?.mapTileUrl ?? null}
          recentres={recentres}
          onMoved={(centre) => {
            setMovedFrom(framing);
            onMoved?.(centre);
          }}
        />
      </View>
      {movedFrom === framing && (
        <View style={styles.corner}>
          <IconButton
            icon="gps"
            label={words.recentre}
            onPress={() => {
              setRecentres(recentres + 1);
              onMoved?.(props.centre);
            }}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderTopWidth: STROKE,
    borderBottomWidth: STROKE,
    borderColor: colors.line,
  },
  corner: {
    position: 'absolute',
    top: gap.sm,
    right: gap.lg,
    backgroundColor: colors.panel,
    borderWidth: STROKE,
    borderColor: colors.edge,
  },
});
