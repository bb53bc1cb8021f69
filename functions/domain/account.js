import { Refusal } from './Refusal.js';

/** Why the owner of this user document may not post, or null if they may. */
export function accountRefusal({ deletedAt, suspendedAt }) {
  if (deletedAt) return new Refusal('account-deleted', 'This account has been deleted.');
  if (suspendedAt) {
    return new Refusal('suspended', "A moderator has suspended this account, so it can't post.");
  }
  return null;
}
