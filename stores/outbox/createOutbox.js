import { noop } from 'es-toolkit';

import { Refusal } from '../../functions/domain/Refusal.js';
import { SECOND } from '../../functions/domain/time.js';
import { backOff } from '../../utils/backOff.js';
import {
  laneOf,
  withDeparture,
  withEntry,
  withNotices,
  withoutExpired,
  withoutItem,
} from './box.js';
import { editBoxOnDisk } from './boxOnDisk.js';

const FORM_PATIENCE = 3 * SECOND;
const QUEUED = { status: 'queued' };

/**
 * One user's outbox. `send(entry)` resolves once the server has the entry, and rejects with a
 * `Refusal`. Ages are taken from the phone's own clock, which a correction does not move.
 */
export function createOutbox({ uid, storage, send, isOffline, onChange, onLateDelivery }) {
  const waitingForms = new Map();
  const busyLanes = new Set();
  let failures = 0;
  let retryTimer;
  let isClosed = false;

  async function edit(change) {
    const box = await editBoxOnDisk(storage, uid, change);
    if (!isClosed) onChange(box);
    return box;
  }

  /** Tells the form that is still waiting for this entry, if there is one. */
  function tellForm(entry, outcome) {
    waitingForms.get(entry.id)?.(outcome);
    return waitingForms.delete(entry.id);
  }

  async function handleFailure(entry, error) {
    if (!(error instanceof Refusal) || error.reason === 'unreachable') {
      tellForm(entry, QUEUED);
    } else if (tellForm(entry, { status: 'refused', refusal: error })) {
      await remove(entry.id);
    } else if (error.reason !== 'signed-out') {
      const isRefused = ({ id }) => id === entry.id;
      await edit((box) => withNotices(box, isRefused, () => error.message));
    }
  }

  async function deliver(entry) {
    const { entries } = await edit((box) => (isOffline() ? box : withDeparture(box, entry.id)));
    if (isClosed || !entries.some(({ id }) => id === entry.id)) return;
    try {
      await send(entry);
    } catch (error) {
      await handleFailure(entry, error);
      return;
    }
    failures = 0;
    await remove(entry.id);
    if (!tellForm(entry, { status: 'sent' }) && !isClosed) onLateDelivery(entry);
  }

  function retryLater() {
    clearTimeout(retryTimer);
    if (!isClosed) retryTimer = setTimeout(flush, backOff(failures++));
  }

  /** Lanes go side by side, so one that hangs holds up no other. */
  async function deliverAll() {
    const { entries } = await edit((box) => withoutExpired(box, Date.now()));
    if (entries.length > 0) retryLater();
    const deliveries = entries.map(async (entry) => {
      const lane = laneOf(entry);
      if (busyLanes.has(lane)) return;
      busyLanes.add(lane);
      await deliver(entry).finally(() => busyLanes.delete(lane));
    });
    await Promise.all(deliveries);
  }

  /** If the disk fails here, the entries are still on it for the next try. */
  function flush() {
    return deliverAll().catch(noop);
  }

  /**
   * Saves the entry, then resolves to `{ status }`: sent, queued, or refused with its `refusal`.
   */
  async function submit(entry) {
    await edit((box) => withEntry(box, { ...entry, queuedAt: Date.now() }));
    failures = 0;
    if (isOffline()) {
      retryLater();
      return QUEUED;
    }
    const outcome = new Promise((resolve) => waitingForms.set(entry.id, resolve));
    const timer = setTimeout(() => tellForm(entry, QUEUED), FORM_PATIENCE);
    flush();
    return outcome.finally(() => clearTimeout(timer));
  }

  /** Cancels an entry or dismisses a notice. */
  function remove(id) {
    return edit((box) => withoutItem(box, id));
  }

  function close() {
    isClosed = true;
    clearTimeout(retryTimer);
  }

  return { submit, flush, remove, close };
}
