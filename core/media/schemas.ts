import type * as yup from 'yup';
import { exactText, listOf } from '../fields';

/** A form holds an empty URL for a photo that is not on the server yet. */
const STILL_UPLOADING = {
  en: 'A photo has not uploaded yet. Wait for it, retry it or remove it.',
  ko: '아직 올라가지 않은 사진이 있어요. 기다리거나, 다시 시도하거나, 빼 주세요.',
};

export function photoList(
  min: number,
  max: number,
): yup.ArraySchema<string[] | undefined, yup.AnyObject> {
  const list = listOf(exactText().max(300).required(STILL_UPLOADING), min, max);
  return min > 0
    ? list.min(min, {
        en: `Add ${min} to ${max} photos.`,
        ko: `사진을 ${min}~${max}장 넣어 주세요.`,
      })
    : list;
}
