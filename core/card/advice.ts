/** What the attributes suggest. It is only ever advice: the player chooses. */
import { ATTRIBUTES } from './types';
import type { Attribute, Attributes, Level, Playstyle } from './types';

const TYPICAL_OVERALL: Record<Level, readonly [least: number, most: number]> = {
  beginner: [10, 45],
  intermediate: [46, 74],
  advanced: [75, 100],
};
/** One point on every slider. */
const FAR_OFF = 10;

export function suggestLevel(overall: number): Level {
  if (overall <= TYPICAL_OVERALL.beginner[1]) return 'beginner';
  return overall <= TYPICAL_OVERALL.intermediate[1] ? 'intermediate' : 'advanced';
}

export function isLevelFarOff(level: Level, overall: number): boolean {
  const [least, most] = TYPICAL_OVERALL[level];
  return overall <= least - FAR_OFF || overall >= most + FAR_OFF;
}

/** The attribute that defines a style is named twice, so that it counts double. */
const STRENGTHS: [Playstyle, Attribute[]][] = [
  ['shooter', ['three', 'three', 'mid']],
  ['playmaker', ['pass', 'pass', 'dribble']],
  ['slasher', ['speed', 'speed', 'dribble']],
  ['lockdown', ['defense', 'defense', 'speed']],
  ['rebounder', ['stamina', 'stamina', 'defense']],
];
const CLEAR_LEAD = 0.8;

function meanOf(attributes: Attributes, names: readonly Attribute[]): number {
  return names.reduce((sum, name) => sum + attributes[name], 0) / names.length;
}

export function suggestPlaystyle(attributes: Attributes): Playstyle {
  let best = {
    playstyle: 'all-round' as Playstyle,
    mean: meanOf(attributes, ATTRIBUTES) + CLEAR_LEAD,
  };
  for (const [playstyle, names] of STRENGTHS) {
    const mean = meanOf(attributes, names);
    if (mean > best.mean) best = { playstyle, mean };
  }
  return best.playstyle;
}

export function weakestAttribute(attributes: Attributes): Attribute {
  return ATTRIBUTES.reduce((weakest, name) =>
    attributes[name] < attributes[weakest] ? name : weakest,
  );
}
