import AsyncStorage from '@react-native-async-storage/async-storage';
import { withTimeout } from 'es-toolkit';
import { create } from 'zustand';

import { requireSignedInAs } from '../../services/auth.js';
import { sendReport } from '../../services/reports.js';
import { REQUEST_TIMEOUT, sessionEnded } from '../../services/server.js';
import { castVote } from '../../services/votes.js';
import { onChanceToConnect, useConnectionStore } from '../connection.js';
import { showToast } from '../feedback.js';
import { whileSignedIn } from '../session.js';
import { EMPTY_BOX } from './box.js';
import { createOutbox } from './createOutbox.js';

/** The signed-in user's box, for screens to show. */
export const useOutboxStore = create(() => EMPTY_BOX);

let current = null;

async function sendAs(uid, { id, kind, payload }) {
  await requireSignedInAs(uid);
  await (kind === 'vote' ? castVote({ ...payload, userId: uid }) : sendReport({ ...payload, id }));
}

function openOutbox(uid) {
  const outbox = createOutbox({
    uid,
    storage: AsyncStorage,
    send: (entry) => withTimeout(() => sendAs(uid, entry), REQUEST_TIMEOUT),
    isOffline: () => useConnectionStore.getState().isOffline,
    onChange: (box) => useOutboxStore.setState(box),
    onLateDelivery: (entry) => showToast(`Your ${entry.kind} for ${entry.neighborhoodName} is in.`),
  });
  current = outbox;
  outbox.flush();
  const stopRetrying = onChanceToConnect(outbox.flush);
  return () => {
    stopRetrying();
    outbox.close();
    current = null;
    useOutboxStore.setState(EMPTY_BOX);
  };
}

export function startOutbox() {
  return whileSignedIn(openOutbox);
}

export async function submitToOutbox(entry) {
  return current?.submit(entry) ?? { status: 'refused', refusal: sessionEnded() };
}

export async function removeFromOutbox(id) {
  await current?.remove(id);
}
