import { omit } from 'es-toolkit';
import { create } from 'zustand';

import { SECOND } from '../../functions/domain/time.js';
import { backOff } from '../../utils/backOff.js';
import { clockNow } from '../clock.js';

// A feed is server data that keeps itself fresh: `{ key, watch(observer), isSaved }`. Its state is
// `{ data, asOf, status }`, and the status is one of connecting, live, offline and failed.

const PATIENCE = 5 * SECOND;

export const useFeedStore = create(() => ({}));

const openFeeds = new Map();

export function updateFeed({ key, isSaved }, changes) {
  useFeedStore.setState((feeds) => ({ [key]: { ...feeds[key], isSaved, ...changes } }));
}

export function dataOf({ key }) {
  return useFeedStore.getState()[key]?.data;
}

/** Calls back with the feed's data when the server first confirms it. Returns the way to cancel. */
export function onceLive({ key }, callback) {
  const cancel = useFeedStore.subscribe(({ [key]: feed }) => {
    if (feed?.status !== 'live') return;
    cancel();
    callback(feed.data);
  });
  return cancel;
}

export function forgetFeeds(keys) {
  if (keys.length > 0) useFeedStore.setState((feeds) => omit(feeds, keys), true);
}

function connect(feed) {
  let unwatch;
  let timer;
  let failures = 0;
  const state = () => useFeedStore.getState()[feed.key];

  function schedule(callback, delay) {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  }

  /** Data that was live was true until this moment. */
  function become(status) {
    updateFeed(feed, state()?.status === 'live' ? { status, asOf: clockNow() } : { status });
  }

  function awaitAnswer() {
    become('connecting');
    schedule(() => become('offline'), PATIENCE);
  }

  function watch() {
    unwatch?.();
    unwatch = feed.watch({
      onData(data) {
        clearTimeout(timer);
        failures = 0;
        updateFeed(feed, { data, status: 'live', asOf: clockNow() });
      },
      onStale() {
        if (state()?.status === 'live') awaitAnswer();
      },
      onError() {
        become('failed');
        schedule(watch, backOff(failures++));
      },
    });
  }

  function start() {
    awaitAnswer();
    watch();
  }

  start();
  return {
    readers: 0,
    refresh: watch,
    retry() {
      if (state()?.status !== 'live') start();
    },
    close() {
      clearTimeout(timer);
      unwatch();
      if (feed.isSaved && state()) become('connecting');
      else forgetFeeds([feed.key]);
    },
  };
}

/** Keeps the feed fresh until the returned function is called. Readers share one listener. */
export function openFeed(feed) {
  const connection = openFeeds.get(feed.key) ?? connect(feed);
  openFeeds.set(feed.key, connection);
  connection.readers += 1;
  return () => {
    connection.readers -= 1;
    if (connection.readers > 0) return;
    openFeeds.delete(feed.key);
    connection.close();
  };
}

export const isFeedOpen = (key) => openFeeds.has(key);

export function retryFeeds() {
  openFeeds.forEach((connection) => connection.retry());
}

/** Asks again now, for a polled feed that is known to have changed. */
export function refreshFeed({ key }) {
  openFeeds.get(key)?.refresh();
}
