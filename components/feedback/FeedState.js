import { retryNow } from '../../stores/startup.js';
import EmptyState from './EmptyState.js';
import LoadingCards from './LoadingCards.js';

export const TROUBLE = {
  offline: {
    icon: 'cloud-offline',
    title: 'No connection',
    message: "This will load as soon as there's signal.",
  },
  failed: {
    icon: 'alert-circle',
    title: "We couldn't load this",
    message: "It's not you. We'll keep trying.",
  },
};

export const RETRY = { title: 'Try again', onPress: retryNow };

/** What stands in for a feed that has no data yet. */
export default function FeedState({ status, count }) {
  if (status in TROUBLE) return <EmptyState {...TROUBLE[status]} action={RETRY} />;
  return <LoadingCards count={count} />;
}
