/** What a search means: every word of it appears somewhere, whatever its case, width or normal form. */
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldText, shortenText } from './text';

export const MAX_SEARCH_LENGTH = 100;

export function searchTermsOf(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter(Boolean);
}

export interface TextRun {
  text: string;
  matched: boolean;
}

/** `text` in runs that do and do not match, cut between characters and spelled as it was written. */
export function markMatches(text: string, query: string): TextRun[] {
  const characters = [...splitGraphemes(text)];
  const folded = characters.map(foldText);
  const haystack = folded.join('');
  const hits = new Uint8Array(haystack.length);
  for (const term of searchTermsOf(query)) {
    for (let at = haystack.indexOf(term); at >= 0; at = haystack.indexOf(term, at + term.length))
      hits.fill(1, at, at + term.length);
  }

  const runs: TextRun[] = [];
  let offset = 0;
  for (const [index, character] of characters.entries()) {
    const end = offset + (folded[index]?.length ?? 0);
    const matched = hits.subarray(offset, end).includes(1);
    const last = runs.at(-1);
    if (last?.matched === matched) last.text += character;
    else runs.push({ text: character, matched });
    offset = end;
  }
  return runs;
}

const SHOWN_BEFORE_MATCH = 24;
const SHOWN_IN_ALL = 300;

/** A few lines' worth of `text`, from shortly before its first match. */
export function aroundFirstMatch(text: string, query: string): TextRun[] {
  const line = text.replace(/\s+/g, ' ');
  const [first, second] = markMatches(line, query);
  const before = second && !first?.matched ? [...splitGraphemes(first?.text ?? '')] : [];
  const skipped = before.slice(0, -SHOWN_BEFORE_MATCH).join('').length;
  return markMatches(shortenText((skipped ? '…' : '') + line.slice(skipped), SHOWN_IN_ALL), query);
}
