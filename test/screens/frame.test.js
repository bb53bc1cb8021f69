import { act, fireEvent, screen } from '@testing-library/react-native';
import processBackgroundImage from 'react-native/Libraries/StyleSheet/processBackgroundImage';

import { PORCH_GLOW } from '../../constants/theme.js';
import { nextFrame, renderApp } from './support/renderApp.js';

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

test("React Native reads the header's glow with its size and place", () => {
  expect(processBackgroundImage(PORCH_GLOW.experimental_backgroundImage)).toMatchObject([
    { size: { x: 125, y: 125 }, position: { right: 80, bottom: 75 }, colorStops: [{}, {}] },
  ]);
});
