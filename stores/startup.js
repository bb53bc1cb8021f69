import { startAlerts } from './alerts/alerts.js';
import { useBlockStore } from './blocks.js';
import { startClock, syncClock, tickClock, useClockOffsetStore } from './clock.js';
import { onChanceToConnect, reconnect, startConnection } from './connection.js';
import { startCounty } from './county.js';
import { openFeed, retryFeeds } from './feeds/feedStore.js';
import { mySavesFeed } from './feeds/personalFeeds.js';
import { boardFeed, listingsFeed } from './feeds/publicFeeds.js';
import { keepRecapsCurrent } from './feeds/recaps.js';
import { discardSnapshot, keepSnapshotSaved, restoreSnapshot } from './feeds/snapshot.js';
import { checkLocationPermission } from './location.js';
import { restoreOnboarding } from './onboarding.js';
import { startOutbox } from './outbox/outbox.js';
import { startPhase } from './phase.js';
import { useNightOrderStore } from './saves.js';
import { startSession, useSessionStore, whileSignedIn } from './session.js';
import { startOnTab } from './tabs.js';

const PERSISTED_STORES = [useClockOffsetStore, useSessionStore, useNightOrderStore, useBlockStore];

/** Reads back what the phone holds. Nothing here waits for the network. */
export function restoreStores({ secureStorage }) {
  return Promise.allSettled([
    restoreSnapshot().catch(discardSnapshot),
    restoreOnboarding(secureStorage),
    ...PERSISTED_STORES.map((store) => store.persist.rehydrate()),
    checkLocationPermission(),
  ]);
}

function catchUp() {
  tickClock();
  syncClock();
  retryFeeds();
  checkLocationPermission();
}

export function retryNow() {
  reconnect();
  catchUp();
}

/** Starts all that runs for as long as the app does, and returns the way to stop it. */
export function startStores({ map, pushGateway }) {
  startOnTab(map ? 'Map' : 'Rankings');
  const stops = [
    startClock(),
    startConnection(),
    startPhase(),
    startCounty(),
    keepSnapshotSaved(),
    keepRecapsCurrent(),
    openFeed(boardFeed),
    openFeed(listingsFeed),
    startSession(),
    startOutbox(),
    whileSignedIn((uid) => openFeed(mySavesFeed(uid))),
    startAlerts(pushGateway),
    onChanceToConnect(catchUp),
  ];
  syncClock();
  return () => stops.reverse().forEach((stop) => stop());
}
