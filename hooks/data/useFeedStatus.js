import { useConnectionStore } from '../../stores/connection.js';
import { useFeedStore } from '../../stores/feeds/feedStore.js';
import useUnhurried from './useUnhurried.js';

export default function useFeedStatus(feed) {
  const isOffline = useConnectionStore((connection) => connection.isOffline);
  const status = useUnhurried(useFeedStore, (feeds) => feeds[feed?.key]?.status ?? 'connecting');
  return isOffline && status !== 'live' ? 'offline' : status;
}
