import {
  buildRoute,
  getOffsetPoint as at,
  ROUTE_END,
  ROUTE_START,
} from '../../dev/fakes/server/placeRoutes';
import { buildTripPlan } from '../../dev/fakes/server/tripRoutes';
import { driveThrough } from '../../dev/testing/driving';
import { launchServices } from '../../dev/testing/launchServices';

const CORNER = at(0, 600);
const DESTINATION = { name: 'Larvotto Beach', ...ROUTE_END };

async function startNavigation({ hasTrip = false } = {}) {
  const launch = await launchServices();
  const { guidance, trips } = launch.services;
  if (hasTrip)
    await trips.startNewTrip(buildTripPlan({ destination: DESTINATION }));
  guidance.startGuidance({
    destination: DESTINATION,
    mode: 'drive',
    route: buildRoute(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { ...launch, car: launch.device.carDisplay };
}

async function pressCarButton(car, action) {
  car.actions.emit(action);
  await jest.advanceTimersByTimeAsync(0);
}

test('without a route the car is idle', async () => {
  const { device } = await launchServices();

  expect(device.carDisplay.state.get()).toMatchObject({
    status: 'idle',
    message: 'Choose a destination on your phone.',
  });
});

test('the car shows each maneuver of a drive, and then the arrival', async () => {
  const { device, car } = await startNavigation();
  const texts = new Set();
  car.state.subscribe(state =>
    texts.add(state.maneuver?.instruction ?? state.message)
  );

  await driveThrough(device, [ROUTE_START, CORNER, ROUTE_END]);

  expect([...texts]).toEqual([
    'Turn right onto Avenue d’Ostende',
    'You will arrive at your destination',
    'You’ve arrived at Larvotto Beach.',
  ]);
});

test('the car has the current state in the middle of a trip', async () => {
  const { device, car } = await startNavigation();

  await driveThrough(device, [ROUTE_START, at(0, 300)]);

  expect(car.state.get()).toMatchObject({
    status: 'guiding',
    destinationName: 'Larvotto Beach',
    maneuver: { kind: 'right', distance: { value: 300, unit: 'meters' } },
    remainingDistance: { value: 700, unit: 'meters' },
    remainingSeconds: 210,
    canCheckIn: false,
    extensionMinutes: null,
  });
});

test('the route keeps its identity between fixes, so that it is sent once', async () => {
  const { device, car } = await startNavigation();
  const { routeCoordinates } = car.state.get();

  await driveThrough(device, [ROUTE_START, at(0, 50)]);

  expect(car.state.get().routeCoordinates).toBe(routeCoordinates);
});

test('the car follows the imperial setting', async () => {
  const { services, car } = await startNavigation();

  services.settingsStore.setState({ units: 'imperial' });

  expect(car.state.get().maneuver.distance).toEqual({
    value: 0.4,
    unit: 'miles',
  });
});

test('the car shows the current hazard warning', async () => {
  const { services, car } = await startNavigation();

  services.drive.store.setState({
    warning: { key: 'hazard-1', title: 'Pothole ahead', distanceMeters: 243 },
  });

  expect(car.state.get().hazardWarning).toEqual({
    id: 'hazard-1',
    title: 'Pothole ahead',
    detail: '240 m',
  });
});

test('Extend in the car adds 15 minutes to the trip', async () => {
  const { server, car } = await startNavigation({ hasTrip: true });

  await pressCarButton(car, 'extend');

  expect(server.getRequests('POST', '/trips/:id/extend')).toMatchObject([
    { body: { extensionMinutes: 15 } },
  ]);
});

test('Check in is still offered in the car after the arrival', async () => {
  const { device, car } = await startNavigation({ hasTrip: true });

  await driveThrough(device, [ROUTE_START, CORNER, ROUTE_END]);

  expect(car.state.get()).toMatchObject({
    maneuver: { kind: 'arrive' },
    canCheckIn: true,
  });
});

test('Check in in the car ends the trip', async () => {
  const { server, car } = await startNavigation({ hasTrip: true });

  await pressCarButton(car, 'checkIn');

  expect(server.trips.records[0].status).toBe('checkedIn');
});

test('another navigation app in the car ends guidance', async () => {
  const { services, car } = await startNavigation();

  await pressCarButton(car, 'stopGuidance');

  expect(services.guidance.store.getState().session).toBeNull();
});
