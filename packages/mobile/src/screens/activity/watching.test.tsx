import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { FakeHttpError } from '../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import {
  buildLocationPoint,
  buildWatch,
} from '../../../dev/fakes/server/watchRoutes';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import * as sheetPanel from '../../components/map/SheetPanel';

const getTimeIn = (minutes: number) =>
  addMinutes(Date.now(), minutes).toISOString();

async function renderWithWatch(overrides = {}, server = new FakeServer()) {
  const watch = buildWatch(overrides);
  server.watches.records.push(watch);
  const launch = await renderApp({ server });
  return {
    ...launch,
    async changeWatch(changes) {
      Object.assign(watch, changes);
      server.publishResourceChange('watches');
      await advanceTime();
    },
    async publishPoint(fields, eventId = watch.eventId) {
      const points = [buildLocationPoint(fields)];
      act(() => server.publishEvent('locationPoints', { eventId, points }));
      await advanceTime();
    },
    getPinLatitude: () =>
      launch.device.map.props?.markers.find(
        ({ id }) => id === 'watch-traveller'
      )?.coordinates.lat,
  };
}

async function openWatch(overrides = {}, server?: FakeServer) {
  const launch = await renderWithWatch(overrides, server);
  await pressButton(/^Sofia Rossi/);
  await advanceTime(1);
  return launch;
}

