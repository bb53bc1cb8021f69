import { registerRootComponent } from 'expo';

import { createPhoneAdapters } from './api/phone/adapters.js';
import App from './App.js';

const adapters = createPhoneAdapters();

registerRootComponent(() => <App adapters={adapters} />);
