import { onDocumentWritten } from 'firebase-functions/firestore';

import { eventSchema, suggestionSchema } from '../domain/event.js';
import { byIdSchema } from '../domain/schemas.js';
import { sponsorSchema } from '../domain/sponsor.js';
import { moderatorAction } from '../moderation/moderatorAction.js';
import { includesWrite, ONE_AT_A_TIME, readBundleIndex } from '../runtime/bundle.js';
import { memberCallable } from '../runtime/callable.js';
import { db } from '../runtime/firestore.js';
import { discardEvent, publishEvent, storeSuggestion } from './events.js';
import { publishListings } from './listings.js';

function republishOn(document) {
  return onDocumentWritten({ document, ...ONE_AT_A_TIME }, async ({ data }) => {
    if (!includesWrite(await readBundleIndex('listings'), data.after)) await publishListings();
  });
}

export const republishOnEvent = republishOn('events/{id}');

export const republishOnSponsor = republishOn('sponsors/{id}');

export const suggestEvent = memberCallable(suggestionSchema, storeSuggestion);

export const saveEvent = moderatorAction(eventSchema, async (event) => {
  await publishEvent(event);
  return { action: 'publish event', subjectIds: [event.id] };
});

export const removeEvent = moderatorAction(byIdSchema, async ({ id }) => {
  await discardEvent(id);
  return { action: 'remove event', subjectIds: [id] };
});

export const saveSponsor = moderatorAction(sponsorSchema, async ({ id, ...sponsor }) => {
  await db.doc(`sponsors/${id}`).set(sponsor);
  return { action: 'save sponsor', subjectIds: [id] };
});

export const deleteSponsor = moderatorAction(byIdSchema, async ({ id }) => {
  await db.doc(`sponsors/${id}`).delete();
  return { action: 'delete sponsor', subjectIds: [id] };
});