describe('a share', () => {
  test('shows speed, battery, age and heading', async () => {
    await openWatch();

    await advanceTime(8000);

    for (const text of ['Live', '28 km/h', '64%', '8 s ago', /^Heading east/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a new point moves the pin', async () => {
    const { publishPoint, getPinLatitude } = await openWatch();

    await publishPoint({ lat: 43.74 });

    expect(getPinLatitude()).toBe(43.74);
  });

  test('a late point does not move the pin back', async () => {
    const { publishPoint, getPinLatitude } = await openWatch();
    await publishPoint({ lat: 43.74 });

    await publishPoint({ lat: 43.7, at: getTimeIn(-5) });

    expect(getPinLatitude()).toBe(43.74);
  });

  test('a point of another event is ignored', async () => {
    const lastPoint = buildLocationPoint({ lat: 43.73 });
    const { publishPoint, getPinLatitude } = await openWatch({ lastPoint });

    await publishPoint({ lat: 43.74 }, 'event-2');

    expect(getPinLatitude()).toBe(43.73);
  });

  test('a new point does not re-render the sheet', async () => {
    const renderSheet = jest.spyOn(sheetPanel, 'SheetPanel');
    const { publishPoint } = await openWatch();
    const renderCount = renderSheet.mock.calls.length;

    await publishPoint({ batteryPercent: 63 });

    expect(screen.getByText('63%')).toBeOnTheScreen();
    expect(renderCount).toBeGreaterThan(0);
    expect(renderSheet).toHaveBeenCalledTimes(renderCount);
  });

  test('Recentre follows the traveller again after a pan', async () => {
    const { device, publishPoint } = await openWatch();
    act(() => device.map.panTo({ lat: 43.7, lng: 7.4 }));
    await publishPoint({ lat: 43.74 });
    expect(device.map.camera.center?.lat).toBe(43.7);

    await pressButton('Recentre');

    expect(device.map.camera.center?.lat).toBe(43.74);
  });

  test('becomes stale after 2 minutes without an event', async () => {
    await openWatch({ lastPoint: buildLocationPoint({ at: getTimeIn(-1.9) }) });
    expect(screen.getByText('Live')).toBeOnTheScreen();

    await advanceTime(6000);

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  test('is not called live while the viewer is offline', async () => {
    const { device } = await openWatch({ lastPoint: buildLocationPoint() });

    act(() => device.connectivity.isOnline.set(false));

    expect(screen.getByText('Not live')).toBeOnTheScreen();
  });

  test('is live again after a new point', async () => {
    const { publishPoint } = await openWatch({
      lastPoint: buildLocationPoint({ at: getTimeIn(-5) }),
    });

    await publishPoint({});

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('is live on a phone whose clock is 3 minutes fast', async () => {
    const server = new FakeServer();
    server.watches.clockOffsetMs = -180_000;

    await openWatch(
      {
        lastPoint: buildLocationPoint({ at: getTimeIn(-3) }),
        endsAt: getTimeIn(-1),
      },
      server
    );

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('ends at its end time without an event', async () => {
    await openWatch({ endsAt: getTimeIn(0.1) });

    await advanceTime(6000);

    expect(
      screen.getByText('Sofia Rossi is no longer sharing')
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sofia Rossi’s position')).toBeNull();
  });

  test('says that there is no location yet', async () => {
    await openWatch({ lastPoint: null });

    expect(screen.getByText('No location yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Directions' })).toBeDisabled();
  });

  test('catches up after reconnecting', async () => {
    const { device, changeWatch, getPinLatitude } = await openWatch();
    act(() => device.connectivity.isOnline.set(false));
    await changeWatch({ lastPoint: buildLocationPoint({ lat: 43.74 }) });

    act(() => device.connectivity.isOnline.set(true));
    await advanceTime(1);

    expect(getPinLatitude()).toBe(43.74);
  });

  test('hides the location once access is revoked', async () => {
    const { server, changeWatch } = await openWatch();
    server.watches.records.length = 0;

    await changeWatch({});

    expect(
      await screen.findByText('This is no longer available')
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sofia Rossi’s position')).toBeNull();
  });

  test('Directions previews the route to the newest point', async () => {
    const { services, publishPoint } = await openWatch();
    await publishPoint({ lat: 43.74 });

    await pressButton('Directions');

    expect(
      services.homeSheet.store.getState().entries.at(-1)?.content
    ).toMatchObject({
      kind: 'routePreview',
      destination: { lat: 43.74 },
    });
  });

  test('records a view on opening and every 30 s', async () => {
    const { server } = await openWatch();

    await advanceTime(30_000);

    expect(server.getRequests('POST', '/watches/:id/view')).toHaveLength(2);
  });

  test('records no view in the background', async () => {
    const { server, device } = await openWatch();
    act(() => device.appLifecycle.isForeground.set(false));

    await advanceTime(30_000);

    expect(server.getRequests('POST', '/watches/:id/view')).toHaveLength(1);
  });

  test('an opt-out can be undone', async () => {
    const { server } = await openWatch();
    await pressButton('Stop messages from Sofia');
    await pressButton('Stop messages');
    expect(server.watches.records[0].isOptedOut).toBe(true);

    await pressButton('Turn them back on');

    expect(server.watches.records[0].isOptedOut).toBe(false);
  });
});

describe('an alert', () => {
  test.each([
    ['Call Sofia Rossi', 'tel:+33639980151'],
    [/Call 112$/, 'tel:112'],
  ])('%s dials %s', async (name, expectedUrl) => {
    const { device } = await openWatch({ kind: 'panic' });

    await pressButton(name);

    expect(device.externalApps.openedUrls.get()).toEqual([expectedUrl]);
  });

  test('“I’m on it” adds the user to the responders', async () => {
    const acknowledgements = [{ name: 'Daniel', acknowledgedAt: getTimeIn(0) }];
    await openWatch({ kind: 'panic', acknowledgements });

    await pressButton('I’m on it');

    expect(
      await screen.findByText('You and Daniel are on it')
    ).toBeOnTheScreen();
  });

  test('a failed “I’m on it” is not shown as sent', async () => {
    const { server } = await openWatch({ kind: 'panic' });
    server.failRoute(
      'POST',
      '/watches/:id/acknowledge',
      new FakeHttpError(503, 'server_error')
    );

    await pressButton('I’m on it');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.queryByText('You are on it')).toBeNull();
  });

  test('an overdue trip shows its destination and the driver’s plate', async () => {
    const destination = { name: 'Larvotto Beach', lat: 43.74, lng: 7.43 };
    const driver = {
      id: 'driver-1',
      displayName: 'Marco',
      vehicleType: 'van',
      plate: 'K427',
      make: null,
      colour: null,
    };

    await openWatch({
      kind: 'trip',
      trip: { destination, driver, expectedArriveAt: getTimeIn(-15) },
    });

    expect(screen.getByText('Larvotto Beach')).toBeOnTheScreen();
    expect(screen.getByText(/K427/)).toBeOnTheScreen();
  });

  test.each([
    ['safe', 'Sofia Rossi is safe'],
    ['expired', 'Sofia Rossi hasn’t said they’re safe'],
  ])('endReason=%s reads "%s"', async (endReason, expectedTitle) => {
    const { changeWatch } = await openWatch({ kind: 'panic' });

    await changeWatch({ isOpen: false, endReason, endedAt: getTimeIn(0) });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('the banner counts further alerts', async () => {
    const server = new FakeServer();
    server.watches.records.push(
      buildWatch({ id: 'watch-2', kind: 'trip', travellerName: 'Daniel' })
    );

    await renderWithWatch({ kind: 'panic' }, server);

    expect(
      screen.getByRole('button', {
        name: 'Sofia Rossi needs help',
      })
    ).toHaveTextContent(/And 1 more alert/);
  });

  test('leaves the user’s own SOS on the screen', async () => {
    const { services, server } = await renderApp();
    act(() => services.panic.raiseAlert());
    await advanceTime();

    server.watches.records.push(buildWatch({ kind: 'panic' }));
    server.publishResourceChange('watches');
    await advanceTime();

    expect(screen.getByRole('button', { name: 'I’m safe' })).toBeOnTheScreen();
    expect(screen.queryByText('Sofia Rossi needs help')).toBeNull();
  });
});
