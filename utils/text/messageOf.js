import { Refusal } from '../../functions/domain/Refusal.js';

/** Only a refusal's message is written for people. Anything else is a fault, and is logged. */
export function messageOf(error) {
  if (error instanceof Refusal) return error.message;
  console.error(error);
  return 'Something went wrong. Please try again.';
}
