/** Times in the device's zone, distances and prices, as each language writes them. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Language } from '@core/language';
import { HOUR, MINUTE } from '@core/time';
import { useLanguage } from './language';

type Time = string | number | Date;

export interface Formats {
  /** 19:30 */
  clock(time: Time): string;
  /** Today, Tomorrow, Yesterday, or Sun, Jan 10 */
  day(time: Time): string;
  dayAndClock(time: Time): string;
  /** 1 h 12 min */
  span(milliseconds: number): string;
  /** 2 h ago, then the day */
  ago(time: Time): string;
  distance(metres: number): string;
  won(amount: number): string;
}

const NEAR_DAYS: Record<Language, Record<number, string>> = {
  en: { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' },
  ko: { [-1]: '어제', 0: '오늘', 1: '내일' },
};
const UNITS = {
  en: { day: ' d', hour: ' h', minute: ' min', ago: 'ago', now: 'Just now' },
  ko: { day: '일', hour: '시간', minute: '분', ago: '전', now: '방금' },
};

function buildFormats(language: Language): Formats {
  const units = UNITS[language];
  const clock = (time: Time): string => new Date(time).toTimeString().slice(0, 5);
  const thisYear = new Intl.DateTimeFormat(language, {
    month: 'short',
    day: 'numeric',
    weekday: 'short',
  });
  const otherYear = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const number = new Intl.NumberFormat(language);

  const day = (time: Time): string => {
    const [date, today] = [new Date(time), new Date()];
    const daysAway = differenceInCalendarDays(date, today);
    return (
      NEAR_DAYS[language][daysAway] ??
      (Math.abs(daysAway) < 180 ? thisYear : otherYear).format(date)
    );
  };

  return {
    clock,
    day,
    dayAndClock: (time) => `${day(time)} ${clock(time)}`,
    span(milliseconds) {
      const minutes = Math.max(1, Math.ceil(milliseconds / MINUTE));
      const hours = Math.floor(minutes / 60);
      const parts =
        hours >= 24
          ? [
              [Math.floor(hours / 24), units.day],
              [hours % 24, units.hour],
            ]
          : [
              [hours, units.hour],
              [minutes % 60, units.minute],
            ];
      return parts
        .filter(([amount]) => amount)
        .map((part) => part.join(''))
        .join(' ');
    },
    ago(time) {
      const elapsed = Date.now() - new Date(time).getTime();
      if (elapsed < MINUTE) return units.now;
      if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)}${units.minute} ${units.ago}`;
      return elapsed < 24 * HOUR
        ? `${Math.floor(elapsed / HOUR)}${units.hour} ${units.ago}`
        : day(time);
    },
    distance: (metres) => `${(metres / 1000).toFixed(1)} km`,
    won: (amount) =>
      language === 'ko' ? `${number.format(amount)}원` : `₩${number.format(amount)}`,
  };
}

const built: Partial<Record<Language, Formats>> = {};

export function formatsFor(language: Language): Formats {
  return (built[language] ??= buildFormats(language));
}

export function useFormats(): Formats {
  return formatsFor(useLanguage());
}
