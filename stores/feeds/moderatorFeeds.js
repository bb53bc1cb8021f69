import {
  watchEveryEvent,
  watchEverySponsor,
  watchModerators,
  watchOverview,
  watchReportFeed,
  watchSuspensions,
} from '../../services/moderation.js';
import { watchNeighborhood, watchOffTheMap } from '../../services/neighborhoods.js';

// None of these is saved on the phone.

export const overviewFeed = { key: 'overview', watch: watchOverview };
export const moderatorsFeed = { key: 'moderators', watch: watchModerators };
export const suspensionsFeed = { key: 'suspensions', watch: watchSuspensions };
export const everyEventFeed = { key: 'everyEvent', watch: watchEveryEvent };
export const everySponsorFeed = { key: 'everySponsor', watch: watchEverySponsor };
export const offTheMapFeed = { key: 'offTheMap', watch: watchOffTheMap };

export function reportFeed(until) {
  return { key: `reports:${until}`, watch: (observer) => watchReportFeed(until, observer) };
}

export function neighborhoodFeed(id) {
  return { key: `neighborhood:${id}`, watch: (observer) => watchNeighborhood(id, observer) };
}
