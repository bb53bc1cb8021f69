import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt } from 'firebase-functions/params';

// The ceiling bounds the bill. Each instance takes 80 requests at a time.
setGlobalOptions({ maxInstances: 10, memory: '256MiB' });

/**
 * For the functions on a report's way to other phones, which should not start cold on the night.
 */
export const WARM = {
  minInstances: defineInt('WARM_INSTANCES', {
    default: 0,
    description: 'Instances to keep warm for live reports: 1 on the night, otherwise 0',
  }),
};
