import { myReportsFeed } from '../../stores/feeds/personalFeeds.js';
import useFeed from './useFeed.js';
import { useUid } from './useUser.js';

export default function useMyReports() {
  return useFeed(myReportsFeed(useUid()));
}
