import { screen } from '@testing-library/react-native';

import { Refusal } from '../../functions/domain/Refusal.js';
import { HOUR } from '../../functions/domain/time.js';
import { sendSave } from '../../services/saves.js';
import { answers } from '../support/fixtures.js';
import { server } from './support/fakeServer.js';
import { renderApp, settle, tap } from './support/renderApp.js';

jest.mock('../../services/saves.js', () => ({
  ...jest.requireActual('../../services/saves.js'),
  sendSave: jest.fn(),
}));

test('a save that is refused says why, and loses its star', async () => {
  sendSave.mockRejectedValue(new Refusal('not-allowed', 'It has left the map.'));
  await renderApp({ map: null, profile: {} });
  await tap(/^Birchwood/);
  await tap('Save to Our night');
  expect(await screen.findByText('It has left the map.')).toBeVisible();
  await tap('OK');
  expect(await screen.findByRole('button', { name: 'Save to Our night' })).toBeVisible();
});

test('a neighborhood whose reports are all old is not said to have none', async () => {
  await renderApp({ map: null });
  const old = answers(3, { createdAt: Date.now() - 2.5 * HOUR });
  server.score('Cedar', { reports: [old] });
  await tap(/^Cedar/);
  expect(await screen.findByText('No votes Last report 2 hr ago')).toBeVisible();
});

test('a new report leaves the earlier ones as they were drawn', async () => {
  await renderApp({ map: null });
  const [first, second] = ['First', 'Second'].map((note) =>
    answers(3, { id: note, note, createdAt: Date.now() }),
  );
  server.score('Cedar', { latest: [first] });
  await tap(/^Cedar/);
  const { props: before } = await screen.findByText('First');

  await settle(() => server.score('Cedar', { latest: [second, first] }));
  expect(screen.getByText('Second')).toBeVisible();
  expect(screen.getByText('First').props).toBe(before);
});
