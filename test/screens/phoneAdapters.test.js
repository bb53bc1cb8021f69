import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share, Text } from 'react-native';

import { createPhoneAdapters } from '../../api/phone/adapters.js';
import { PALETTES } from '../../constants/theme.js';
import { parseWebLink } from '../../functions/domain/contact.js';
import { calendarEntryOf, calendarFileOf } from '../../utils/calendarEntry.js';
import { newEvent } from '../support/fixtures.js';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const adapters = createPhoneAdapters();
const entry = calendarEntryOf(newEvent());
const onVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

test("an event goes to the system's editor in Knoxville's zone", async () => {
  onVersion('18.2');
  await adapters.addToCalendar(entry);
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Pumpkin Parade',
    location: 'Market Square',
    notes: expect.stringContaining('Bring a wagon.'),
    startDate: new Date(entry.startsAt),
    endDate: new Date(entry.endsAt),
    timeZone: 'America/New_York',
  });
});

test('only iOS 16 needs calendar permission, and a refusal is explained', async () => {
  onVersion('16.4');
  const outcome = await adapters.addToCalendar(entry).then(
    () => 'Added',
    ({ message }) => message,
  );
  expect(outcome).toMatch(Platform.select({ ios: 'Calendar access is off', android: 'Added' }));
});

test('a file is written before it is shared, and a picked one can be read', async () => {
  const file = calendarFileOf(entry);
  await adapters.shareFile({ ...file, text: 'an earlier version' });
  await adapters.shareFile(file);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/pumpkin-parade\.ics$/);
  expect(options).toEqual({ mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });

  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  expect(await (await adapters.pickFile()).text()).toBe(file.text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await adapters.pickFile()).toBeNull();
});

test('calls, websites and text are handed over, and a missing app is explained', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await expect(adapters.dial('+18655550142')).rejects.toThrow("couldn't find a phone app");
  await expect(adapters.openMaps('geo:36,-84')).rejects.toThrow("couldn't find a maps app");
  await adapters.openWebsite(parseWebLink('Example.com '));
  await adapters.shareText('Our plan');

  expect(openURL.mock.calls).toEqual([['tel:+18655550142'], ['geo:36,-84']]);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/');
  expect(share).toHaveBeenCalledWith({ message: 'Our plan' });
});

test("the native picker works in Knoxville's zone", () => {
  const { open } = DateTimePickerAndroid;
  const onChange = jest.fn();
  const renderButton = (onPress) => <Text onPress={onPress}>Pick</Text>;
  render(
    <adapters.DateTimeInput
      mode="time"
      value={1000}
      palette={PALETTES.dark}
      onChange={onChange}
      renderButton={renderButton}
    />,
  );
  if (Platform.OS === 'android') fireEvent.press(screen.getByText('Pick'));

  const picker = open.mock.lastCall?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker).toMatchObject({
    mode: 'time',
    value: new Date(1000),
    timeZoneName: 'America/New_York',
  });
  picker.onValueChange({}, new Date(2000));
  expect(onChange).toHaveBeenCalledWith(2000);
});
