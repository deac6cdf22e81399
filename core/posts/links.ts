import { find } from 'linkifyjs';

export interface TextPart {
  text: string;
  isLink: boolean;
}

const WEB_ADDRESS = /^https?:\/\/[^/]/i;
/** Korean attaches a particle to an address with no space. Hangul after a slash, `=` or `_` is the address's own. */
const ATTACHED_PARTICLE = /(?<=[a-z\d])[가-힣]+$/i;
/** It may also run the word before straight into one. */
const BEFORE_ADDRESS = /(?=https?:\/\/)(?<=[가-힣])/i;

/** `text` in order, with its http and https addresses marked. Everything else stays text. */
export function splitLinks(text: string): TextPart[] {
  return text.split(BEFORE_ADDRESS).flatMap((piece) => {
    const parts: TextPart[] = [];
    let done = 0;
    for (const { value, start } of find(piece, 'url')) {
      if (!WEB_ADDRESS.test(value)) continue;
      const address = value.replace(ATTACHED_PARTICLE, '');
      parts.push(
        { text: piece.slice(done, start), isLink: false },
        { text: address, isLink: true },
      );
      done = start + address.length;
    }
    return [...parts, { text: piece.slice(done), isLink: false }].filter((part) => part.text);
  });
}
