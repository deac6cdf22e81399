import { isToday } from 'date-fns/isToday';
import { endOf, startOf } from '@core/games/timing';
import type { Timed } from '@core/games/timing';
import { useFormats } from '@/i18n/formats';
import { gameRowStrings } from '@/i18n/gameRow';
import { useWords } from '@/i18n/strings';

const EVENING_FROM_HOUR = 18;

interface GameWording {
  /** Tonight 19:30 */
  start(game: Timed): string;
  /** Starts in 2 h, Under way */
  progress(game: Timed, now: number): string;
}

export function useGameWording(): GameWording {
  const words = useWords(gameRowStrings);
  const formats = useFormats();
  return {
    start(game) {
      const start = new Date(game.startAt);
      const tonight = isToday(start) && start.getHours() >= EVENING_FROM_HOUR;
      return tonight ? `${words.tonight} ${formats.clock(start)}` : formats.dayAndClock(start);
    },
    progress(game, now) {
      if (now < startOf(game)) return words.startsIn(formats.span(startOf(game) - now));
      return now < endOf(game) ? words.underWay : words.ended;
    },
  };
}
