import { act, screen } from '@testing-library/react-native';
import { FakeHttpError } from '../../../../dev/fakes/server/FakeRouter';
import { buildHazard } from '../../../../dev/fakes/server/hazardRoutes';
import {
  buildRoute,
  getOffsetPoint as at,
  NO_HAZARDS,
  ROUTE_START,
} from '../../../../dev/fakes/server/placeRoutes';
import {
  chooseOption,
  DESTINATION,
  openPreview,
  renderAtStart,
} from '../../../../dev/testing/directions';
import { driveThrough } from '../../../../dev/testing/driving';
import {
  advanceTime,
  fillField,
  pressButton,
} from '../../../../dev/testing/renderApp';

const SAFER_ROUTE = buildRoute({
  kind: 'fewerHazards',
  durationSeconds: 420,
  avoidedHazards: { ...NO_HAZARDS, potholeCount: 3, hotspotCount: 1 },
});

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

test('the map shows only the hazards on the routes', async () => {
  const app = await renderAtStart();
  app.server.hazards.hazards.push(
    buildHazard({ id: 'on-route', ...at(0, 250) }),
    buildHazard({ id: 'off-route', ...at(-200, 250) })
  );

  await openPreview(app);

  expect(app.device.map.getOverlayFeatures('route-hazards')).toMatchObject([
    { properties: { id: 'on-route' } },
  ]);
  expect(app.device.map.getOverlayFeatures('hazards')).toEqual([]);
});

test('all hazards return to the map when the preview closes', async () => {
  const app = await renderAtStart();
  app.server.hazards.hazards.push(buildHazard(at(-200, 250)));
  await openPreview(app);

  await pressButton('Close');

  expect(app.device.map.getOverlayFeatures('hazards')).toHaveLength(1);
});

test('a walking route shows no potholes', async () => {
  const app = await renderAtStart();
  app.server.hazards.hazards.push(
    buildHazard({ id: 'pothole', type: 'pothole' }),
    buildHazard({ id: 'crash', type: 'crash' })
  );
  await openPreview(app);

  await chooseOption('tab', /Walk/);

  expect(app.device.map.getOverlayFeatures('route-hazards')).toMatchObject([
    { properties: { id: 'crash' } },
  ]);
});
