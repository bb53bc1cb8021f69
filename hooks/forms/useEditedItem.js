import { useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import useFeed from '../data/useFeed.js';

/**
 * What an editor that was opened from a feed's list is about: the item with the route's id, or
 * else a new one. The app makes that id, so that saving twice stores one.
 */
export default function useEditedItem(feed) {
  const id = useRoute().params?.id;
  const [newId] = useState(() => randomUUID());
  return { id: id ?? newId, stored: useFeed(feed).data?.find((item) => item.id === id) };
}
