/** What a card earns: its frame from overall, and its badges from games that were really played. */
import type { Player } from './types';

const FRAMES = [
  { frame: 'bronze', from: 10 },
  { frame: 'silver', from: 50 },
  { frame: 'gold', from: 70 },
  { frame: 'diamond', from: 85 },
] as const;

export type Frame = (typeof FRAMES)[number]['frame'];

export function frameOf(overall: number): Frame {
  return FRAMES.filter(({ from }) => overall >= from).at(-1)?.frame ?? 'bronze';
}

const MILESTONES = { played: [5, 25, 100], hosted: [3, 10, 50], onTime: [10, 50, 200] } as const;
/** Ten "on time" tags can come from one evening, so that badge also asks for a record. */
const PUNCTUAL = { leastGames: 5, gamesPerNoShow: 20 };

export type BadgeKind = keyof typeof MILESTONES;

export interface BadgeProgress {
  kind: BadgeKind;
  /** The highest milestone reached, and the one after it. */
  reached: number | undefined;
  next: number | undefined;
}

type History = Pick<Player, 'gamesPlayed' | 'gamesHosted' | 'tags' | 'etiquette'>;

export function badgesOf({ gamesPlayed, gamesHosted, tags, etiquette }: History): BadgeProgress[] {
  const reliable =
    gamesPlayed >= Math.max(PUNCTUAL.leastGames, etiquette.noShowCount * PUNCTUAL.gamesPerNoShow);
  const progress = (kind: BadgeKind, count: number): BadgeProgress => ({
    kind,
    reached: MILESTONES[kind].filter((milestone) => count >= milestone).at(-1),
    next: MILESTONES[kind].find((milestone) => count < milestone),
  });
  return [
    progress('played', gamesPlayed),
    progress('hosted', gamesHosted),
    progress('onTime', reliable ? tags['on-time'] : 0),
  ];
}
