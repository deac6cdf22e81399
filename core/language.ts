/** Everything a person reads is written in both languages side by side, so neither can go missing. */

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Phrase = Record<Language, string>;

/** The first of our languages in a preference list such as `ko-KR,ko;q=0.9,en;q=0.8`. */
export function preferredLanguage(preferences: string | undefined): Language {
  return /\b(ko|en)\b/i.exec(preferences ?? '')?.[1]?.toLowerCase() === 'ko' ? 'ko' : 'en';
}
