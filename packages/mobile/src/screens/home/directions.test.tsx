import { act, screen } from '@testing-library/react-native';
import { FakeHttpError } from '../../../dev/fakes/server/FakeRouter';
import {
  buildAmenity,
  buildRoute,
  getOffsetPoint as at,
  NO_HAZARDS,
  ROUTE_END,
  ROUTE_START,
} from '../../../dev/fakes/server/placeRoutes';
import { driveThrough } from '../../../dev/testing/driving';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  user,
} from '../../../dev/testing/renderApp';
import { formatClockTime } from '../../domain/formatting';

const CORNER = at(0, 600);
const DESTINATION = { name: 'Larvotto Beach', ...ROUTE_END };
const SAFER_ROUTE = buildRoute({
  kind: 'fewerHazards',
  durationSeconds: 420,
  avoidedHazards: { ...NO_HAZARDS, potholeCount: 3, hotspotCount: 1 },
});

async function renderAtStart() {
  const app = await renderApp();
  act(() => app.device.locationProvider.emitFix(ROUTE_START));
  return app;
}

async function searchFor(text) {
  await pressButton('Where to?');
  await fillField('Where to?', text);
}

async function openPreview({ services }) {
  act(() =>
    services.homeSheet.openSheet({
      kind: 'routePreview',
      destination: DESTINATION,
    })
  );
  await advanceTime(100);
}

async function startNavigation() {
  const app = await renderAtStart();
  await openPreview(app);
  await pressButton('Start');
  return app;
}

async function chooseOption(role, name) {
  await user.press(await screen.findByRole(role, { name }));
  await advanceTime(100);
}

describe('search', () => {
  test('a result opens its routes from the user’s position', async () => {
    const { server } = await renderAtStart();

    await searchFor('larvotto');
    await pressButton(/Larvotto Beach/);

    expect(
      await screen.findByRole('radio', { name: /via Rue Grimaldi/ })
    ).toBeChecked();
    expect(server.getRequests('POST', '/routes')[0].body).toMatchObject({
      origin: ROUTE_START,
      destination: ROUTE_END,
    });
  });

  test('a chosen place is offered again without a connection', async () => {
    const { device } = await renderAtStart();
    await searchFor('larvotto');
    await pressButton(/Larvotto Beach/);
    await pressButton('Close');

    act(() => device.connectivity.isOnline.set(false));
    await pressButton('Where to?');

    expect(
      screen.getByRole('button', { name: /Larvotto Beach/ })
    ).toBeOnTheScreen();
  });

  test('no match says what was searched', async () => {
    const { server } = await renderAtStart();
    server.places.places = [];

    await searchFor('  atlantis ');

    expect(
      await screen.findByText(/Nothing in Monaco matches “atlantis”/)
    ).toBeOnTheScreen();
  });

  test('a point chosen on the map is named after its street', async () => {
    const { device, server } = await renderAtStart();
    await pressButton('Where to?');
    await pressButton('Choose on the map');

    act(() => device.map.panTo(CORNER));
    await screen.findByText('Rue Grimaldi, La Condamine');
    await pressButton('Use this point');

    expect(
      screen.getByRole('button', { name: 'To: Rue Grimaldi, La Condamine' })
    ).toBeOnTheScreen();
    expect(server.getRequests('POST', '/routes')[0].body.destination).toEqual(
      CORNER
    );
  });

  test('a point can be chosen without a connection', async () => {
    const { device } = await renderAtStart();
    act(() => device.connectivity.isOnline.set(false));
    await pressButton('Where to?');
    await pressButton('Choose on the map');

    await pressButton('Use this point');

    expect(
      screen.getByRole('button', { name: 'To: Point on the map' })
    ).toBeOnTheScreen();
  });
});

