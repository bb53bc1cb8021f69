import { fireEvent, screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-maps';

import { BIRCHWOOD, square } from '../support/fixtures.js';
import { server } from './support/fakeServer.js';
import { loadMap, renderApp, settle, tap } from './support/renderApp.js';

const stored = (name, outline, active) => ({
  id: name,
  name,
  polygon: JSON.stringify(outline),
  active,
});

async function openList() {
  await renderApp({ profile: { role: 'moderator' } });
  for (const name of ['Account', 'Moderator tools', 'Neighborhoods']) await tap(name);
}

test('the list joins what is on the map to what is off it, with each neighborhood once', async () => {
  server.set('neighborhoods', [
    stored('Birchwood', BIRCHWOOD.polygon, false),
    stored('Alder', square(), false),
  ]);
  await openList();
  const rows = screen.getAllByRole('button', { name: /Alder|wood|Cedar/ });
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Alder, Off the map',
    'Ashwood',
    'Birchwood, Off the map',
    'Cedar',
  ]);
});

test('the editor opens what is stored, even while the list is a moment behind', async () => {
  server.set('neighborhoods/Birchwood', stored('Birchwood Park', BIRCHWOOD.polygon, true));
  await openList();
  await tap('Birchwood');
  expect(await screen.findByDisplayValue('Birchwood Park')).toBeVisible();

  await tap('Back');
  await tap('Cedar');
  expect(await screen.findByText("We can't find that neighborhood")).toBeVisible();
});

test('the map for drawing holds only the outlines in its view', async () => {
  await openList();
  await tap('Add one');
  await tap('Draw it');
  const map = await loadMap();
  expect(map.findAllByType(Polyline)).toHaveLength(3);

  const ashwood = { latitude: 35.96, longitude: -83.92, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  await settle(() => fireEvent(map, 'regionChangeComplete', ashwood));
  expect(map.findAllByType(Polyline)).toHaveLength(1);
});
