import { noop } from 'es-toolkit';

import { Refusal } from '../../functions/domain/Refusal.js';
import { saveAlertSetting } from '../../services/profile.js';
import { dataOf } from '../feeds/feedStore.js';
import { profileFeed } from '../feeds/personalFeeds.js';

// `gateway` is a PushGateway, or undefined where none is handed in.

export const hasAlertsOn = (uid) => Boolean(dataOf(profileFeed(uid))?.alertsOn);

export async function turnAlertsOn(uid, gateway) {
  const pushToken = await gateway?.register().catch(noop);
  if (gateway && !pushToken) {
    const message =
      "Your phone isn't letting Porchglow send notifications. You can allow them in Settings.";
    throw new Refusal('push-refused', message);
  }
  await saveAlertSetting(uid, { alertsOn: true, pushToken });
}

export async function turnAlertsOff(uid, gateway) {
  await saveAlertSetting(uid, { alertsOn: false });
  await gateway?.unregister();
}

/** Stops alerts to this phone and keeps the setting. With no signal, the token still goes dead. */
export async function releasePushToken(uid, gateway) {
  if (!gateway || !hasAlertsOn(uid)) return;
  await Promise.allSettled([gateway.unregister(), saveAlertSetting(uid, { alertsOn: true })]);
}

/** Tokens change, and a sign-out removes them, so each start with alerts on registers again. */
export async function renewPushToken(uid, gateway) {
  if (!gateway || !hasAlertsOn(uid)) return;
  await turnAlertsOn(uid, gateway)
    .catch(({ reason }) => reason === 'push-refused' && turnAlertsOff(uid, gateway))
    .catch(noop);
}
