/** For a `catch` on an Auth call where a missing account is an answer, not a fault. */
export function unlessUnknownUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}
