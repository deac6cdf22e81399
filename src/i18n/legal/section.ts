import type { Phrase } from '@core/language';

export interface LegalSection {
  heading: Phrase;
  points: Phrase[];
}
