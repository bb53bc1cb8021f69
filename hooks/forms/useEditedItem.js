import useFeed from '../data/useFeed.js';
import useEditedId from './useEditedId.js';

/** What an editor that was opened from a feed's list is about. A new item has nothing `stored`. */
export default function useEditedItem(feed) {
  const id = useEditedId();
  return { id, stored: useFeed(feed).data?.find((item) => item.id === id) };
}
