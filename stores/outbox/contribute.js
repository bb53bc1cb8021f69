import { randomUUID } from 'expo-crypto';

import { useCountyStore } from '../county.js';
import { submitToOutbox } from './outbox.js';

const QUEUED_MESSAGES = {
  report: "Report queued. We'll keep trying for 15 minutes.",
  vote: "Vote queued. We'll send it when you have signal.",
};

/** Sends a vote or report through the outbox. Resolves to the toast to show, or throws its refusal. */
export async function contribute(kind, payload) {
  const row = useCountyStore.getState().byId.get(payload.neighborhoodId);
  const neighborhoodName = row?.neighborhood.name ?? 'a neighborhood';
  const outcome = await submitToOutbox({ id: randomUUID(), kind, payload, neighborhoodName });
  if (outcome.refusal) throw outcome.refusal;
  return outcome.status === 'sent'
    ? { message: `Thanks! Your ${kind} is in.` }
    : { message: QUEUED_MESSAGES[kind], icon: 'time' };
}
