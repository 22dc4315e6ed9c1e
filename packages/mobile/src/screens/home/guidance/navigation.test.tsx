import { act, screen } from '@testing-library/react-native';
import {
  getOffsetPoint as at,
  ROUTE_END,
  ROUTE_START,
} from '../../../../dev/fakes/server/placeRoutes';
import { startNavigation } from '../../../../dev/testing/directions';
import { driveThrough } from '../../../../dev/testing/driving';
import { setFontScale } from '../../../../dev/testing/fontScale';
import { advanceTime, pressButton } from '../../../../dev/testing/renderApp';

beforeEach(() => setFontScale(1));

test('the banner counts down to the turn and shows the following step', async () => {
  const { device } = await startNavigation();

  await act(() => driveThrough(device, [ROUTE_START, at(0, 200)]));

  expect(
    screen.getByLabelText('In 400 m: Turn right onto Avenue d’Ostende')
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Then: You will arrive at your destination')
  ).toBeOnTheScreen();
});

test('with large text, the banner omits the following step', async () => {
  setFontScale(2);

  await startNavigation();

  expect(screen.getByLabelText(/^In 600 m/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Then:/)).toBeNull();
});

test('distances follow the imperial setting', async () => {
  const { services } = await startNavigation();

  await act(() => services.settingsStore.saveState({ units: 'imperial' }));

  expect(screen.getByText('0.4 mi')).toBeOnTheScreen();
  expect(screen.getByText(/^0\.6 mi ·/)).toBeOnTheScreen();
});

test('the map is tilted and turns with the road', async () => {
  const { device } = await startNavigation();

  await act(() => driveThrough(device, [at(50, 600), at(100, 600)]));

  expect(device.map.camera.bearingDegrees).toBeCloseTo(90, 0);
  expect(device.map.camera.pitchDegrees).toBeGreaterThan(0);
});

test('a moved map stays until Recentre', async () => {
  const { device } = await startNavigation();

  act(() => device.map.panTo(ROUTE_END));
  await act(() => driveThrough(device, [ROUTE_START, at(0, 20)]));
  expect(device.map.camera.center).toEqual(ROUTE_END);

  await pressButton('Recentre');
  expect(device.map.camera.center.lat).toBeCloseTo(at(0, 20).lat, 6);
});

test('Mute silences the next instruction', async () => {
  const { device } = await startNavigation();

  await pressButton('Mute voice');
  await act(() => driveThrough(device, [ROUTE_START, at(0, 20)]));

  expect(device.speech.spokenTexts.get()).toEqual([]);
});

test('the next turn stays visible above Amenities', async () => {
  await startNavigation();

  await pressButton('Amenities');

  expect(screen.getByRole('radio', { name: 'Fuel' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^In 600 m/)).toBeOnTheScreen();
});

test('lost GPS is shown', async () => {
  await startNavigation();

  await advanceTime(10_000);

  expect(screen.getByText('Searching for GPS')).toBeOnTheScreen();
});

test('Done after the arrival returns to the menu', async () => {
  const { device } = await startNavigation();
  await act(() => driveThrough(device, [at(300, 600), ROUTE_END]));
  expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});
