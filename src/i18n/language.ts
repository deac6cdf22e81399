import { getLocales } from 'expo-localization';
import { preferredLanguage } from '@core/language';
import type { Language } from '@core/language';
import { deviceStore } from '@/storage/stores';

const deviceLanguage = preferredLanguage(
  getLocales()
    .map(({ languageCode }) => languageCode)
    .join(),
);

/** Null follows the device. */
export const useLanguageChoice = deviceStore<{ chosen: Language | null }>('language', {
  chosen: null,
});

export function currentLanguage(): Language {
  return useLanguageChoice.getState().chosen ?? deviceLanguage;
}

export function useLanguage(): Language {
  return useLanguageChoice(({ chosen }) => chosen ?? deviceLanguage);
}
