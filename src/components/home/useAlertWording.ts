import type { Alert } from '@core/alerts/types';
import { districtByCode, districtName, nearestDistrict } from '@core/courts/districts';
import { alertStrings } from '@/i18n/alerts';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';

/** Monday first, so that the weekend stays together. 0 is Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

export const hourInWords = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

interface AlertWording {
  area(alert: Pick<Alert, 'districtCode' | 'lat' | 'lng'>): string;
  times(alert: Alert): string;
}

export function useAlertWording(): AlertWording {
  const words = useWords(alertStrings);
  const language = useLanguage();
  return {
    area(alert) {
      const district = alert.districtCode ? districtByCode(alert.districtCode) : undefined;
      if (district) return districtName(district, language);
      const nearest = nearestDistrict(alert);
      return nearest ? words.around(districtName(nearest, language)) : words.abroad;
    },
    times({ days, fromHour, toHour }) {
      const picked = WEEK.filter((day) => days.includes(day));
      return [
        picked.length === WEEK.length ? words.everyDay : picked.map(words.day).join(', '),
        toHour - fromHour === 24
          ? words.allDay
          : `${hourInWords(fromHour)} – ${hourInWords(toHour)}`,
      ].join(' · ');
    },
  };
}
