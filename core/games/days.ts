/** The date filter. Days are the device's own calendar days, so everything here is in local time. */

/** A named day moves with the calendar; a number is one fixed day, as the time of its midnight. */
export type DayFilter = 'any' | 'today' | 'tomorrow' | 'weekend' | number;

const SUNDAY = 0;
const SATURDAY = 6;

/** The midnight that begins the day `daysLater` after `time`'s. */
export function midnightOf(time: number, daysLater = 0): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + daysLater).getTime();
}

/** A fixed day gets its name as it comes close, and lapses once it is past. */
export function dayFilterAt(day: DayFilter, now: number): DayFilter {
  if (typeof day !== 'number') return day;
  const midnight = midnightOf(day);
  if (midnight < midnightOf(now)) return 'any';
  if (midnight === midnightOf(now)) return 'today';
  return midnight === midnightOf(now, 1) ? 'tomorrow' : midnight;
}

export function dayRange(day: DayFilter, now: number): { from?: string; to?: string } {
  if (day === 'any') return {};
  const weekday = new Date(now).getDay();
  const toSaturday = weekday === SUNDAY ? -1 : SATURDAY - weekday;
  const first =
    typeof day === 'number'
      ? midnightOf(day)
      : midnightOf(now, { today: 0, tomorrow: 1, weekend: toSaturday }[day]);
  const end = midnightOf(first, day === 'weekend' ? 2 : 1);
  return { from: new Date(first).toISOString(), to: new Date(end).toISOString() };
}
