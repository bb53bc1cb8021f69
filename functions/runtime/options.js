import { setGlobalOptions } from 'firebase-functions/options';

// The ceiling bounds the bill. Each instance takes 80 requests at a time.
setGlobalOptions({ maxInstances: 20, memory: '256MiB' });
