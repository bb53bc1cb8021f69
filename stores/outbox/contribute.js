import { sendThroughOutbox } from './outbox.js';

const QUEUED_MESSAGES = {
  report: "Report queued. We'll keep trying for 15 minutes.",
  vote: "Vote queued. We'll send it when you have signal.",
};

/** Sends a vote or a report, and resolves to the toast that says how it went. */
export async function contribute(kind, payload) {
  return (await sendThroughOutbox(kind, payload)) === 'sent'
    ? { message: `Thanks! Your ${kind} is in.` }
    : { message: QUEUED_MESSAGES[kind], icon: 'time' };
}
