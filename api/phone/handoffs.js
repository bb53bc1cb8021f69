import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

import { Refusal } from '../../functions/domain/Refusal.js';
import { KNOXVILLE_ZONE } from '../../functions/domain/time.js';

const refuseWithout = (app) => () => {
  throw new Refusal('no-app', `We couldn't find a ${app} app on this device.`);
};

export const openMaps = (link) => Linking.openURL(link).catch(refuseWithout('maps'));

export const dial = (phone) => Linking.openURL(`tel:${phone}`).catch(refuseWithout('phone'));

export const writeEmail = (address) =>
  Linking.openURL(`mailto:${address}`).catch(refuseWithout('mail'));

export const openWebsite = (link) => openBrowserAsync(link).catch(refuseWithout('browser'));

export const openSettings = () => Linking.openSettings();

export const shareText = (message) => Share.share({ message });

export async function addToCalendar({ title, startsAt, endsAt, place, notes }) {
  // The system's own editor needs no permission, except before iOS 17.
  const mustAsk = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (mustAsk && !(await requestCalendarPermissionsAsync()).granted) {
    const message = 'Calendar access is off. Turn it on in Settings, or share the event instead.';
    throw new Refusal('no-permission', message);
  }
  await createEventInCalendarAsync({
    title,
    notes,
    location: place,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    timeZone: KNOXVILLE_ZONE,
  }).catch(refuseWithout('calendar'));
}
