import { FieldValue } from 'firebase-admin/firestore';

import { moderatorCallable } from '../runtime/callable.js';
import { db } from '../runtime/firestore.js';

/**
 * A callable that changes something. Its handler resolves to `{ action, subjectIds }` for the
 * record.
 */
export function moderatorAction(schema, handler) {
  return moderatorCallable(schema, async (input, caller) => {
    const record = await handler(input, caller);
    await db
      .collection('moderationLog')
      .add({ ...record, moderatorId: caller.uid, at: FieldValue.serverTimestamp() });
    return {};
  });
}
