/** The riverside court behind the player, in the figure's coordinates. */
import type { Frame } from '@core/card/honours';
import { artColors, frameColors } from '@/theme/spriteColors';
import type { Shape } from './canvas';

type Box = readonly [x: number, y: number, width: number, height: number];

export const COURT_BOX = { left: -70, top: -16, width: 140, height: 56 } as const;
const HORIZON = 29;
const { left, top, width } = COURT_BOX;

/** The left edge, width and height of each building. */
// prettier-ignore
const BUILDINGS = [[-68, 8, 12], [-58, 7, 17], [-49, 9, 9], [-39, 7, 13], [-22, 8, 11], [-13, 9, 7], [6, 7, 9], [14, 7, 15], [22, 9, 8], [38, 7, 18], [46, 9, 11], [57, 9, 15]] as const;
// prettier-ignore
const TOWER: Box[] = [[-33, 24, 12, 5], [-31, 22, 8, 2], [-28, 15, 2, 7], [-29, 12, 4, 3], [-27.5, 8, 1, 4]];
// prettier-ignore
const STARS = [[-40, 4], [21, -13], [42, -9], [-52, -8], [-44, -13], [33, -14], [52, -2], [19, -4]] as const;

function shape(color: string, boxes: readonly Box[]): Shape {
  return { color, path: boxes.map(([x, y, w, h]) => `M${x} ${y}h${w}v${h}h${-w}z`).join('') };
}

/** A band of sky whose top edge is dithered into the one above. */
function band(from: number): Box[] {
  const dither = Array.from({ length: width }, (_dot, x): Box => [
    left + x,
    from - 1 - (x % 2),
    1,
    1,
  ]);
  return [[left, from, width, HORIZON - from], ...dither];
}

function windowsOf([x, wide, tall]: (typeof BUILDINGS)[number]): Box[] {
  const windows: Box[] = [];
  for (let down = 2; down < tall - 1; down += 3) {
    for (let across = 1; across < wide - 1; across += 2) {
      if ((x * x + across * down + down) % 3 === 0)
        windows.push([x + across, HORIZON - tall + down, 1, 1]);
    }
  }
  return windows;
}

function starsOf(frame: Frame): Box[] {
  if (frame === 'gold') return STARS.map(([x, y]) => [x, y, 1, 1]);
  if (frame !== 'diamond') return [];
  return STARS.flatMap(([x, y]): Box[] => [
    [x - 1, y, 3, 1],
    [x, y - 1, 1, 3],
  ]);
}

// prettier-ignore
const HOOP = {
  pole: [[35, -2, 2, 35], [32, -1, 3, 1], [34, 32, 4, 2]],
  boardAndNet: [[31, -9, 1, 12], [25, 1, 1, 2], [27, 1, 1, 2], [29, 1, 1, 2], [26, 3, 1, 2], [28, 3, 1, 2], [27, 5, 1, 1]],
  rim: [[24, 0, 7, 1]],
} as const;

function drawCourt(frame: Frame): Shape[] {
  const { sky, city, lights, floor } = frameColors[frame];
  return [
    shape(sky[0], [[left, top, width, HORIZON - top]]),
    shape(sky[1], band(8)),
    shape(sky[2], band(19)),
    shape(city, [
      ...BUILDINGS.map(([x, wide, tall]): Box => [x, HORIZON - tall, wide, tall]),
      ...TOWER,
    ]),
    shape(lights, [...BUILDINGS.flatMap(windowsOf), [-28, 13, 2, 1], ...starsOf(frame)]),
    shape(floor[0], [[left, HORIZON, width, 11]]),
    shape(floor[1], [
      [left, HORIZON, width, 1],
      [-24, 30, 1, 3],
      [-23, 33, 2, 2],
      [-21, 35, 3, 2],
      [-18, 37, 6, 1],
      [-12, 38, 82, 1],
    ]),
    shape(artColors.castShadow, [
      [-11, 34, 23, 2],
      [-8, 36, 17, 1],
    ]),
    shape(artColors.outline, HOOP.pole),
    shape(artColors.white, HOOP.boardAndNet),
    shape(artColors.ball, HOOP.rim),
  ];
}

const drawn: Partial<Record<Frame, Shape[]>> = {};

export function courtShapes(frame: Frame): Shape[] {
  return (drawn[frame] ??= drawCourt(frame));
}
