import * as v from 'valibot';

export const RATINGS = [1, 2, 3, 4, 5];

export function ratingSchema(subject) {
  return v.picklist(RATINGS, `Please rate ${subject} from 1 to 5.`);
}

/** Maps a rating, or a mean of ratings, from 1–5 to 0–100. */
export function ratingToScore(rating) {
  return (rating - 1) * 25;
}
