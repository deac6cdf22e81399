import type { Language } from '../language';

export const MAX_PRICE_KRW = 10_000_000;

const TYPED_PRICE = /^₩?\s*(\d+|\d{1,3}(?:,\d{3})+)\s*원?$/;

/** Reads `35000`, `35,000` and `35,000원`. Undefined for an empty box, and NaN for anything else. */
export function parsePrice(typed: string): number | undefined {
  const text = typed.normalize('NFKC').trim();
  return text ? Number(TYPED_PRICE.exec(text)?.[1]?.replaceAll(',', '')) : undefined;
}

export function priceInWords(priceKrw: number, language: Language): string {
  if (priceKrw === 0) return language === 'ko' ? '나눔' : 'Free';
  const digits = String(priceKrw).replace(/\B(?=(\d{3})+$)/g, ',');
  return language === 'ko' ? `${digits}원` : `₩${digits}`;
}
