import * as v from 'valibot';

export const SHORTEST_PASSWORD = 8;

export const emailSchema = v.pipe(
  v.string('Please enter an email address.'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Please enter an email address.'),
  v.maxLength(254, 'That email address is too long.'),
  v.rfcEmail("That doesn't look like an email address."),
);

export const passwordSchema = v.pipe(v.string(), v.nonEmpty('Please enter your password.'));

export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(SHORTEST_PASSWORD, `Please use at least ${SHORTEST_PASSWORD} characters.`),
);
