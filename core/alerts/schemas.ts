import * as yup from 'yup';
import { exactText, latitude, listOf, longitude, wholeNumber } from '../fields';
import { radiusField, timeZoneField } from '../games/schemas';

export const MAX_ALERTS = 10;

export const PICK_AN_AREA = { en: 'Pick an area.', ko: '지역을 골라 주세요.' };

/** The area is `districtCode`, or else the coarse cell around `lat` and `lng`. */
export const alertSchema = yup.object({
  districtCode: exactText()
    .max(10)
    .nullable()
    .test('area', PICK_AN_AREA, (code, { parent }) => {
      const { lat, lng } = parent as { lat?: number; lng?: number };
      return Boolean(code) || (lat !== undefined && lng !== undefined);
    }),
  lat: latitude(),
  lng: longitude(),
  radiusKm: radiusField,
  days: listOf(wholeNumber(0, 6).required(), 1, 7)
    .min(1, { en: 'Pick at least one day.', ko: '요일을 하나 이상 골라 주세요.' })
    .required(),
  fromHour: wholeNumber(0, 23).required(),
  toHour: wholeNumber(1, 24)
    .moreThan(yup.ref('fromHour'), {
      en: 'End later than the start.',
      ko: '시작보다 늦은 시간을 골라 주세요.',
    })
    .required(),
  timeZone: timeZoneField,
});

export type AlertInput = yup.InferType<typeof alertSchema>;
