import * as yup from 'yup';
import { decimal, flag, latitude, longitude, text } from '../fields';
import { pagingFields } from '../pagingFields';

const COURT_NAME_LENGTH = { min: 1, max: 80 };
const COURT_ADDRESS_LENGTH = 200;
/** Maps end here, and so does the radius search. */
export const MAX_COURT_LATITUDE = 85;
/** A new court this close to a known one is probably the same court. */
export const SAME_COURT_M = 150;

export const courtSchema = yup.object({
  name: text(COURT_NAME_LENGTH.min, COURT_NAME_LENGTH.max).required(),
  lat: decimal(-MAX_COURT_LATITUDE, MAX_COURT_LATITUDE).required(),
  lng: longitude().required(),
  addressText: text(0, COURT_ADDRESS_LENGTH).default(''),
  indoor: flag().default(false),
});

const WHOLE_POINT = {
  en: 'Give lat and lng together.',
  ko: 'lat과 lng를 함께 보내 주세요.',
};

const pointPart = (field: yup.NumberSchema<number | undefined>): typeof field =>
  field.test('point', WHOLE_POINT, (value, { parent }) => {
    const { lat, lng, radiusKm } = parent as Record<string, unknown>;
    return value !== undefined || (lat ?? lng ?? radiusKm) === undefined;
  });

/** With a point the list is nearest first, and otherwise by name. */
export const courtSearchSchema = yup.object({
  q: text(0, 100),
  lat: pointPart(latitude()),
  lng: pointPart(longitude()),
  radiusKm: decimal(0.01, 50),
  ...pagingFields,
});

export type CourtInput = yup.InferType<typeof courtSchema>;
export type CourtSearch = yup.InferType<typeof courtSearchSchema>;
