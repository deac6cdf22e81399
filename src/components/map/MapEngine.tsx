import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/theme';
import LeafletMap from './LeafletMap';
import type { MapEngineProps } from './mapTypes';
import { PlatformMap } from './PlatformMap';

/** Google's map crashes an Android app that has no key, so there the web map stands in. */
export function MapEngine(props: MapEngineProps): ReactElement {
  if (Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey)
    return <PlatformMap {...props} />;
  return (
    <LeafletMap
      {...props}
      dom={{ scrollEnabled: false, style: { flex: 1, backgroundColor: colors.raised } }}
    />
  );
}
