import { parsePhoneNumberFromString } from 'libphonenumber-js';

const KOREAN_MOBILE = /^1[016-9]/;

/** The one spelling (E.164) of a number that can take a text. With no country code, it is Korean. */
export function mobileNumberIn(typed: string): string | undefined {
  const number = parsePhoneNumberFromString(typed, { defaultCountry: 'KR', extract: false });
  if (!number?.isValid() || number.ext) return undefined;
  return number.country !== 'KR' || KOREAN_MOBILE.test(number.nationalNumber)
    ? number.number
    : undefined;
}
