'use dom';
/** The map in a browser, and in a web view on an Android build that has no Google Maps key. */
import 'leaflet/dist/leaflet.css';
import type { DOMProps } from 'expo/dom';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { placeStrings } from '@/i18n/places';
import { colors } from '@/theme';
import { PIN_SPACING, clusterPins, labelOf } from './clusters';
import type { Cluster } from './clusters';
import { namesLayer, pinMarker, radiusLayer } from './leafletLayers';
import type { MapEngineProps } from './mapTypes';

const ZOOMS = { minZoom: 6, maxZoom: 18, zoomSnap: 0 };

function useLayer(map: L.Map | undefined, layer: L.Layer | undefined): void {
  useEffect(() => {
    if (map && layer) map.addLayer(layer);
    return () => void layer?.remove();
  }, [map, layer]);
}

export default function LeafletMap(props: MapEngineProps & { dom?: DOMProps }): ReactElement {
  const { radiusM, showRadius, pins, language, tileUrl, recentres } = props;
  const { lat, lng } = props.centre;
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const [view, setView] = useState<{ map: L.Map; metresPerPixel: number }>();
  const metresPerPixel = view?.metresPerPixel;

  const framing = useRef(false);
  const frame = useEffectEvent((shown: L.Map) => {
    framing.current = true;
    const circle = L.latLng(lat, lng).toBounds(2 * radiusM);
    shown.fitBounds(circle, { padding: [6, 6], animate: false });
    framing.current = false;
  });
  const report = useEffectEvent((kind: 'onMapPress' | 'onMoved', at: L.LatLng) => {
    const wrapped = at.wrap();
    props[kind]?.({ lat: wrapped.lat, lng: wrapped.lng });
  });

  useEffect(() => {
    const box = holder.current as HTMLDivElement;
    const animated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
    const made = L.map(box, {
      ...ZOOMS,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      zoomAnimation: animated,
      inertia: animated,
    });
    made.on('click', (event) => report('onMapPress', event.latlng));
    made.on('moveend', () => {
      // Rounded, so that panning does not regroup the pins.
      const across = made.distance(
        made.getCenter(),
        made.unproject(made.project(made.getCenter()).add([1, 0])),
      );
      setView({ map: made, metresPerPixel: Number(across.toPrecision(2)) });
      if (!framing.current) report('onMoved', made.getCenter());
    });
    // A covered screen has no size, and the map can be framed only once it has one.
    let size = '';
    const resizing = new ResizeObserver(() => {
      const now = `${box.clientWidth} ${box.clientHeight}`;
      if (box.clientHeight === 0 || now === size) return;
      size = now;
      made.invalidateSize({ pan: false, debounceMoveend: true });
      frame(made);
      setMap(made);
    });
    resizing.observe(box);
    return () => {
      resizing.disconnect();
      made.remove();
    };
  }, []);

  useEffect(() => {
    if (map) frame(map);
  }, [map, lat, lng, radiusM, recentres]);

  const press = useEffectEvent((cluster: Cluster) => {
    if (!cluster.separable) return props.onPinPress(cluster.pins.map(({ id }) => id));
    map?.fitBounds(L.latLngBounds(cluster.pins), { padding: [PIN_SPACING, PIN_SPACING] });
  });

  const clusters = useMemo(
    () => (metresPerPixel ? clusterPins(pins, metresPerPixel) : []),
    [pins, metresPerPixel],
  );
  const tiles = useMemo(
    () => (tileUrl ? L.tileLayer(tileUrl, { opacity: 0.4 }) : undefined),
    [tileUrl],
  );
  const radius = useMemo(
    () => (showRadius ? radiusLayer({ lat, lng }, radiusM) : undefined),
    [showRadius, lat, lng, radiusM],
  );
  const names = useMemo(
    () => view && namesLayer(view.map, language, clusters, { lat, lng }),
    [view, language, clusters, lat, lng],
  );
  useLayer(map, tiles);
  useLayer(map, radius);
  useLayer(map, names);
  useEffect(() => {
    if (!map) return undefined;
    const markers = clusters.map((cluster) =>
      pinMarker(cluster, labelOf(cluster, language)).on('click', () => press(cluster)),
    );
    const layer = L.layerGroup(markers).addTo(map);
    return () => void layer.remove();
  }, [map, clusters, language]);

  return (
    <div
      ref={holder}
      role="group"
      aria-label={placeStrings.map[language]}
      style={{ position: 'absolute', inset: 0, background: colors.raised }}
    />
  );
}
