/** A "no" whose message is fit to show to a parent, and whose reason is fit for code to act on. */
export class Refusal extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
  }
}
