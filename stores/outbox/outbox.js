import AsyncStorage from '@react-native-async-storage/async-storage';
import { withTimeout } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { requireSignedInAs } from '../../services/auth.js';
import { sendReport } from '../../services/reports.js';
import { sendSave } from '../../services/saves.js';
import { REQUEST_TIMEOUT, sessionEnded } from '../../services/server.js';
import { castVote } from '../../services/votes.js';
import { onChanceToConnect, useConnectionStore } from '../connection.js';
import { useCountyStore } from '../county.js';
import { showToast } from '../feedback.js';
import { whileSignedIn } from '../session.js';
import { EMPTY_BOX } from './box.js';
import { createOutbox } from './createOutbox.js';

/** The signed-in user's box, for screens to show. */
export const useOutboxStore = create(() => EMPTY_BOX);

let current = null;

const SENDERS = {
  report: ({ id, payload }) => sendReport({ ...payload, id }),
  vote: ({ payload }, userId) => castVote({ ...payload, userId }),
  save: ({ payload }, userId) => sendSave({ ...payload, userId }),
};

async function sendAs(uid, entry) {
  await requireSignedInAs(uid);
  await SENDERS[entry.kind](entry, uid);
}

function announceDelivery({ kind, neighborhoodName }) {
  if (kind !== 'save') showToast(`Your ${kind} for ${neighborhoodName} is in.`);
}

function openOutbox(uid) {
  const outbox = createOutbox({
    uid,
    storage: AsyncStorage,
    send: (entry) => withTimeout(() => sendAs(uid, entry), REQUEST_TIMEOUT),
    isOffline: () => useConnectionStore.getState().isOffline,
    onChange: (box) => useOutboxStore.setState(box),
    onLateDelivery: announceDelivery,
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

/** Resolves to "sent" or "queued", or throws the server's refusal. */
export async function sendThroughOutbox(kind, payload) {
  if (!current) throw sessionEnded();
  const row = useCountyStore.getState().byId.get(payload.neighborhoodId);
  const neighborhoodName = row?.neighborhood.name ?? 'a neighborhood';
  const { status, refusal } = await current.submit({
    id: randomUUID(),
    kind,
    payload,
    neighborhoodName,
  });
  if (refusal) throw refusal;
  return status;
}

export async function removeFromOutbox(id) {
  await current?.remove(id);
}
