import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop, throttle } from 'es-toolkit';

import { SECOND } from '../../functions/domain/time.js';
import { useConnectionStore } from '../connection.js';
import { forgetFeeds, isFeedOpen, useFeedStore } from './feedStore.js';
import { DETAIL_PREFIX } from './publicFeeds.js';

// The saved feeds, on disk under one key each. It can all be fetched again, so a part that cannot
// be read or written is simply left out.

const PREFIX = 'snapshot:';
const VERSION = 1;
const MOST_DETAILS = 20;

async function restore(storageKey) {
  const { version, data, asOf } = JSON.parse(await AsyncStorage.getItem(storageKey));
  if (version !== VERSION) return;
  const feed = { data, asOf, isSaved: true, status: 'connecting' };
  useFeedStore.setState({ [storageKey.slice(PREFIX.length)]: feed });
}

async function savedKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

export async function restoreSnapshot() {
  await Promise.allSettled((await savedKeys()).map(restore));
}

export async function discardSnapshot() {
  useFeedStore.setState({}, true);
  await AsyncStorage.multiRemove(await savedKeys());
}

function forgetOldDetails() {
  const feeds = useFeedStore.getState();
  const newestFirst = Object.keys(feeds)
    .filter((key) => key.startsWith(DETAIL_PREFIX) && feeds[key].data)
    .sort((a, b) => feeds[b].asOf - feeds[a].asOf);
  forgetFeeds(newestFirst.slice(MOST_DETAILS).filter((key) => !isFeedOpen(key)));
}

export function keepSnapshotSaved() {
  let written = useFeedStore.getState();

  function save() {
    const feeds = useFeedStore.getState();
    const changed = Object.entries(feeds)
      .filter(([, feed]) => feed.isSaved && feed.data)
      .filter(([key, feed]) => feed.data !== written[key]?.data || feed.asOf !== written[key].asOf)
      .map(([key, { data, asOf }]) => [
        PREFIX + key,
        JSON.stringify({ version: VERSION, data, asOf }),
      ]);
    const gone = Object.keys(written).filter((key) => !feeds[key]);
    written = feeds;
    if (changed.length > 0) AsyncStorage.multiSet(changed).then(forgetOldDetails, noop);
    if (gone.length > 0) AsyncStorage.multiRemove(gone.map((key) => PREFIX + key)).catch(noop);
  }

  const saveSoon = throttle(save, SECOND / 2, { edges: ['trailing'] });
  const unsubscribe = useFeedStore.subscribe(saveSoon);
  // An app in the background may never run again.
  const stopFlushing = useConnectionStore.subscribe(() => saveSoon.flush());
  return () => {
    unsubscribe();
    stopFlushing();
    saveSoon.flush();
    saveSoon.cancel();
  };
}
