import { once } from 'es-toolkit';

import { AUTH_PERSISTENCE, createPhoneAdapters } from '../api/phone/adapters.js';
import { connectEmulators } from './connectEmulators.js';
import { createMemoryPushGateway } from './memoryPushGateway.js';
import { stackAt } from './stack.js';

export { Fragment as Surround } from 'react';

export const adapters = {
  ...createPhoneAdapters(),
  pushGateway: createMemoryPushGateway(),
  connect: once(() =>
    connectEmulators(stackAt(0), process.env.EXPO_PUBLIC_EMULATOR_HOST, AUTH_PERSISTENCE),
  ),
};
