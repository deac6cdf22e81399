/** Where a player stands among those of the same level. */

export const LEAST_PEERS = 20;

/**
 * The share of peers at or around this value and above it, from 1 (the very top) to 99.
 * Those with the same value count as half ahead. `playersByValue` includes the player.
 */
export function topPercent(playersByValue: Map<number, number>, value: number): number {
  let [ahead, all] = [0, 0];
  for (const [theirs, players] of playersByValue) {
    all += players;
    if (theirs >= value) ahead += theirs > value ? players : players / 2;
  }
  return Math.min(99, Math.max(1, Math.round((100 * ahead) / all)));
}
