import { ATTRIBUTES } from './types';
import type { Attributes } from './types';

/** The mean of the seven attributes, times ten: 10 to 100. */
export function overallOf(attributes: Attributes): number {
  const total = ATTRIBUTES.reduce((sum, attribute) => sum + attributes[attribute], 0);
  return Math.round((total * 10) / ATTRIBUTES.length);
}
