/** What the web map draws by itself: the search radius, district names and pins. */
import * as L from 'leaflet';
import { DISTRICTS, districtName } from '@core/courts/districts';
import type { Point } from '@core/courts/types';
import type { Language } from '@core/language';
import { shortenText } from '@core/text';
import { STROKE, TOUCH_SIZE, colors, faces } from '@/theme';
import { PIN_SIZE } from './clusters';
import type { Cluster } from './clusters';

const PIXEL_TYPE = `12px/16px "${faces.pixel}", monospace`;
const NAME_HEIGHT = 16;
const LETTER_WIDTH = { latin: 8.2, hangul: 13 };
const COURT_NAME_LETTERS = 10;
/** A name steps aside by one of these when a pin or another name has its place. */
const NAME_SHIFTS = [0, 24, -24];

/** Text goes in as text, so a court's name can never become markup. */
function element(tag: string, style: Partial<CSSStyleDeclaration>, text = ''): HTMLElement {
  const made = document.createElement(tag);
  Object.assign(made.style, { boxSizing: 'border-box' }, style);
  made.textContent = text;
  return made;
}

function marker(
  at: L.LatLngExpression,
  html: HTMLElement,
  iconSize: L.PointTuple,
  options: L.MarkerOptions,
): L.Marker {
  const icon = L.divIcon({ html, iconSize, className: '' });
  return L.marker(at, { icon, keyboard: false, ...options });
}

export function radiusLayer(centre: Point, radiusM: number): L.Layer {
  const ring = (share: number, color: string): L.Circle =>
    L.circle(centre, {
      radius: radiusM * share,
      color,
      weight: STROKE,
      dashArray: '4 5',
      lineCap: 'butt',
      fill: share === 1,
      fillOpacity: 0.04,
      interactive: false,
    });
  const dot = element('div', {
    height: '100%',
    background: colors.text,
    border: `3px solid ${colors.blue}`,
  });
  return L.layerGroup([
    ring(1, colors.gold),
    ring(2 / 3, colors.line),
    ring(1 / 3, colors.line),
    marker(centre, dot, [14, 14], { interactive: false }),
  ]);
}

export function pinMarker(cluster: Cluster, label: string): L.Marker {
  const share = 100 / cluster.inks.length;
  const stripes = cluster.inks.map(
    (ink, at) => `${colors[ink]} ${at * share}% ${(at + 1) * share}%`,
  );
  const size = `${cluster.text ? PIN_SIZE : PIN_SIZE - 8}px`;
  // Several courts look like a stack of pins.
  const stack = `3px -3px 0 -1px ${colors.muted}, 3px -3px 0 1px ${colors.panel}`;
  const face = element(
    'span',
    {
      display: 'grid',
      placeContent: 'center',
      minWidth: size,
      height: size,
      border: `${STROKE}px solid ${colors.panel}`,
      outline: cluster.selected ? `${STROKE}px solid ${colors.text}` : '',
      boxShadow: cluster.pins.length > 1 ? stack : '',
      background: `linear-gradient(90deg, ${stripes.join()})`,
      color: colors.panel,
      font: PIXEL_TYPE,
    },
    cluster.text,
  );
  const button = element('button', {
    display: 'grid',
    placeItems: 'center',
    width: '100%',
    height: '100%',
    padding: '0',
    border: '0',
    background: 'none',
    cursor: 'pointer',
  });
  button.setAttribute('aria-label', label);
  button.append(face);
  return marker(cluster, button, [TOUCH_SIZE, TOUCH_SIZE], { zIndexOffset: 1000 });
}

function widthOf(name: string): number {
  const hangul = name.match(/[가-힣]/g)?.length ?? 0;
  return hangul * LETTER_WIDTH.hangul + (name.length - hangul) * LETTER_WIDTH.latin;
}

/** The names of plain pins, then of districts: those in view that find room clear of everything else. */
export function namesLayer(
  map: L.Map,
  language: Language,
  clusters: Cluster[],
  centre: Point,
): L.Layer {
  const places = [
    ...clusters
      .filter(({ text }) => !text)
      .map(({ lat, lng, pins }) => ({
        lat,
        lng,
        name: shortenText(pins[0].label, COURT_NAME_LETTERS),
        color: colors.text,
      })),
    ...DISTRICTS.map((district) => ({
      ...district,
      name: districtName(district, language),
      color: colors.muted,
    })),
  ];
  const boxAround = (middle: L.Point, width: number, height: number): L.Bounds =>
    L.bounds(middle.subtract([width / 2, height / 2]), middle.add([width / 2, height / 2]));
  const taken = [...clusters, centre].map((at) =>
    boxAround(map.latLngToContainerPoint(at), PIN_SIZE, PIN_SIZE),
  );
  const [view, frame] = [map.getBounds(), L.bounds([0, 0], map.getSize())];

  const names = places
    .filter((place) => view.contains(place))
    .flatMap(({ name, color, ...point }) => {
      const width = widthOf(name);
      const { x, y } = map.latLngToContainerPoint(point);
      const inset = width / 2 + 4;
      const shownX = Math.min(Math.max(x, inset), map.getSize().x - inset);
      const box = NAME_SHIFTS.map((shift) =>
        boxAround(L.point(shownX, y + shift), width, NAME_HEIGHT),
      ).find((place) => frame.contains(place) && !taken.some((other) => other.overlaps(place)));
      if (!box) return [];
      taken.push(boxAround(box.getCenter(), width + 2 * NAME_HEIGHT, 2 * NAME_HEIGHT));
      const style = {
        color,
        font: PIXEL_TYPE,
        textAlign: 'center',
        whiteSpace: 'nowrap',
        textShadow: `0 0 3px ${colors.panel}, 1px 1px 0 ${colors.panel}`,
      };
      const text = element('div', style, name);
      text.setAttribute('aria-hidden', 'true');
      const at = map.containerPointToLatLng(box.getCenter());
      return marker(at, text, [width, NAME_HEIGHT], { interactive: false });
    });
  return L.layerGroup(names);
}
