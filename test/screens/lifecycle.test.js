import { screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { pauseListeners, resumeListeners } from '../../services/listeners.js';
import { server } from './support/fakeServer.js';
import { renderApp, settle, tap } from './support/renderApp.js';

function emit(source, type, payload) {
  const listeners = source.addEventListener.mock.calls.filter(([name]) => name === type);
  return settle(() => listeners.at(-1)[1](payload));
}

test('listeners stop in the background, and come back on return', async () => {
  await renderApp();
  await emit(AppState, 'change', 'background');
  expect(pauseListeners).toHaveBeenCalled();
  expect(resumeListeners).not.toHaveBeenCalled();
  await emit(AppState, 'change', 'active');
  expect(resumeListeners).toHaveBeenCalledTimes(1);
});

test('a listener that fails comes back by itself', async () => {
  server.set('listings', new Error('Unavailable'));
  await renderApp();
  await tap('Events', 'tab');
  expect(screen.getByText("We couldn't load this")).toBeVisible();
  server.contents.listings = [];
  expect(await screen.findByText('No verified events yet')).toBeVisible();
});

test('a link that arrives during onboarding opens once it is done', async () => {
  await renderApp({ isNew: true });
  await emit(Linking, 'url', { url: 'porchglow://neighborhood/Birchwood' });
  await tap(/18 or older/);
  await tap('Not now');
  expect(await screen.findByRole('heading', { name: 'Birchwood' })).toBeVisible();
  await tap('Back');
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a screen that crashes gives way to a fresh start', async () => {
  console.error.mockImplementation(() => {});
  const Canvas = jest.fn(() => {
    throw new Error('Broken map');
  });
  await renderApp({ map: { Canvas } });
  expect(screen.getByText('Something spooked us')).toBeVisible();
  console.error.mockClear();

  Canvas.mockImplementation(() => null);
  await tap('Start again');
  expect(await screen.findByRole('tab', { name: 'Map' })).toBeVisible();
});
