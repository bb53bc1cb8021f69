import { Refusal } from '../domain/Refusal.js';
import { DAY } from '../domain/time.js';
import { db } from '../runtime/firestore.js';
import { retryLostRaces, writeIfUnchanged } from '../runtime/optimistic.js';

// A published event names nobody, so its submitter follows it in a private `suggestions/{id}`.

const SUGGESTIONS_PER_DAY = 5;

const refsOf = (id) => [db.doc(`events/${id}`), db.doc(`suggestions/${id}`)];

export function eventDocument(event) {
  return { ...event, startsAt: new Date(event.startsAt), endsAt: new Date(event.endsAt) };
}

export function storeSuggestion({ id, ...fields }, { uid }) {
  return retryLostRaces(async () => {
    const [event, suggestion, ledger] = await db.getAll(
      ...refsOf(id),
      db.doc(`ledgers/${uid}_suggestions`),
    );
    if (suggestion.get('userId') === uid) return { id };
    if (event.exists || suggestion.exists) {
      throw new Refusal('invalid', "We couldn't save this event. Please start a new one.");
    }

    const now = Date.now();
    const times = (ledger.get('times') ?? []).filter((time) => now - time < DAY);
    if (times.length >= SUGGESTIONS_PER_DAY) {
      const message = `You can suggest ${SUGGESTIONS_PER_DAY} events a day. Please send this one tomorrow.`;
      throw new Refusal('day-limit', message);
    }

    await writeIfUnchanged(db.batch(), ledger, { userId: uid, times: [...times, now] })
      .create(
        event.ref,
        eventDocument({ ...fields, verified: false, sponsored: false, submittedBy: uid }),
      )
      .create(suggestion.ref, {
        userId: uid,
        title: fields.title,
        status: 'waiting',
        createdAt: new Date(now),
      })
      .commit();
    return { id };
  });
}

export function publishEvent({ id, ...fields }) {
  return db.runTransaction(async (transaction) => {
    const [event, suggestion] = await transaction.getAll(...refsOf(id));
    const submittedBy = (event.get('submittedBy') ?? 'staff') === 'staff' ? 'staff' : 'community';
    transaction.set(event.ref, eventDocument({ ...fields, verified: true, submittedBy }));
    if (suggestion.exists) transaction.update(suggestion.ref, { status: 'published' });
  });
}

/** Declines a suggestion, or takes down a published event. */
export function discardEvent(id) {
  return db.runTransaction(async (transaction) => {
    const [event, suggestion] = await transaction.getAll(...refsOf(id));
    transaction.delete(event.ref);
    if (suggestion.exists) {
      transaction.update(suggestion.ref, {
        status: event.get('verified') ? 'removed' : 'declined',
      });
    }
  });
}
