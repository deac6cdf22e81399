import * as yup from 'yup';
import { choice, exactText, text, wholeNumber } from '../fields';
import { ACCESSORIES, HAIR_COLORS, HAIR_STYLES, JERSEY_COLORS, COMPLEXIONS } from './look';
import { LEVELS, PLAYSTYLES, POSITIONS } from './types';

const INVISIBLE = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800]/u;

const nicknameField = text(2, 16)
  .test(
    'visible',
    { en: 'Remove the invisible characters.', ko: '보이지 않는 문자는 쓸 수 없어요.' },
    (value) => !value || !INVISIBLE.test(value),
  )
  .required();

const attributeField = wholeNumber(1, 10).required();

const lookField = yup.object({
  skin: choice(COMPLEXIONS).required(),
  hair: choice(HAIR_STYLES).required(),
  hairColor: choice(HAIR_COLORS).required(),
  accessory: choice(ACCESSORIES).required(),
  jersey: choice(JERSEY_COLORS).required(),
  trim: choice(JERSEY_COLORS).required(),
  number: wholeNumber(0, 99).required(),
});

export const cardSchema = yup.object({
  nickname: nicknameField,
  position: choice(POSITIONS).required(),
  playstyle: choice(PLAYSTYLES).required(),
  level: choice(LEVELS).required(),
  three: attributeField,
  mid: attributeField,
  dribble: attributeField,
  pass: attributeField,
  speed: attributeField,
  stamina: attributeField,
  defense: attributeField,
  look: lookField.optional().default(undefined),
  photo: exactText().max(300).nullable(),
});

export const nicknameSchema = cardSchema.pick(['nickname']);

export type CardInput = yup.InferType<typeof cardSchema>;
