const PRIOR_RATINGS = 5;
const PRIOR_STARS = 4;

/** A smoothed average that starts at 4.0. Rounded in whole numbers, since 4.05 is no exact float. */
export function etiquetteScore(starSum: number, ratingCount: number): number {
  const stars = starSum + PRIOR_STARS * PRIOR_RATINGS;
  const ratings = ratingCount + PRIOR_RATINGS;
  return Math.floor((stars * 20 + ratings) / (ratings * 2)) / 10;
}
