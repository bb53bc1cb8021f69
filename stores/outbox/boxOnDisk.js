import { isEqual, Mutex } from 'es-toolkit';

import { EMPTY_BOX } from './box.js';

const VERSION = 1;
const oneAtATime = new Mutex();

export const outboxKey = (uid) => `outbox:${uid}`;

/** Applies `edit` to the user's box on disk, and resolves to the box once it is written. */
export async function editBoxOnDisk(storage, uid, edit) {
  await oneAtATime.acquire();
  try {
    const { entries, notices } = JSON.parse(await storage.getItem(outboxKey(uid))) ?? EMPTY_BOX;
    const box = edit({ entries, notices });
    if (!isEqual(box, { entries, notices })) {
      await storage.setItem(outboxKey(uid), JSON.stringify({ version: VERSION, ...box }));
    }
    return box;
  } finally {
    oneAtATime.release();
  }
}
