import { onDocumentWritten } from 'firebase-functions/firestore';

import { alertSaversOf } from './alertSavers.js';

/**
 * @typedef {object} PushSender The server's half of the app's PushGateway.
 * @property {(token: string, notification: { title, body, neighborhoodId }) => Promise<void>} send
 *   Rejects if this one token could not be reached.
 */

/** The badge is stored in the score by writes and by the tick alike, so one trigger sees both. */
export function createAlertTrigger(pushSender) {
  return onDocumentWritten({ document: 'scores/{id}', retry: true }, async ({ data }) => {
    const hasTurnedOn = data.after.get('runningLow') && !data.before.get('runningLow');
    if (!pushSender || !hasTurnedOn) return;
    await alertSaversOf(
      data.after.get('neighborhoodId'),
      data.after.updateTime.toMillis(),
      pushSender,
    );
  });
}
