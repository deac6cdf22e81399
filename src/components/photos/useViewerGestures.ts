/** Swipe, pinch, pan and double tap on the core responder system, which phones and browsers share. */
import { useRef, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import { fitInside } from '@core/media/photos';
import type { Size } from '@core/media/photos';
import { motionTimes } from '@/theme';
import { UNZOOMED, distanceBetween, followFingers, keptInFrame, zoomedAbout } from './zoom';
import type { Point, Zoom } from './zoom';

const TAP_SLOP = 10;
const DOUBLE_TAP_MS = 300;
const STEP_SCALE = 2.5;
const TURN_DISTANCE = 48;
const CLOSE_DISTANCE = 120;
const MIDDLE: Point = { x: 0, y: 0 };

interface ViewerOptions {
  count: number;
  start: number;
  /** The frame fills the window. */
  frame: Size;
  /** The size of each photo that has loaded. */
  sizes: Record<number, Size>;
  onClose(): void;
}

interface Viewer {
  index: number;
  isZoomed: boolean;
  /** `place` counts photos, so it lies between two whole numbers during a swipe. */
  motion: Record<'place' | 'scale' | 'x' | 'y', Animated.Value>;
  handlers: GestureResponderHandlers;
  turnTo(index: number): void;
  toggleZoom(): void;
}

interface Stroke {
  origin: Point;
  fingers: Point[];
  moved: Point;
  /** The stroke moves the photo within its frame, and so is no swipe. */
  zooms: boolean;
}

export function useViewerGestures({ count, start, frame, sizes, onClose }: ViewerOptions): Viewer {
  const [index, setIndex] = useState(start);
  const [isZoomed, setZoomed] = useState(false);
  const [motion] = useState(() => ({
    place: new Animated.Value(start),
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));
  const zoom = useRef(UNZOOMED);
  const stroke = useRef<Stroke>(undefined);
  const lastTapAt = useRef(0);

  const show = (wanted: Zoom): void => {
    zoom.current = keptInFrame(wanted, fitInside(sizes[index] ?? frame, frame), frame);
    for (const part of ['scale', 'x', 'y'] as const) motion[part].setValue(zoom.current[part]);
    setZoomed(zoom.current.scale > 1);
  };
  const toggleZoomAt = (point: Point): void =>
    show(zoom.current.scale > 1 ? UNZOOMED : zoomedAbout(UNZOOMED, STEP_SCALE, point));
  const turnTo = (wanted: number): void => {
    const toValue = Math.min(count - 1, Math.max(0, wanted));
    show(UNZOOMED);
    setIndex(toValue);
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      const duration = reduced ? 0 : motionTimes.short;
      Animated.timing(motion.place, { toValue, duration, useNativeDriver: false }).start();
    });
  };

  const fingersOf = ({ nativeEvent }: GestureResponderEvent): Point[] =>
    nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - frame.width / 2,
      y: pageY - frame.height / 2,
    }));

  const begin = (event: GestureResponderEvent): void => {
    const fingers = fingersOf(event);
    const origin = fingers[0] ?? MIDDLE;
    stroke.current = { origin, fingers, moved: MIDDLE, zooms: zoom.current.scale > 1 };
  };
  const move = (event: GestureResponderEvent): void => {
    const fingers = fingersOf(event);
    const [first] = fingers;
    if (!stroke.current || !first) return;
    const { origin, fingers: before } = stroke.current;
    const moved = { x: first.x - origin.x, y: first.y - origin.y };
    const zooms = stroke.current.zooms || fingers.length > 1;
    stroke.current = { origin, fingers, moved, zooms };
    motion.place.setValue(zooms ? index : index - moved.x / frame.width);
    if (zooms && fingers.length === before.length)
      show(followFingers(zoom.current, before, fingers));
    else if (!zooms) motion.y.setValue(moved.y > Math.abs(moved.x) ? moved.y : 0);
  };
  const end = (): void => {
    if (!stroke.current) return;
    const { origin, moved, zooms } = stroke.current;
    stroke.current = undefined;
    if (distanceBetween(moved, MIDDLE) < TAP_SLOP) {
      const isSecond = Date.now() - lastTapAt.current < DOUBLE_TAP_MS;
      lastTapAt.current = isSecond ? 0 : Date.now();
      if (isSecond) {
        motion.place.setValue(index);
        return toggleZoomAt(origin);
      }
    }
    if (zooms) return;
    if (moved.y > Math.max(CLOSE_DISTANCE, Math.abs(moved.x))) return onClose();
    turnTo(Math.abs(moved.x) > TURN_DISTANCE ? index - Math.sign(moved.x) : index);
  };

  return {
    index,
    isZoomed,
    motion,
    turnTo,
    toggleZoom: () => toggleZoomAt(MIDDLE),
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: begin,
      onResponderMove: move,
      onResponderRelease: end,
      onResponderTerminate: end,
    },
  };
}
