/** A weekly series keeps its wall-clock time in the host's zone, across daylight saving. */
import { TZDate } from '@date-fns/tz';
import { addWeeks } from 'date-fns/addWeeks';
import type { FieldPhrases } from '../refusal';
import { startOf, startProblem } from './timing';

export function weeksAfter(startAt: string | Date, weeks: number, timeZone: string): Date {
  return new Date(addWeeks(new TZDate(startOf({ startAt }), timeZone), weeks).getTime());
}

/** What is wrong with a new game's times, by field, or null. */
export function scheduleProblems(
  { startAt, weeks, timeZone }: { startAt: string; weeks: number; timeZone: string },
  now: number,
): FieldPhrases | null {
  const problem = startProblem(startAt, now);
  if (problem) return { startAt: problem };
  if (weeks === 1 || !startProblem(weeksAfter(startAt, weeks - 1, timeZone), now)) return null;
  return {
    weeks: {
      en: 'The last game must start within 90 days. Repeat for fewer weeks.',
      ko: '마지막 게임도 90일 안에 시작해야 해요. 반복 횟수를 줄여 주세요.',
    },
  };
}
