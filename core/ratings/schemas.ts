import * as yup from 'yup';
import { ATTRIBUTES } from '../card/types';
import { choice, id, listOf, wholeNumber } from '../fields';
import { MOST_STANDOUTS } from './rules';
import { ETIQUETTE_TAGS, LEVEL_FEELS } from './types';

const MOST_CO_PLAYERS = 19;

const ratingField = yup.object({
  rateeId: id().required(),
  stars: wholeNumber(1, 5).required(),
  tags: listOf(choice(ETIQUETTE_TAGS).required(), 0, ETIQUETTE_TAGS.length),
  levelFelt: choice(LEVEL_FEELS),
  standouts: listOf(choice(ATTRIBUTES).required(), 0, MOST_STANDOUTS),
});

export const ratingsSchema = yup.object({
  ratings: listOf(ratingField.required(), 1, MOST_CO_PLAYERS).required(),
});

export type RatingInput = yup.InferType<typeof ratingField>;
