/** Apple's map on iOS, and Google's on Android. */
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import type { LatLng, Region } from 'react-native-maps';
import { METRES_PER_DEGREE, distanceM, reachOf } from '@core/courts/distance';
import type { Point } from '@core/courts/types';
import { STROKE, TOUCH_SIZE, colors, motionTimes, wash } from '@/theme';
import { Text } from '../Text';
import { PIN_SIZE, clusterPins, labelOf } from './clusters';
import type { Cluster } from './clusters';
import type { MapEngineProps } from './mapTypes';

const MIDDLE = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

function regionAround(centre: Point, radiusM: number): Region {
  const reach = reachOf(centre, radiusM * 1.05);
  return { ...toLatLng(centre), latitudeDelta: 2 * reach.lat, longitudeDelta: 2 * reach.lng };
}

export function PlatformMap(props: MapEngineProps): ReactElement {
  const { centre, radiusM, showRadius, pins, language, recentres } = props;
  const { lat, lng } = centre;
  const map = useRef<MapView>(null);
  const home = useMemo(() => regionAround({ lat, lng }, radiusM), [lat, lng, radiusM]);
  const [ready, setReady] = useState(false);
  const [height, setHeight] = useState(200);
  const [degreesHigh, setDegreesHigh] = useState(home.latitudeDelta);
  const clusters = useMemo(
    () => clusterPins(pins, (degreesHigh * METRES_PER_DEGREE) / height),
    [pins, degreesHigh, height],
  );

  useEffect(() => {
    if (ready) map.current?.animateToRegion(home, motionTimes.short);
  }, [ready, home, recentres]);

  const settle = (region: Region): void => {
    setDegreesHigh(region.latitudeDelta);
    const zoomed = region.latitudeDelta < home.latitudeDelta / 2;
    if (zoomed || distanceM(centre, toPoint(region)) > radiusM / 10)
      props.onMoved?.(toPoint(region));
  };
  const press = (cluster: Cluster): void => {
    if (!cluster.separable) return props.onPinPress(cluster.pins.map(({ id }) => id));
    const spread = Math.max(...cluster.pins.map((pin) => distanceM(cluster, pin)));
    map.current?.animateToRegion(regionAround(cluster, spread * 1.3), motionTimes.long);
  };

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={home}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          props.onMapPress?.(toPoint(nativeEvent.coordinate));
      }}
    >
      {showRadius && (
        <>
          <Circle
            center={toLatLng(centre)}
            radius={radiusM}
            strokeWidth={STROKE}
            strokeColor={colors.gold}
            fillColor={wash('gold')}
          />
          <Marker coordinate={toLatLng(centre)} anchor={MIDDLE}>
            <View style={styles.centre} />
          </Marker>
        </>
      )}
      {clusters.map((cluster) => (
        <Marker
          // Android draws a marker to a bitmap, so one that looks different must be a new marker.
          key={[cluster.pins[0].id, cluster.text, cluster.inks, cluster.selected].join()}
          coordinate={toLatLng(cluster)}
          anchor={MIDDLE}
          zIndex={1}
          stopPropagation
          accessibilityRole="button"
          accessibilityLabel={labelOf(cluster, language)}
          onPress={() => press(cluster)}
        >
          <PinFace cluster={cluster} />
        </Marker>
      ))}
    </MapView>
  );
}

function PinFace({ cluster }: { cluster: Cluster }): ReactElement {
  return (
    <View style={styles.target}>
      <View style={[styles.face, cluster.selected && styles.selected]}>
        <View style={styles.stripes}>
          {cluster.inks.map((ink) => (
            <View key={ink} style={{ flex: 1, backgroundColor: colors[ink] }} />
          ))}
        </View>
        <Text variant="tag" color="panel" center maxFontSizeMultiplier={1}>
          {cluster.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    width: 14,
    height: 14,
    backgroundColor: colors.text,
    borderWidth: 3,
    borderColor: colors.blue,
  },
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  face: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    justifyContent: 'center',
    borderWidth: STROKE,
    borderColor: colors.panel,
  },
  selected: { borderColor: colors.text },
  stripes: { position: 'absolute', inset: 0, flexDirection: 'row' },
});
