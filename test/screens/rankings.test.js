import { screen, within } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { seasonInPhase } from '../../dev/samples/seasons.js';
import { ballot } from '../support/fixtures.js';
import { server } from './support/fakeServer.js';
import { renderApp, ROWS, settle, tap } from './support/renderApp.js';

const rows = () => screen.queryAllByRole('button', { name: /confidence/i });
const names = () => rows().map((row) => within(row).getByText(/wood|Cedar/).props.children);

test('rows are in order of score, and chips narrow them', async () => {
  await renderApp({ map: null });
  expect(names()).toEqual(['Birchwood', 'Ashwood', 'Cedar']);
  expect(screen.getByText('Running low · 2 of 3 reports')).toBeVisible();
  expect(screen.queryByRole('checkbox', { name: 'Near me' })).toBeNull();

  await tap('Strong activity', 'checkbox');
  expect(names()).toEqual(['Birchwood']);
});

test('Near me keeps what is within 5 km, and explains itself when there is no position', async () => {
  await renderApp({ map: null, hasLocation: true });
  Location.getLastKnownPositionAsync.mockRejectedValueOnce(new Error('Location is off'));
  await tap('Near me', 'checkbox');
  expect(screen.getByText(/couldn't find where you are/)).toBeVisible();
  await tap('OK');

  const coords = { latitude: 35.9606, longitude: -83.9207 };
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({ coords });
  await tap('Near me', 'checkbox');
  expect(names()).toEqual(['Birchwood', 'Ashwood']);
  expect(screen.getByText(/2\.6 mi$/)).toBeVisible();
});

test('a board update redraws only the row that changed', async () => {
  await renderApp({ map: null });
  const before = rows().map(({ props }) => props);
  const changed = { ...ROWS[0], standing: { ...ROWS[0].standing, score: 60 } };
  await settle(() =>
    server.publish(server.contents['boards/current'].season, ROWS.with(0, changed)),
  );

  expect(rows().map(({ props }, index) => props === before[index])).toEqual([true, false, true]);
});

test('a lagging board never takes back the score that detail has shown', async () => {
  await renderApp({ map: null });
  const lagging = server.contents['boards/current'];
  server.score('Cedar', { votes: [ballot(5)], updatedAt: lagging.readAt + 1 });
  await tap(/^Cedar/);
  await screen.findByText('Latest reports');
  await tap('Back');
  await settle(() => server.set('boards/current', { ...lagging }));
  expect(names()[0]).toBe('Cedar');

  await settle(() => server.set('boards/current', { ...lagging, readAt: Date.now() + 1000 }));
  expect(names()[0]).toBe('Birchwood');
});

test('failed and empty are different states, and a failure can be retried', async () => {
  server.set('boards/current', new Error('Out of quota'));
  await renderApp({ map: null, rows: null });
  expect(screen.getByText("We couldn't load this")).toBeVisible();

  server.listeners.clear();
  server.publish(seasonInPhase('voting'), []);
  await tap('Try again');
  expect(screen.getByText('Coverage coming soon')).toBeVisible();
});
