/** A game while it is being typed: its defaults, and what it becomes when sent. */
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { Level } from '@core/card/types';
import { isTooFar } from '@core/games/rules';
import { cutOffOf } from '@core/games/timing';
import type { Format, Game, SeriesScope } from '@core/games/types';
import { parsePrice } from '@core/market/price';
import { HOUR } from '@core/time';

export interface GameDraft {
  courtId: string | undefined;
  title: string;
  level: Level;
  startAt: string;
  durationMin: number;
  capacity: number;
  format: Format;
  note: string;
  autoApprove: boolean;
  /** As typed. */
  feeKrw: string;
  weeks: number;
  scope: SeriesScope;
}

export const TITLE_LIMIT = 60;
export const USUAL_CAPACITY: Record<Format, number> = { '3v3': 6, '5v5': 10, free: 12 };
const AFTER_WORK = { hours: 19, minutes: 0, seconds: 0, milliseconds: 0 };
/** A suggested start leaves players at least this long to join. */
const TIME_TO_FILL = HOUR;

function firstOpenStart(from: Date, everyDays: number, now: number): string {
  let startAt = from;
  while (cutOffOf({ startAt }) < now + TIME_TO_FILL) startAt = addDays(startAt, everyDays);
  return startAt.toISOString();
}

export function freshDraft(myLevel: Level, courtId: string | undefined, now: number): GameDraft {
  return {
    courtId,
    title: '',
    level: myLevel,
    startAt: firstOpenStart(set(now, AFTER_WORK), 1, now),
    durationMin: 120,
    capacity: USUAL_CAPACITY['5v5'],
    format: '5v5',
    note: '',
    autoApprove: false,
    feeKrw: '',
    weeks: 1,
    scope: 'one',
  };
}

export function draftOf(game: Game): GameDraft {
  const { title, level, startAt, durationMin, capacity, format, note, autoApprove } = game;
  return {
    title,
    level,
    startAt,
    durationMin,
    capacity,
    format,
    note,
    autoApprove,
    courtId: game.court.id,
    feeKrw: game.feeKrw ? String(game.feeKrw) : '',
    weeks: 1,
    scope: 'one',
  };
}

/** The same game on the same weekday and time, as soon as there is time to fill it. */
export function rematchDraft(game: Game, myLevel: Level, now: number): GameDraft {
  return {
    ...draftOf(game),
    level: isTooFar(game.level, myLevel) ? myLevel : game.level,
    startAt: firstOpenStart(addDays(game.startAt, 7), 7, now),
  };
}

/** Keeps the time when a day is picked, and the day when a time is. */
export function withPicked(startAt: string, mode: 'date' | 'time', picked: Date): string {
  const [day, time] = mode === 'date' ? [picked, new Date(startAt)] : [new Date(startAt), picked];
  const clock = { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 };
  return set(day, clock).toISOString();
}

export function inputOf(draft: GameDraft): Record<string, unknown> {
  return { ...draft, feeKrw: parsePrice(draft.feeKrw) ?? null };
}

/** Only what the host changed, so that an edit to a series leaves each game's other details alone. */
export function changesOf(draft: GameDraft, original: GameDraft): Record<string, unknown> {
  const before = inputOf(original);
  const changed = Object.entries(inputOf(draft)).filter(([name, value]) => value !== before[name]);
  return Object.fromEntries(changed);
}
