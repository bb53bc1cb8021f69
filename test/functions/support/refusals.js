/** Resolves to the `{ reason, message }` of a call that must be refused. */
export function refusalOf(pendingCall) {
  return pendingCall.then(
    () => Promise.reject(new Error('The call was not refused.')),
    (error) => error.details ?? Promise.reject(error),
  );
}
