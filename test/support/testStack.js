import { stackAt } from '../../dev/stack.js';

/** Ports and a project of its own let the tests run beside `npm run dev`. */
export const testStack = stackAt(Number(process.env.PORCHGLOW_PORT_OFFSET ?? 10_000));

export const APP_URL = `http://127.0.0.1:${testStack.ports.app}`;
