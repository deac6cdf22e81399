/** The whole player. A pose is a few joints, so every look can strike every pose. */
import type { Look } from '@core/card/look';
import type { Playstyle } from '@core/card/types';
import { drawBust, legendOf } from './bust';
import type { Paints } from './bust';
import { Canvas } from './canvas';
import type { Point, Shape } from './canvas';

/** The elbow then the hand, or the knee then the ankle. */
type Limb = readonly [middle: Point, end: Point];

interface Pose {
  /** Pixels above the floor line for a jump, or below it for a crouch. */
  rise: number;
  arms: readonly [left: Limb, right: Limb];
  legs: readonly [left: Limb, right: Limb];
  ball?: Point;
}

// prettier-ignore
const POSES: Record<Playstyle, Pose> = {
  shooter:     { rise: 2,  arms: [[[-11, 11], [-10, 4]], [[10, 7], [11, 0]]],   legs: [[[-3, 27], [-2, 32]], [[3, 27], [3, 32]]], ball: [14, -8] },
  slasher:     { rise: 5,  arms: [[[-11, 15], [-15, 13]], [[11, 9], [13, 4]]],  legs: [[[-4, 28], [-6, 33]], [[9, 22], [8, 27]]], ball: [13, -2] },
  playmaker:   { rise: -1, arms: [[[-11, 12], [-14, 7]], [[10, 16], [12, 19]]], legs: [[[-5, 27], [-6, 31]], [[4, 27], [4, 31]]], ball: [13, 27] },
  lockdown:    { rise: -3, arms: [[[-11, 15], [-15, 11]], [[11, 16], [15, 18]]], legs: [[[-8, 25], [-9, 29]], [[8, 25], [9, 29]]] },
  rebounder:   { rise: 2,  arms: [[[-10, 4], [-5, -6]], [[10, 4], [5, -6]]],    legs: [[[-6, 26], [-9, 30]], [[6, 26], [9, 30]]], ball: [0, -7] },
  'all-round': { rise: 0,  arms: [[[-10, 16], [-7, 20]], [[11, 16], [13, 11]]], legs: [[[-3, 27], [-4, 32]], [[3, 27], [4, 32]]], ball: [13, 4] },
};

const BALL = [
  '..BBbBB..',
  '.bBBbBBb.',
  'BBbBbBbBB',
  'BBbBbBbBB',
  'bbbbbbbbb',
  'BBbBbBbBB',
  'BBbBbBbBB',
  '.bBBbBBb.',
  '..BBbBB..',
];
const LEFT_SHOE = ['..WWW', '.JJWJ', 'JJJJJ', 'WWWWW'];
const RIGHT_SHOE = ['WWW..', 'JWJJ.', 'JJJJJ', 'WWWWW'];

/** Three by five, row after row. */
const DIGITS = [
  'NNN N.N N.N N.N NNN',
  '.N. NN. .N. .N. NNN',
  'NNN ..N NNN N.. NNN',
  'NNN ..N .NN ..N NNN',
  'N.N N.N NNN ..N ..N',
  'NNN N.. NNN ..N NNN',
  'NNN N.. NNN N.N NNN',
  'NNN ..N ..N .N. .N.',
  'NNN N.N NNN N.N NNN',
  'NNN N.N NNN ..N NNN',
];

function between([fromX, fromY]: Point, [toX, toY]: Point, share: number): Point {
  return [Math.round(fromX + (toX - fromX) * share), Math.round(fromY + (toY - fromY) * share)];
}

function drawLeg(canvas: Canvas, [knee, ankle]: Limb, side: number, paints: Paints): void {
  const hip: Point = [3 * side, 23];
  canvas.stroke(hip, knee, 3, paints.S);
  canvas.stroke(knee, ankle, 3, paints.S);
  canvas.stroke(hip, between(hip, knee, 0.45), 5, paints.T);
  canvas.stroke(hip, between(hip, knee, 0.25), 5, side < 0 ? paints.J : paints.j);
  const [x, y] = ankle;
  canvas.stamp([side < 0 ? x - 3 : x - 1, y - 1], side < 0 ? LEFT_SHOE : RIGHT_SHOE, paints);
}

function drawArm(
  canvas: Canvas,
  [elbow, hand]: Limb,
  side: number,
  look: Look,
  paints: Paints,
): void {
  const shoulder: Point = [7 * side, 13];
  const wrist = between(elbow, hand, 0.5);
  canvas.stroke(shoulder, elbow, 3, paints.S);
  canvas.stroke(elbow, hand, 3, paints.S);
  if (look.accessory === 'wristbands') canvas.stroke(wrist, wrist, 3, paints.T);
  if (look.accessory === 'sleeve' && side > 0) {
    canvas.stroke(between(shoulder, elbow, 0.5), elbow, 3, paints.T);
    canvas.stroke(elbow, wrist, 3, paints.T);
  }
}

function drawNumber(canvas: Canvas, number: number, paints: Paints): void {
  const digits = String(number).split('');
  digits.forEach((digit, place) => {
    const rows = DIGITS[Number(digit)]?.split(' ') ?? [];
    canvas.stamp([1 - 2 * digits.length + 4 * place, 15], rows, paints);
  });
}

/** The shapes stand on the floor once they are moved up by `rise`. */
export function figureOf(look: Look, playstyle: Playstyle): { shapes: Shape[]; rise: number } {
  const [canvas, paints] = [new Canvas(), legendOf(look)];
  const { rise, arms, legs, ball } = POSES[playstyle];
  canvas.fill([-5, 22], 11, 2, paints.J);
  legs.forEach((leg, index) => drawLeg(canvas, leg, index * 2 - 1, paints));
  arms.forEach((arm, index) => drawArm(canvas, arm, index * 2 - 1, look, paints));
  drawBust(canvas, look, paints);
  drawNumber(canvas, look.number, paints);
  if (ball) canvas.stamp([ball[0] - 4, ball[1] - 4], BALL, paints);
  return { shapes: canvas.toShapes(paints.O), rise };
}
