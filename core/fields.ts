/**
 * The building blocks of every input schema. Each refuses with a phrase in both languages, and
 * none guesses: yup's own casting would read "1 0" as 10 and 5 as "5".
 */
import * as yup from 'yup';
import type { Phrase } from './language';
import { tidyText, visibleLength } from './text';

/** Stops one character with thousands of combining marks from passing a length limit. */
const CODE_UNITS_PER_CHARACTER = 16;
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT_PATTERN = /^(2\d{3}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

const keepAsSent = (_cast: unknown, sent: unknown): unknown => sent;

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export function lengthPhrase(min: number, max: number): Phrase {
  const most = max.toLocaleString('en');
  return min > 1
    ? { en: `Use ${min} to ${most} characters.`, ko: `${min}~${most}자로 입력해 주세요.` }
    : { en: `Use at most ${most} characters.`, ko: `${most}자까지 쓸 수 있어요.` };
}

/** Text kept exactly as sent, such as a password or a token. */
export function exactText(): yup.StringSchema<string | undefined> {
  return yup
    .string()
    .transform(keepAsSent)
    .test(
      'storable',
      {
        en: 'This holds a character that cannot be stored. Retype it.',
        ko: '저장할 수 없는 문자가 있어요. 다시 입력해 주세요.',
      },
      (value) => !value || !UNSTORABLE.test(value),
    );
}

/** Trimmed NFC text, measured as a person sees it. Empty passes unless `.required()` is added. */
export function text(min: number, max: number): yup.StringSchema<string | undefined> {
  return exactText()
    .transform((value: unknown) => (typeof value === 'string' ? tidyText(value) : value))
    .test('length', lengthPhrase(min, max), (value) => {
      if (!value) return true;
      if (value.length > max * CODE_UNITS_PER_CHARACTER) return false;
      const length = visibleLength(value);
      return length >= min && length <= max;
    })
    .meta({ jsonSchema: { minLength: min, maxLength: max } });
}

function rangePhrase(min: number, max: number, whole: boolean): Phrase {
  const [from, to] = [min.toLocaleString('en'), max.toLocaleString('en')];
  return {
    en: `Enter a ${whole ? 'whole ' : ''}number from ${from} to ${to}.`,
    ko: `${from}부터 ${to}까지의 ${whole ? '정수' : '숫자'}를 입력해 주세요.`,
  };
}

/** Query strings carry only text, so there, and only there, plain digits count as a number. */
function numberAsSent(
  _cast: unknown,
  sent: unknown,
  _schema: unknown,
  options?: { context?: { fromQuery?: boolean } },
): unknown {
  const isDigits = typeof sent === 'string' && /^-?\d+(\.\d+)?(e-?\d+)?$/.test(sent);
  return options?.context?.fromQuery && isDigits ? Number(sent) : sent;
}

export function decimal(
  min: number,
  max: number,
  phrase = rangePhrase(min, max, false),
): yup.NumberSchema<number | undefined> {
  return yup.number().transform(numberAsSent).typeError(phrase).min(min, phrase).max(max, phrase);
}

export function wholeNumber(min: number, max: number): yup.NumberSchema<number | undefined> {
  const phrase = rangePhrase(min, max, true);
  return decimal(min, max, phrase).integer(phrase);
}

export function flag(): yup.BooleanSchema<boolean | undefined> {
  return yup
    .boolean()
    .transform((cast: unknown, sent: unknown, _schema, options) =>
      options?.context?.fromQuery ? cast : sent,
    );
}

export function choice<Option extends string>(
  options: readonly Option[],
): yup.StringSchema<Option | undefined> {
  const list = options.join(', ');
  return yup
    .string<Option>()
    .transform(keepAsSent)
    .oneOf(options, { en: `Choose one of: ${list}.`, ko: `다음 중에서 골라 주세요: ${list}` });
}

export function id(): yup.StringSchema<string | undefined> {
  return exactText().matches(ID_PATTERN, {
    message: { en: 'This is not a known id.', ko: '알 수 없는 ID예요.' },
  });
}

function isInstant(value: string): boolean {
  const day = INSTANT_PATTERN.exec(value)?.[1];
  if (!day || Number.isNaN(Date.parse(value))) return false;
  // Date.parse rolls 30 February over into March.
  return new Date(day).toISOString().startsWith(day);
}

/** An ISO 8601 time with its zone. It stays a string, as it travels. */
export function instant(): yup.StringSchema<string | undefined> {
  return exactText()
    .transform((value: unknown, _sent, _schema, options) =>
      // A query string reads the bare plus of +09:00 as a space.
      options?.context?.fromQuery && typeof value === 'string'
        ? value.replace(/ (?=\d\d:\d\d$)/, '+')
        : value,
    )
    .test(
      'instant',
      {
        en: 'Give a date and time with its zone, like 2027-01-10T19:30:00+09:00.',
        ko: '2027-01-10T19:30:00+09:00처럼 시간대가 있는 날짜와 시간을 입력해 주세요.',
      },
      (value) => value == null || isInstant(value),
    )
    .meta({ jsonSchema: { format: 'date-time' } });
}

export function listOf<Item>(
  item: yup.ISchema<Item>,
  min: number,
  max: number,
): yup.ArraySchema<Item[] | undefined, yup.AnyObject> {
  const phrase =
    min > 0
      ? { en: `Add ${min} to ${max}.`, ko: `${min}~${max}개를 넣어 주세요.` }
      : { en: `Add at most ${max}.`, ko: `${max}개까지 넣을 수 있어요.` };
  return yup.array(item).min(min, phrase).max(max, phrase);
}

export const latitude = (): yup.NumberSchema<number | undefined> => decimal(-90, 90);
export const longitude = (): yup.NumberSchema<number | undefined> => decimal(-180, 180);
