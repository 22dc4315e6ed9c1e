import { FakeHttpError } from '../../dev/fakes/server/FakeRouter';
import {
  buildRoute,
  getOffsetPoint as at,
  ROUTE_END,
  ROUTE_START,
} from '../../dev/fakes/server/placeRoutes';
import { driveThrough } from '../../dev/testing/driving';
import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';
import { toPosition } from '../domain/geometry';

const CORNER = at(0, 600);
const PAST_THE_CORNER = at(0, 680);
const DESTINATION = { name: 'Larvotto Beach', ...ROUTE_END };

async function startNavigation(route = buildRoute()) {
  const launch = await launchServices();
  const { guidance } = launch.services;
  guidance.startGuidance({ destination: DESTINATION, mode: 'drive', route });
  await jest.advanceTimersByTimeAsync(0);
  return { ...launch, guidance };
}

function buildDetour(overrides = {}) {
  return buildRoute({
    geometry: [at(0, 640), at(0, 900), ROUTE_END].map(toPosition),
    ...overrides,
  });
}

function getSheetKinds({ homeSheet }) {
  return homeSheet.store.getState().entries.map(entry => entry.content.kind);
}

test('the screen stays awake until the arrival', async () => {
  const { device } = await startNavigation();
  expect(device.screenLock.isKeptAwake).toBe(true);

  await driveThrough(device, [ROUTE_START, CORNER, ROUTE_END]);

  expect(device.screenLock.isKeptAwake).toBe(false);
});

test('turns are spoken while the app is in the background', async () => {
  const { device } = await startNavigation();

  device.appLifecycle.isForeground.set(false);
  await driveThrough(device, [ROUTE_START, CORNER]);

  expect(device.speech.spokenTexts.get()).toContain(
    'Turn right onto Avenue d’Ostende'
  );
});

test('stopping ends the background task', async () => {
  const { device, guidance } = await startNavigation();
  expect(device.backgroundTask.description.get()).not.toBeNull();

  guidance.stopGuidance();

  expect(device.backgroundTask.description.get()).toBeNull();
});

test('nothing is spoken while muted', async () => {
  const { device, services } = await startNavigation();

  services.settingsStore.setState({ isVoiceOn: false });
  await driveThrough(device, [ROUTE_START, CORNER, ROUTE_END]);

  expect(device.speech.spokenTexts.get()).toEqual([]);
});

test('a missed turn adopts a route that starts in the direction of travel', async () => {
  const { device, server, guidance } = await startNavigation();
  server.places.routes = [buildDetour()];

  await driveThrough(device, [ROUTE_START, PAST_THE_CORNER]);

  expect(server.getRequests('POST', '/routes')).toMatchObject([
    { body: { headingDegrees: 0, mode: 'drive' } },
  ]);
  expect(guidance.store.getState()).toMatchObject({
    session: { route: buildDetour() },
    progress: { isOffRoute: false },
  });
});

test('a reroute at speed does not announce a departure again', async () => {
  const { device, server } = await startNavigation();
  server.places.routes = [buildDetour()];

  await driveThrough(device, [ROUTE_START, at(0, 750)]);

  const departures = device.speech.spokenTexts
    .get()
    .filter(text => text.startsWith('Drive north'));
  expect(departures).toHaveLength(1);
});

test('a reroute keeps the choice of fewer hazards', async () => {
  const { device, server, guidance } = await startNavigation(
    buildRoute({ kind: 'fewerHazards' })
  );
  const saferDetour = buildDetour({ kind: 'fewerHazards' });
  server.places.routes = [buildDetour(), saferDetour];

  await driveThrough(device, [ROUTE_START, PAST_THE_CORNER]);

  expect(guidance.store.getState().session.route).toEqual(saferDetour);
});

test('a failed reroute keeps the stored route', async () => {
  const { device, server, guidance } = await startNavigation();
  server.failRoute(
    'POST',
    '/routes',
    new FakeHttpError(503, 'routing_unavailable')
  );

  await driveThrough(device, [ROUTE_START, PAST_THE_CORNER]);

  expect(guidance.store.getState()).toMatchObject({
    session: { route: buildRoute() },
    isRerouting: false,
  });
});

test('a reroute that answers after Stop does not restart guidance', async () => {
  const { device, server, guidance } = await startNavigation();
  let sendResponse;
  server.addRoute(
    'POST',
    '/routes',
    () => new Promise(resolve => (sendResponse = resolve))
  );
  await driveThrough(device, [ROUTE_START, PAST_THE_CORNER]);

  guidance.stopGuidance();
  sendResponse({ items: [buildDetour()] });
  await jest.advanceTimersByTimeAsync(0);

  expect(guidance.store.getState().session).toBeNull();
});

test('guidance reaches the destination offline', async () => {
  const { device, guidance } = await startNavigation();

  device.connectivity.isOnline.set(false);
  await driveThrough(device, [ROUTE_START, CORNER, ROUTE_END]);

  expect(guidance.store.getState().completedSession.destination).toEqual(
    DESTINATION
  );
});

test('a turn missed offline is rerouted on reconnection', async () => {
  const { device, server, guidance } = await startNavigation();
  server.places.routes = [buildDetour()];
  device.connectivity.isOnline.set(false);
  await driveThrough(device, [ROUTE_START, PAST_THE_CORNER]);

  device.connectivity.isOnline.set(true);
  await driveThrough(device, [PAST_THE_CORNER, at(0, 690)]);

  expect(guidance.store.getState().session.route).toEqual(buildDetour());
});

test('the signal counts as lost after 10 s without a fix, until the next one', async () => {
  const { device, guidance } = await startNavigation();

  await jest.advanceTimersByTimeAsync(10_000);
  expect(guidance.store.getState().isSignalLost).toBe(true);

  device.locationProvider.emitFix(ROUTE_START);
  expect(guidance.store.getState().isSignalLost).toBe(false);
});

test('the navigation sheet survives a reset by another feature', async () => {
  const { services } = await startNavigation();

  services.homeSheet.resetSheet({ kind: 'amenities' });

  expect(getSheetKinds(services)).toEqual(['menu', 'navigation', 'amenities']);
});

test('guidance resumes further along the route after an offline restart', async () => {
  const device = restartDevice((await startNavigation()).device);
  device.connectivity.isOnline.set(false);

  const { services } = await launchServices({ device });
  await driveThrough(device, [at(100, 600), at(150, 600)]);

  expect(getSheetKinds(services)).toEqual(['menu', 'navigation']);
  expect(
    services.guidance.store.getState().progress.remainingMeters
  ).toBeCloseTo(250, 0);
});

test('yesterday’s route does not resume', async () => {
  const device = restartDevice((await startNavigation()).device);
  jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);

  const { services } = await launchServices({ device });

  expect(services.guidance.store.getState().session).toBeNull();
});

test('signing out ends guidance', async () => {
  const { services, guidance } = await startNavigation();

  await services.session.endSession();

  expect(guidance.store.getState().session).toBeNull();
  expect(getSheetKinds(services)).toEqual(['menu']);
});
