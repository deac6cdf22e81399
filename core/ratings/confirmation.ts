/** What co-players' answers add up to. None of it changes the player's own numbers. */
import { ATTRIBUTES, LEVELS } from '../card/types';
import type { Attribute, Confirmation, Level } from '../card/types';
import type { LevelFeel } from './types';

const QUORUM = 3;
/** One person's opinion confirms nothing. */
const LEAST_MENTIONS = 2;

/** Over each rater's latest answers: how many people answered, and how many said each thing. */
export type Tally = Partial<Record<'people' | LevelFeel | Attribute, number>>;

function levelVotes({ lower = 0, right = 0, higher = 0 }: Tally): 'too-few' | 'agree' | 'disagree' {
  if (lower + right + higher < QUORUM) return 'too-few';
  return lower + higher > right ? 'disagree' : 'agree';
}

export function confirmationOf(tally: Tally): Confirmation {
  const confirmed =
    (tally.people ?? 0) < QUORUM
      ? []
      : ATTRIBUTES.filter((name) => (tally[name] ?? 0) >= LEAST_MENTIONS);
  return {
    level: levelVotes(tally) === 'agree' ? (tally.right ?? 0) : 0,
    attributes: Object.fromEntries(confirmed.map((name) => [name, tally[name]])),
  };
}

/** Undefined off either end of the scale. */
export function levelThatFelt(level: Level, feel: LevelFeel): Level | undefined {
  return LEVELS[LEVELS.indexOf(level) + { lower: -1, right: 0, higher: 1 }[feel]];
}

/** For the owner's eyes only: where most co-players would put them, if that is elsewhere. */
export function levelSuggestedBy(tally: Tally, level: Level): Level | null {
  const { lower = 0, higher = 0 } = tally;
  if (levelVotes(tally) !== 'disagree' || lower === higher) return null;
  return levelThatFelt(level, lower > higher ? 'lower' : 'higher') ?? null;
}
