import { create } from 'zustand';

import { ALERT_GAP } from '../../functions/domain/alert.js';
import { useCountyStore } from '../county.js';
import { dataOf, onceLive } from '../feeds/feedStore.js';
import { mySavesFeed, profileFeed } from '../feeds/personalFeeds.js';
import { whileSignedIn } from '../session.js';
import { hasAlertsOn, renewPushToken } from './alertSetting.js';

/** The neighborhoods whose running-low banner has yet to be seen. */
export const useAlertStore = create(() => ({ ids: [] }));

export function dismissAlert(id) {
  useAlertStore.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
}

function listenFor(uid, gateway) {
  const raisedAt = new Map();

  /** A push and the board can both bring the same news. */
  function raise(id) {
    if (!hasAlertsOn(uid) || Date.now() - raisedAt.get(id) < ALERT_GAP) return;
    raisedAt.set(id, Date.now());
    useAlertStore.setState(({ ids }) => ({ ids: [...ids, id] }));
  }

  function raiseNewlyLow(county, before) {
    for (const { neighborhoodId: id, notifyLow } of dataOf(mySavesFeed(uid)) ?? []) {
      const [wasLow, isLow] = [before, county].map(({ byId }) => byId.get(id)?.standing.runningLow);
      if (notifyLow && isLow && wasLow === false) raise(id);
    }
  }

  const stops = [
    useCountyStore.subscribe(raiseNewlyLow),
    onceLive(profileFeed(uid), () => renewPushToken(uid, gateway)),
    gateway?.onReceive(({ neighborhoodId }) => raise(neighborhoodId)),
  ];
  return () => {
    stops.forEach((stop) => stop?.());
    useAlertStore.setState({ ids: [] });
  };
}

export function startAlerts(gateway) {
  return whileSignedIn((uid) => listenFor(uid, gateway));
}
