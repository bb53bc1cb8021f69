import { omit } from 'es-toolkit';

import { publishBundle } from '../runtime/bundle.js';
import { db, fieldsOf } from '../runtime/firestore.js';

const entriesOf = (kind, { docs }) =>
  docs.map((doc) => ({
    ...omit(fieldsOf(doc), ['verified', 'submittedBy', 'active']),
    id: doc.id,
    kind,
  }));

/** The listings are the bundle of verified events that have not ended, and of active sponsors. */
export function publishListings() {
  return publishBundle('listings', async () => {
    const events = await upcomingEventsQuery().get();
    const sponsors = await activeSponsorsQuery().get();
    return {
      entries: [...entriesOf('event', events), ...entriesOf('sponsor', sponsors)],
      readAt: events.readTime,
    };
  });
}

export function upcomingEventsQuery() {
  return db.collection('events').where('verified', '==', true).where('endsAt', '>', new Date());
}

export function activeSponsorsQuery() {
  return db.collection('sponsors').where('active', '==', true);
}
