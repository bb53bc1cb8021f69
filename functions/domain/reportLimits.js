import { Refusal } from './Refusal.js';
import { phaseAt } from './season.js';
import { MINUTE } from './time.js';

const REPORT_GAP = 10 * MINUTE;
const REPORTS_PER_NIGHT = 30;
const AMEND_SPAN = 30 * MINUTE;

/** A ledger is what one person has reported in one season. */
export const EMPTY_LEDGER = { count: 0, lastReportAt: {} };

export function windowRefusal(season, now) {
  const phase = phaseAt(season, now);
  if (phase === 'live') return null;
  return new Refusal(
    'window-closed',
    phase === 'over'
      ? 'Live reports have closed for this year. Thanks for helping!'
      : "Live reports aren't open yet. They start on Halloween.",
  );
}

export function limitRefusal(ledger, neighborhoodId, now) {
  if (ledger.count >= REPORTS_PER_NIGHT) {
    return new Refusal(
      'night-limit',
      `You've sent ${REPORTS_PER_NIGHT} reports, the most for one night. Thank you!`,
    );
  }
  const wait = (ledger.lastReportAt[neighborhoodId] ?? -Infinity) + REPORT_GAP - now;
  if (wait > 0) {
    const minutes = Math.ceil(Math.min(wait, REPORT_GAP) / MINUTE);
    return new Refusal('too-soon', `You just reported here—try again in ${minutes} min.`);
  }
  return null;
}

/** How much longer a report can be edited or deleted. */
export function amendTimeLeft({ createdAt }, now) {
  return Math.min(createdAt + AMEND_SPAN - now, AMEND_SPAN);
}