describe('route preview', () => {
  test('the route with fewer hazards says what it avoids', async () => {
    const app = await renderAtStart();
    app.server.places.routes.push(SAFER_ROUTE);

    await openPreview(app);

    expect(
      screen.getByText('Another route avoids 3 potholes and 1 crash hotspot')
    ).toBeOnTheScreen();
  });

  test('Start follows the selected route', async () => {
    const app = await renderAtStart();
    app.server.places.routes.push(SAFER_ROUTE);
    await openPreview(app);

    await chooseOption('radio', /Fewer hazards/);
    await pressButton('Start');

    expect(app.services.guidance.store.getState().session.route).toEqual(
      SAFER_ROUTE
    );
  });

  test('Start stays available while a moving user’s route is updated', async () => {
    const app = await renderAtStart();
    await openPreview(app);
    app.server.addRoute('POST', '/routes', () => new Promise(() => {}));

    await act(() => driveThrough(app.device, [ROUTE_START, at(0, 170)]));

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('the bus time says that it is an estimate', async () => {
    await openPreview(await renderAtStart());

    await chooseOption('tab', 'Bus, 5 min');

    expect(screen.getByText(/without timetables/)).toBeOnTheScreen();
  });

  test('Directions lists the steps', async () => {
    await openPreview(await renderAtStart());

    await pressButton(/Directions/);

    expect(
      screen.getByText('Turn right onto Avenue d’Ostende')
    ).toBeOnTheScreen();
  });

  test('Add a check-in hands the destination and the mode to Plan trip', async () => {
    const app = await renderAtStart();
    await openPreview(app);

    await chooseOption('tab', /Walk/);
    await pressButton('Add a check-in');

    expect(
      app.services.homeSheet.store.getState().entries.at(-1).content
    ).toMatchObject({
      kind: 'planTrip',
      destination: DESTINATION,
      mode: 'walk',
    });
  });

  test.each([
    ['no_route', 'No route found'],
    ['outside_covered_area', 'Outside the covered area'],
  ])('%s draws no line and cannot start', async (code, expectedTitle) => {
    const app = await renderAtStart();
    app.server.failRoute('POST', '/routes', new FakeHttpError(404, code));

    await openPreview(app);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(app.device.map.getOverlayFeatures('route-selected')).toEqual([]);
  });

  test('without the location permission, a chosen starting point gives a route', async () => {
    const app = await renderAtStart();
    act(() => app.device.permissions.setStatus('location', 'blocked'));
    await advanceTime();
    await openPreview(app);

    await pressButton('From: Choose a starting point');
    await fillField('Where from?', 'larvotto');
    await pressButton(/Avenue Princesse Grace/);

    expect(
      await screen.findByRole('radio', { name: /Fastest/ })
    ).toBeOnTheScreen();
  });
});

describe('navigation', () => {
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
});

describe('amenities', () => {
  test('a chip lists its category with the arrival time', async () => {
    const { server } = await renderAtStart();
    server.places.amenities.push(
      buildAmenity({
        id: 2,
        name: 'Pharmacie du Port',
        category: 'pharmacy',
        durationSeconds: 600,
      })
    );
    await pressButton('Amenities');

    await chooseOption('radio', 'Pharmacy');

    expect(screen.getByText('Pharmacie du Port')).toBeOnTheScreen();
    expect(
      screen.getByText(`Arrive ${formatClockTime('2027-03-15T12:10:00Z')}`)
    ).toBeOnTheScreen();
  });

  test('the mode applies to the list and to the route preview', async () => {
    const { server } = await renderAtStart();
    await pressButton('Amenities');

    await chooseOption('radio', 'Walk');
    await pressButton('Directions to Port Fuel');

    expect(server.getRequests('GET', '/amenities').at(-1).query.mode).toBe(
      'walk'
    );
    expect(await screen.findByRole('tab', { name: /Walk/ })).toBeSelected();
  });

  test('an empty category says so', async () => {
    await renderAtStart();
    await pressButton('Amenities');

    await chooseOption('radio', 'Beach');

    expect(screen.getByText('No beaches nearby')).toBeOnTheScreen();
  });

  test('without a fix it waits for the position', async () => {
    await renderApp();

    await pressButton('Amenities');

    expect(screen.getByText('Finding your position')).toBeOnTheScreen();
  });
});
