import { activeSponsorsQuery, upcomingEventsQuery } from '../listings/listings.js';
import { db } from '../runtime/firestore.js';
import { moderatorsQuery } from './roles.js';

/** The counts from which the moderator's home says what is waiting and what is missing. */
export async function readOverview() {
  const queries = {
    neighborhoods: db.collection('neighborhoods').where('active', '==', true),
    moderators: moderatorsQuery(),
    flags: db.collection('flags'),
    waitingEvents: db.collection('events').where('verified', '==', false),
    upcomingEvents: upcomingEventsQuery(),
    sponsors: activeSponsorsQuery(),
  };
  const counts = Object.entries(queries).map(async ([name, query]) => [
    name,
    (await query.count().get()).data().count,
  ]);
  return Object.fromEntries(await Promise.all(counts));
}
