import { fireEvent, screen, within } from '@testing-library/react-native';

import { Refusal } from '../../functions/domain/Refusal.js';
import { server } from './support/fakeServer.js';
import { renderApp, settle, tap } from './support/renderApp.js';

const QUESTIONS = ['Candy quality', 'Participation', 'Decorations', 'Crowd', 'Candy supply'];

async function answerEverything() {
  for (const question of QUESTIONS) {
    const choice = within(screen.getByLabelText(question)).getAllByRole('radio')[1];
    await settle(() => fireEvent.press(choice));
  }
  await settle(() => fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Spooky 🎃 '));
}

beforeEach(async () => {
  await renderApp({ map: null, profile: {} });
  await tap(/^Birchwood/);
  await tap('Report now');
});

test('nothing is answered beforehand, and each missing answer is asked for', async () => {
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  await tap('Send report');
  expect(screen.getByText('Please rate the candy from 1 to 5.')).toBeVisible();
  expect(screen.getByText('Please say how much candy is left.')).toBeVisible();
  expect(server.call).not.toHaveBeenCalled();
});

test('a report carries the answers and nothing else, then returns to detail', async () => {
  await answerEverything();
  expect(screen.getByText('8 / 200')).toBeVisible();
  await tap('Send report');

  expect(server.call).toHaveBeenCalledWith('submitReport', {
    id: expect.any(String),
    neighborhoodId: 'Birchwood',
    candyQuality: 2,
    participation: 2,
    decorations: 2,
    crowd: 'moderate',
    supply: 'some',
    note: 'Spooky 🎃',
  });
  expect(await screen.findByText('Thanks! Your report is in.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Report now' })).toBeVisible();
});

test('a refusal is shown, and neither it nor leaving loses what was entered', async () => {
  server.call.mockRejectedValue(new Refusal('window-closed', 'Live reports have closed.'));
  await answerEverything();
  await tap('Send report');
  expect(await screen.findByText('Live reports have closed.')).toBeVisible();

  await tap('Close');
  await tap('Keep going');
  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(5);
  expect(screen.getByDisplayValue('Spooky 🎃')).toBeVisible();
});
