import * as yup from 'yup';
import { LEVELS } from '../card/types';
import {
  choice,
  exactText,
  flag,
  id,
  instant,
  latitude,
  longitude,
  text,
  wholeNumber,
} from '../fields';
import { pagingFields } from '../pagingFields';
import { FORMATS, MY_GAMES_LISTS, RADII_KM, SERIES_SCOPES } from './types';

export const DURATION_MIN = { least: 30, most: 240 } as const;
export const CAPACITY = { least: 2, most: 20 } as const;
export const MAX_WEEKS = 12;
const MAX_FEE_KRW = 1_000_000;
export const HOME_TIME_ZONE = 'Asia/Seoul';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneField = exactText()
  .test(
    'zone',
    { en: 'Give a time zone, like Asia/Seoul.', ko: 'Asia/Seoul처럼 시간대를 입력해 주세요.' },
    (name) => name === undefined || isTimeZone(name),
  )
  .default(HOME_TIME_ZONE);

export const radiusField = wholeNumber(1, 10)
  .oneOf(RADII_KM, { en: 'Choose 1, 3, 5 or 10 km.', ko: '1, 3, 5, 10km 중에서 골라 주세요.' })
  .required();

/** What a host can edit. Whether `startAt` is too soon or too far is `startProblem`'s to say. */
const gameFields = yup.object({
  courtId: id().required({ en: 'Pick a court.', ko: '코트를 골라 주세요.' }),
  title: text(2, 60).required(),
  level: choice(LEVELS).required(),
  startAt: instant().required(),
  durationMin: wholeNumber(DURATION_MIN.least, DURATION_MIN.most).required(),
  capacity: wholeNumber(CAPACITY.least, CAPACITY.most).required(),
  format: choice(FORMATS).required(),
  note: text(0, 1000),
  autoApprove: flag(),
  feeKrw: wholeNumber(0, MAX_FEE_KRW).nullable(),
});

export const gameSchema = gameFields.shape({
  /** How many weekly games in all, at the same wall-clock time in `timeZone`. */
  weeks: wholeNumber(1, MAX_WEEKS).default(1),
  timeZone: timeZoneField,
  /** A past game whose roster is invited. */
  inviteFrom: id(),
});

const scopeField = choice(SERIES_SCOPES).default('one');

export const gameEditSchema = gameFields.partial().shape({
  title: text(2, 60).min(1, { en: 'Fill this in.', ko: '필수 항목이에요.' }),
  scope: scopeField,
});

export const cancelSchema = yup.object({ scope: scopeField });

export const joinSchema = yup.object({ acceptLevelGap: flag(), waitlist: flag() });

export const announcementSchema = yup.object({ body: text(1, 500).required() });

export const searchSchema = yup.object({
  lat: latitude().required(),
  lng: longitude().required(),
  radiusKm: radiusField,
  level: choice(LEVELS),
  myLevel: flag(),
  from: instant(),
  to: instant(),
  includeFull: flag(),
  courtId: id(),
  overview: flag(),
  ...pagingFields,
});

export const myGamesSchema = yup.object({
  when: choice(MY_GAMES_LISTS).default('upcoming'),
  ...pagingFields,
});

export type GameFields = yup.InferType<typeof gameFields>;
export type GameInput = yup.InferType<typeof gameSchema>;
export type GameEdit = yup.InferType<typeof gameEditSchema>;
export type SearchQuery = yup.InferType<typeof searchSchema>;
