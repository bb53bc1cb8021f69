/**
 * What a push vendor's adapter has to provide. Hand one to `App` as `adapters.pushGateway`, and its
 * sender to `createAlertTrigger` on the server. Without one, alerts show only in the open app.
 *
 * @typedef {object} PushGateway
 * @property {() => Promise<string | null>} register Resolves to a token, or to null if refused.
 * @property {(handler: (notification: { neighborhoodId }) => void) => () => void} onReceive
 *   Returns its unsubscribe.
 * @property {() => Promise<void>} unregister Makes the token stop reaching this phone.
 */

export {};
