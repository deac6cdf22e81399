/** How well a game suits a card, with the reasons that the app puts into words. */
import type { Level, Position } from '../card/types';
import { DAY } from '../time';
import { levelGap } from './rules';
import { startOf } from './timing';
import type { Match, MatchedGame, MatchReason, RosterSummary } from './types';

/** Level outweighs the rest together: no roster makes another level's game the better one. */
const LEVEL_POINTS = [60, 15, 0];
const OVERALL_POINTS = 28;
const POSITION_POINTS = 12;
const EVEN_WITHIN = 7;
const GOOD_FROM = 78;
const FAIR_FROM = 35;
const BEST_MATCHES = 3;

export function matchOf(
  card: { level: Level; position: Position; overall: number },
  game: { level: Level; roster: RosterSummary; clash?: object | null },
): Match {
  const gap = levelGap(game.level, card.level);
  const { meanOverall, positions } = game.roster;
  const needed = !positions.includes(card.position);
  const rosterLead = (meanOverall ?? card.overall) - card.overall;

  const reasons: MatchReason[] = [{ kind: 'level', gap }];
  if (meanOverall !== null) {
    const lean = rosterLead > 0 ? 'stronger' : 'weaker';
    const fit = Math.abs(rosterLead) <= EVEN_WITHIN ? 'even' : lean;
    reasons.push({ kind: 'overall', fit, roster: meanOverall, mine: card.overall });
  }
  reasons.push({ kind: 'position', position: card.position, needed });
  if (game.clash) reasons.push({ kind: 'clash' });

  const levelPoints = LEVEL_POINTS[Math.abs(gap)] ?? 0;
  const score =
    game.clash || levelPoints === 0
      ? 0
      : levelPoints +
        Math.max(0, OVERALL_POINTS - Math.abs(rosterLead)) +
        (needed ? POSITION_POINTS : 0);
  const belowGood = score >= FAIR_FROM ? 'fair' : 'poor';
  return { grade: score >= GOOD_FROM ? 'good' : belowGood, score, reasons };
}

/** The few to offer: each day of waiting and each kilometre costs a point, and a series counts once. */
export function bestMatches(games: MatchedGame[], now: number): MatchedGame[] {
  const appeal = (game: MatchedGame): number =>
    game.match.score - (startOf(game) - now) / DAY - (game.distanceM ?? 0) / 1000;
  const best = new Map<string, MatchedGame>();
  for (const game of [...games].sort((one, other) => appeal(other) - appeal(one))) {
    const key = game.seriesId ?? game.id;
    if (game.match.grade !== 'poor' && !best.has(key)) best.set(key, game);
  }
  return [...best.values()].slice(0, BEST_MATCHES);
}
