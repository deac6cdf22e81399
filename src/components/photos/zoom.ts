/** The geometry of pinching and panning a photo. Points are measured from the middle of its frame. */
import type { Size } from '@core/media/photos';

export interface Point {
  x: number;
  y: number;
}

/** The photo is scaled about its middle, then moved. */
export interface Zoom extends Point {
  scale: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

export const distanceBetween = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** Scales by `factor`, and brings the spot that was under `from` to `to`. */
export function zoomedAbout(zoom: Zoom, factor: number, from: Point, to: Point = from): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const grown = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * grown, y: to.y - (from.y - zoom.y) * grown };
}

/** One finger drags. Two drag and pinch. */
export function followFingers(zoom: Zoom, before: Point[], after: Point[]): Zoom {
  const [fromA, fromB = fromA] = before;
  const [toA, toB = toA] = after;
  if (!fromA || !fromB || !toA || !toB) return zoom;
  const middle = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
  const spread = distanceBetween(fromA, fromB);
  const factor = spread > 0 ? distanceBetween(toA, toB) / spread : 1;
  return zoomedAbout(zoom, factor, middle(fromA, fromB), middle(toA, toB));
}

/** No edge of the photo, which is `shown` large when unzoomed, is pulled in past its frame's. */
export function keptInFrame({ scale, x, y }: Zoom, shown: Size, frame: Size): Zoom {
  const slackX = Math.max(0, (shown.width * scale - frame.width) / 2);
  const slackY = Math.max(0, (shown.height * scale - frame.height) / 2);
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}
