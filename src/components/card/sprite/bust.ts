/** The head and shoulders. The top of the skull is y = 0, and the nose is x = 0. */
import type { Look } from '@core/card/look';
import { artColors, complexionColors, hairColors, jerseyColors } from '@/theme/spriteColors';
import { Canvas } from './canvas';
import type { Legend, Shape } from './canvas';

export type Paints = Record<
  'S' | 's' | 'H' | 'h' | 'J' | 'j' | 'N' | 'T' | 'O' | 'W' | 'L' | 'B' | 'b',
  string
>;

/** Skin, hair, jersey, number, trim, outline, white, lens and ball. Lower case is a shade. */
export function legendOf(look: Look): Paints {
  const [S, s] = complexionColors[look.skin];
  const [H, h] = hairColors[look.hairColor];
  const [J, j, N] = jerseyColors[look.jersey];
  const [T] = jerseyColors[look.trim];
  const { outline: O, white: W, lens: L, ball: B, seam: b } = artColors;
  return { S, s, H, h, J, j, N, T, O, W, L, B, b };
}

const HEAD = [
  '...SSSSSSS...',
  '..SSSSSSSSS..',
  '.SSSSSSSSSSs.',
  '.SSSSSSSSSSs.',
  '.SSSSSSSSSSs.',
  'SSSWOSSSOWSss',
  'SSSWOSSSOWSss',
  '.SSSSSSSSSSs.',
  '.SSSSSSSOSSs.',
  '..SSSOOOSSs..',
  '...sSSSSSs...',
];

const TORSO = [
  '..JTsssTJ..',
  'STJTSSSTJTS',
  'STJJTTTJJTS',
  'TJJJJJJJJJT',
  'JJJJJJJJJJj',
  'JJJJJJJJJJj',
  'JJJJJJJJJJj',
  'JJJJJJJJJJj',
  'JJJJJJJJJJj',
  'JJJJJJJJJjj',
  'TTTTTTTTTTT',
];

/** Nineteen pixels wide, from `top` down. */
const HAIR: Record<Look['hair'], { top: number; rows: string[] }> = {
  short: {
    top: -2,
    rows: [
      '.......H.HH.H......',
      '.....HHHHHHHHH.....',
      '....HHHHHHHHHHh....',
      '....HHHHHHHHHhh....',
      '....HhHhhHhhHhh....',
      '....h.........h....',
      '....h.........h....',
    ],
  },
  buzz: {
    top: 0,
    rows: [
      '......HHHHHHH......',
      '.....HHHHHHHHh.....',
      '....hhhhhhhhhhh....',
      '....h.........h....',
    ],
  },
  parted: {
    top: -2,
    rows: [
      '......HHHH.HH......',
      '....HHHHHHhHHHH....',
      '...HHHHHHHhHHHHh...',
      '...HHHHHHh.hHHHh...',
      '...HHHHhh...hHHh...',
      '...HHhh......hhh...',
      '....h.........h....',
    ],
  },
  curly: {
    top: -4,
    rows: [
      '......HH.HHHH......',
      '....HHHHHHHhHHH....',
      '...HHhHHHHHHHHHh...',
      '..HHHHHHhHHHHhHHh..',
      '..HHHHHHHHHHHHHHh..',
      '..HhHHhHHHhHHhHhh..',
      '..HHHh.......hHHh..',
      '..hHh.........hhh..',
      '...hh.........hh...',
    ],
  },
  bob: {
    top: -2,
    rows: [
      '......HHHHHHH......',
      '....HHHHHHHHHHH....',
      '...HHHHHHHHHHHHh...',
      '...HHHHHHHHHHHHh...',
      '..HHHHHHHHHHHHHHh..',
      '..HHHhhhh.hhhhHHh..',
      '..HHh.........hHh..',
      '..HHh.........hHh..',
      '..HHh.........hHh..',
      '..HHh.........hHh..',
      '..HHh.........hHh..',
      '...hhh.......hhh...',
    ],
  },
  ponytail: {
    top: -3,
    rows: [
      '..HHH..............',
      '.HHHHT.HHHHHH......',
      '.HHhTHHHHHHHHH.....',
      'HHh.HHHHHHHHHHh....',
      'HHh.HHHHHHHHHHh....',
      'HHh.HHhh...hhHh....',
      'HHh.Hh.......hh....',
      'Hh..h.........h....',
      'Hh.................',
      '.h.................',
    ],
  },
  bun: {
    top: -5,
    rows: [
      '........HHH........',
      '.......HHHHh.......',
      '.......HHHhh.......',
      '........TTT........',
      '.....HHHHHHHHH.....',
      '....HHHHHhHHHHh....',
      '....HHHHh.hHHHh....',
      '....HHhh...hhHh....',
      '....Hh.......hh....',
      '....h.........h....',
      '....h.........h....',
    ],
  },
  long: {
    top: -2,
    rows: [
      '......HHHHHHH......',
      '....HHHHHHHHHHH....',
      '...HHHHHHHHhHHHh...',
      '...HHHHHHHh.HHHh...',
      '...HHHHHhh...HHh...',
      '..HHHhh......hHHh..',
      '..HHh.........hHh..',
      '..HHh.........hHh..',
      '..HHh.........hHh..',
      '..HHh.........hHh..',
      '..HHh.........hHh..',
      '..HHHh.......hHHh..',
      '..HHHhh.....hhHHh..',
      '...HHh.......hHh...',
      '...HHh.......hHh...',
      '....h.........h....',
    ],
  },
  bald: { top: 0, rows: [] },
};

const GOGGLES = ['..TTTT.TTTT..', 'TTTLOTTTOLTTT', '..TLOT.TOLT..', '..TTTT.TTTT..'];

export function drawBust(canvas: Canvas, look: Look, legend: Legend): void {
  canvas.stamp([-5, 11], TORSO, legend);
  canvas.stamp([-6, 0], HEAD, legend);
  canvas.stamp([-9, HAIR[look.hair].top], HAIR[look.hair].rows, legend);
  if (look.accessory === 'headband') canvas.stamp([-5, 2], ['TTTTTJTTTTT', 'TTTTTJTTTTT'], legend);
  if (look.accessory === 'goggles') canvas.stamp([-6, 4], GOGGLES, legend);
}

export const BUST_VIEW = '-10.5 -6 22 22';

export function bustShapes(look: Look): Shape[] {
  const [canvas, legend] = [new Canvas(), legendOf(look)];
  canvas.stamp([-8, 12], ['.SS', 'SSS', 'SSs', 'SSs'], legend);
  canvas.stamp([6, 12], ['SS.', 'SSS', 'sSS', 'sSS'], legend);
  if (look.accessory === 'sleeve') canvas.fill([6, 14], 3, 2, legend.T);
  drawBust(canvas, look, legend);
  return canvas.toShapes(legend.O);
}
