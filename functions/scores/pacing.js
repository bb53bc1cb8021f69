import { MINUTE, SECOND } from '../domain/time.js';

// Each write to a score costs a read for everyone who is looking at it, and both grow with the
// crowd. Past nine reports a minute in one neighborhood, new ones are shown in batches.

const FLOOD = { reports: 45, span: 5 * MINUTE };
const BATCH_GAP = 15 * SECOND;

/** `shown` is `{ at, runningLow }` of the score as it was last written. A new badge never waits. */
export function shouldHoldBack({ reports }, score, shown) {
  const now = Date.now();
  const isFlooded = now - reports[FLOOD.reports]?.createdAt < FLOOD.span;
  return isFlooded && shown?.runningLow === score.runningLow && now - shown.at < BATCH_GAP;
}
