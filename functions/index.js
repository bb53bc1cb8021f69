import './runtime/options.js';

import { createAlertTrigger } from './alerts/alertTrigger.js';

export * from './account/index.js';
export * from './atlas/index.js';
export * from './board/index.js';
export * from './legal/index.js';
export * from './listings/index.js';
export * from './moderation/index.js';
export * from './reports/index.js';
export * from './scores/index.js';
export * from './seasons/index.js';

// Push has no vendor. A vendor's PushSender is handed in here.
export const alertSavers = createAlertTrigger(null);
