import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { renderApp, tap } from './support/renderApp.js';

test('a reinstall shows onboarding although the keychain remembers it', async () => {
  await renderApp({ isNew: true });
  expect(screen.getByText('Welcome to Porchglow')).toBeVisible();
});

test('someone under 18 gets an explanation and goes no further', async () => {
  await renderApp({ isNew: true });
  await tap("I'm under 18");
  expect(screen.getByText('This one is for grown-ups')).toBeVisible();
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test.each([true, false])(
  'with location granted: %s, Near me is offered or not',
  async (granted) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    const { secureStorage } = await renderApp({ isNew: true });
    await tap('I am 18 or older and planning for my family');
    await tap('Use my location');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
    expect(screen.queryAllByRole('button', { name: 'Near me' })).toHaveLength(Number(granted));
    expect(secureStorage.setItem).toHaveBeenCalledWith('adultConfirmed', 'yes');
  },
);
