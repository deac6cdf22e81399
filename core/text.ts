/** How typed text is stored, measured and matched. */
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export function tidyText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Counts what a person sees: 🏀 and a decomposed 농 are one character each. */
export function visibleLength(text: string): number {
  return countGraphemes(text);
}

/** Cuts between characters, never inside one. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const kept: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (kept.length === maxLength) return `${kept.join('').trimEnd()}…`;
    kept.push(character);
  }
  return text;
}

/** One spelling for text that differs only in letter case, width or normal form. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toUpperCase().toLowerCase().normalize('NFKC');
}
