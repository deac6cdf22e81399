/** Place names are spaced and hyphenated every way (뚝섬 한강공원, Gwangjin-gu), so search ignores both. */
import { foldText } from '../text';

export function searchKey(text: string): string {
  return foldText(text).replace(/[\s,-]+/g, '');
}

/** A place matches when its key holds every one of these. */
export function searchWords(query: string): string[] {
  return query.split(/\s+/).map(searchKey).filter(Boolean);
}
