import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';

import { seasonInPhase } from '../../dev/samples/seasons.js';
import { server } from './support/fakeServer.js';
import { loadMap, renderApp, ROWS, settle, tap } from './support/renderApp.js';

const polygons = () => screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props);

test("Google's map gets a polygon per neighborhood, tinted by band, and spoken labels", async () => {
  await renderApp();
  const map = await loadMap();

  expect(map.props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: expect.closeTo(35.96), longitude: expect.closeTo(-83.92) },
  });
  const [good, strong] = polygons();
  expect([good.strokeColor, strong.strokeColor]).toEqual(['#E0709F', '#FFC247']);
  expect(screen.UNSAFE_getByType(Polyline).props.lineDashPattern).toEqual(
    Platform.select({ android: [12, 10] }),
  );
  expect(good.coordinates[0]).toEqual({ latitude: 35.9506, longitude: -83.9307 });
  expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.accessibilityLabel)).toEqual([
    'Ashwood, Score 55, Good, Running low',
    'Birchwood, Score 91, Strong',
  ]);
});

test('a tap inside an outline opens its detail, and leaving it leaves no listener', async () => {
  await renderApp();
  const map = await loadMap();
  const before = [...server.listeners];
  const coordinate = { latitude: 35.955, longitude: -83.925 };
  await settle(() => fireEvent.press(map, { nativeEvent: { coordinate } }));

  expect(screen.getByRole('heading', { name: 'Ashwood' })).toBeVisible();
  await screen.findByText('Latest reports');
  expect(server.listeners.size).toBeGreaterThan(before.length);
  await tap('Back');
  expect([...server.listeners]).toEqual(before);
});

test('a board update redraws only the polygon that changed', async () => {
  await renderApp();
  await loadMap();
  const before = polygons();
  const changed = { ...ROWS[1], standing: { ...ROWS[1].standing, score: 20 } };
  await settle(() => server.publish(seasonInPhase('live'), ROWS.with(1, changed)));

  expect(polygons().map((props, index) => props === before[index])).toEqual([true, false]);
});

test('away from the county there is a banner and "Coverage coming soon"', async () => {
  await renderApp();
  const nashville = { latitude: 36.16, longitude: -86.78, latitudeDelta: 0.1, longitudeDelta: 0.1 };
  fireEvent(await loadMap(), 'regionChangeComplete', nashville);

  expect(screen.getByText("You're outside the area we cover")).toBeVisible();
  expect(screen.getByText('Coverage coming soon')).toBeVisible();
});

test('without a Maps key the app opens on Rankings', async () => {
  await renderApp({ map: null });
  expect(screen.getByRole('tab', { name: 'Rankings' })).toBeSelected();
  await tap('Map', 'tab');
  expect(screen.getByText("The map isn't available")).toBeVisible();
});

test('a position that arrives before the map is ready still centers it', async () => {
  const move = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation(() => {});
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 36, longitude: -84 },
  });
  await renderApp({ hasLocation: true });
  expect(move).not.toHaveBeenCalled();
  await loadMap();
  expect(move.mock.calls).toMatchObject([[{ latitude: 36, longitude: -84 }, 300]]);
});
