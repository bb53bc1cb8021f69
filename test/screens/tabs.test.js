import { screen, within } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';

import * as googleMap from '../../api/phone/googleMap.js';
import { seasonInPhase } from '../../dev/samples/seasons.js';
import { server } from './support/fakeServer.js';
import { loadMap, renderApp, ROWS, settle, tap } from './support/renderApp.js';

const tab = (name) => screen.getByRole('tab', { name });
const hostOf = (element) => element.find((node) => typeof node.type === 'string');

test('only the tab in front can be reached, and the others keep their state', async () => {
  await renderApp();
  expect(screen.queryByRole('heading', { name: 'Rankings' })).toBeNull();
  await tap('Rankings', 'tab');
  await tap('Strong activity', 'checkbox');
  await tap('Events', 'tab');
  expect(screen.queryByRole('checkbox', { name: 'Strong activity' })).toBeNull();

  await tap('Rankings', 'tab');
  expect(screen.getByRole('checkbox', { name: 'Strong activity' })).toBeChecked();
});

test('a tap is answered before a board that arrived just ahead of it is drawn', async () => {
  const Shape = jest.fn(() => null);
  await renderApp({ map: { ...googleMap, Shape } });
  await loadMap();
  const tabWhenDrawn = new Promise((resolve) => {
    Shape.mockImplementation(() => resolve(screen.getByRole('tab', { selected: true })));
  });

  // Not through `fireEvent`, which does all of React's work at once.
  const changed = { ...ROWS[1], standing: { ...ROWS[1].standing, score: 20 } };
  server.publish(seasonInPhase('live'), ROWS.with(1, changed));
  tab('Events').props.onClick();

  expect(await tabWhenDrawn).toHaveAccessibleName('Events');
});

test('the keyboard shortens the screen in front, and no tab behind it', async () => {
  await renderApp();
  await tap('Search');
  const frames = screen.UNSAFE_getAllByType(KeyboardAvoidingView).map(hostOf);
  const layout = { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } };
  await settle(() => frames.forEach(({ props }) => props.onLayout(layout)));
  const shown = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  await settle(() => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 500 } }));

  expect(frames.at(0)).toHaveStyle({ paddingBottom: 0 });
  expect(frames.at(-1)).toHaveStyle({ paddingBottom: 300 });
});

if (Platform.OS === 'android') {
  test('the back button leads from any tab to the first, and from there out', async () => {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    const isBackHandled = () => [...handlers].reverse().some((handler) => handler());
    await renderApp();
    await tap('Events', 'tab');
    await tap('Sponsors', 'tab');
    await tap('Account');

    await settle(isBackHandled);
    expect(tab('Sponsors')).toBeSelected();
    await settle(isBackHandled);
    expect(tab('Map')).toBeSelected();
    expect(isBackHandled()).toBe(false);
  });

  test('a screen is drawn over the map, opaque, so that the map stays attached', async () => {
    await renderApp();
    await tap('Account');
    const cover = screen.UNSAFE_getByProps({ stackPresentation: 'transparentModal' });
    expect(within(cover).getByRole('heading', { name: 'Account' })).toBeVisible();
    expect(cover.props.contentStyle).toContainEqual({
      backgroundColor: expect.stringMatching(/^#.{6}$/),
    });
  });

  test('the keyboard goes when a match covers the search box', async () => {
    await renderApp();
    await tap('Search');
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await tap(/^Birchwood/);
    expect(dismiss).toHaveBeenCalled();
  });
}
