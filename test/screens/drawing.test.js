import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { server } from './support/fakeServer.js';
import { loadMap, renderApp, settle, tap } from './support/renderApp.js';

const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });

async function startDrawing() {
  await renderApp({ rows: [], profile: { role: 'moderator' } });
  for (const name of ['Account', 'Moderator tools', 'Neighborhoods', 'Add one']) await tap(name);
  await settle(() => fireEvent.changeText(screen.getByLabelText('Name'), 'Dogwood'));
  await tap('Draw it');
}

test("an outline is drawn on Google's map, with undo and a moved corner", async () => {
  await startDrawing();
  const map = await loadMap();
  for (const corner of [at(35.95, -83.93), at(35.95, -83.91), at(35.97, -83.91), at(36, -84)]) {
    await settle(() => fireEvent.press(map, corner));
  }
  await tap('Undo');
  await settle(() =>
    fireEvent(screen.UNSAFE_getAllByType(Marker).at(-1), 'dragEnd', at(35.98, -83.92)),
  );
  await tap('Use this outline');
  await tap('Save');

  const [, { neighborhoods }] = server.call.mock.calls.find(
    ([name]) => name === 'saveNeighborhoods',
  );
  // prettier-ignore
  const ring = [[-83.93, 35.95], [-83.91, 35.95], [-83.92, 35.98], [-83.93, 35.95]];
  expect(neighborhoods).toMatchObject([{ name: 'Dogwood', polygon: { coordinates: [ring] } }]);
});

test("going back from the map returns to the form, by Android's button too", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startDrawing();
  if (Platform.OS === 'android') await settle(listen.mock.lastCall[1]);
  else await tap('Back');
  expect(await screen.findByDisplayValue('Dogwood')).toBeVisible();
});
