import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App.js';

// Each side imports libraries that throw on the other, so only one may be loaded.
const { adapters, Surround } =
  Platform.OS === 'web' ? require('./browser/entry.js') : require('./phoneEntry.js');

registerRootComponent(() => (
  <Surround>
    <App adapters={adapters} />
  </Surround>
));
