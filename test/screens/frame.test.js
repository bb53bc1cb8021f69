import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import processBackgroundImage from 'react-native/Libraries/StyleSheet/processBackgroundImage';

import { PORCH_GLOW } from '../../constants/theme.js';
import { nextFrame, renderApp, settle, tap } from './support/renderApp.js';

test('a tap shows the name and score at once, and the rest a frame later', async () => {
  await renderApp({ map: null });
  act(() => fireEvent.press(screen.getByRole('button', { name: /^Birchwood/ })));
  expect(screen.getByRole('heading', { name: 'Birchwood' })).toBeVisible();
  expect(screen.getByLabelText('Score 91, Strong')).toBeVisible();
  expect(screen.queryByText('Report now')).toBeNull();

  await nextFrame();
  expect(screen.getByRole('button', { name: 'Report now' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share' })).toBeVisible();
});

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

test("Android's back button leads from any tab to the first", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await tap('Events', 'tab');
  await tap('Sponsors', 'tab');
  await settle(listen.mock.calls.at(-1)[1]);
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test("React Native reads the header's glow with its size and place", () => {
  expect(processBackgroundImage(PORCH_GLOW.experimental_backgroundImage)).toMatchObject([
    { size: { x: 125, y: 125 }, position: { right: 80, bottom: 75 }, colorStops: [{}, {}] },
  ]);
});
