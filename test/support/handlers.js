import { db } from '../../functions/runtime/firestore.js';

/** Calls a callable's handler as `user`, whose token carries the role they were created with. */
export function call(callable, user, data) {
  const token = user && { role: user.role, auth_time: Date.now() / 1000 };
  return callable.run({ auth: user && { uid: user.uid, token }, data });
}

/** Makes a change, and returns the event that Firestore would send for the document at `path`. */
export async function eventOf(path, change) {
  const ref = db.doc(path);
  const before = await ref.get();
  await change(ref);
  return { data: { before, after: await ref.get() } };
}
