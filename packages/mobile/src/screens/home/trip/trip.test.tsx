import { act, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { buildContact } from '../../../../dev/fakes/server/contactRoutes';
import { FakeHttpError } from '../../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../../dev/fakes/server/FakeServer';
import {
  buildDelivery,
  buildRecipient,
} from '../../../../dev/fakes/server/panicRoutes';
import {
  ROUTE_END,
  ROUTE_START,
} from '../../../../dev/fakes/server/placeRoutes';
import { buildTrip } from '../../../../dev/fakes/server/tripRoutes';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  user,
} from '../../../../dev/testing/renderApp';
import * as sheetPanel from '../../../components/map/SheetPanel';
import { formatClockTime } from '../../../domain/formatting';
import type { Trip } from '../../../services/api/trips';

const DESTINATION = { name: 'Larvotto Beach', ...ROUTE_END };
const DANIEL = buildContact({ id: 'contact-2', name: 'Daniel Okafor' });

function createServer(contacts = [buildContact()]) {
  const server = new FakeServer();
  server.contacts.items = contacts;
  return server;
}

async function openPlanTrip({
  server = createServer(),
  device = createFakeDevice(),
  driverId = undefined as string | undefined,
} = {}) {
  const launch = await renderApp({ server, device });
  act(() => {
    device.locationProvider.emitFix(ROUTE_START);
    launch.services.homeSheet.openSheet({
      kind: 'planTrip',
      destination: DESTINATION,
      driverId,
    });
  });
  await advanceTime(2000);
  return launch;
}

async function chooseTime(label: string, time: string) {
  await pressButton(new RegExp(`^${label}:`));
  await fillField(`${label} picker`, `2027-03-15T${time}:00Z`);
}

/** The deadline is at 12:20, and the alert at 12:25. */
async function renderOnTrip(overrides: Partial<Trip> = {}) {
  const server = createServer();
  server.trips.saveTrip(buildTrip({ status: 'active', ...overrides }));
  return renderApp({ server });
}

describe('Plan trip', () => {
  test('Start begins navigation with the trip’s controls', async () => {
    const { services } = await openPlanTrip();

    await pressButton('Start');

    expect(services.guidance.store.getState().session?.destination).toEqual(
      DESTINATION
    );
    expect(await screen.findByText(/^Check in by/)).toBeOnTheScreen();
  });

  test('the trip has the chosen arrival, grace and contacts', async () => {
    const { server } = await openPlanTrip({
      server: createServer([buildContact(), DANIEL]),
    });
    await chooseTime('Arrive', '12:30');
    await pressButton(/Alert Sofia and Daniel/);
    await user.press(screen.getByRole('checkbox', { name: /Sofia/ }));
    await user.press(screen.getByRole('radio', { name: 'None' }));
    await pressButton('Done');

    await pressButton('Start');

    expect(server.trips.records).toMatchObject([
      {
        expectedArriveAt: '2027-03-15T12:30:00.000Z',
        graceMinutes: 0,
        contactIds: [DANIEL.id],
      },
    ]);
  });

  test('a contact who cannot be reached is marked', async () => {
    await openPlanTrip({
      server: createServer([buildContact(), { ...DANIEL, isReady: false }]),
    });

    expect(screen.getByText('Daniel can’t be reached')).toBeOnTheScreen();
  });

  test('without contacts, Start offers to add one', async () => {
    const { server } = await openPlanTrip({ server: createServer([]) });

    await pressButton('Start');
    await pressButton('Choose contacts');

    expect(
      screen.getByRole('button', { name: /Add a contact/ })
    ).toBeOnTheScreen();
    expect(server.trips.records).toEqual([]);
  });

  test('without a route, Start asks for the arrival time', async () => {
    const server = createServer();
    server.failRoute('POST', '/routes', new FakeHttpError(422, 'no_route'));
    await openPlanTrip({ server });

    await pressButton('Start');

    expect(
      screen.getByText('Set when you expect to arrive.')
    ).toBeOnTheScreen();
  });

  test('offline, the trip starts and says that alerts are not on yet', async () => {
    const launch = await renderApp({ server: createServer() });
    act(() => {
      launch.device.connectivity.isOnline.set(false);
      launch.device.locationProvider.emitFix(ROUTE_START);
      launch.services.homeSheet.openSheet({
        kind: 'planTrip',
        destination: DESTINATION,
      });
    });
    await chooseTime('Arrive', '12:30');

    await pressButton('Start');

    expect(screen.getByText('Check-in alerts aren’t on yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  test('an arrival in the past is refused', async () => {
    await openPlanTrip();
    await chooseTime('Arrive', '11:00');

    await pressButton('Start');

    expect(
      screen.getByText(/Choose an arrival that is after/)
    ).toBeOnTheScreen();
  });

  test('a refusal by the server keeps the form', async () => {
    const { server } = await openPlanTrip({ driverId: 'driver-1' });
    server.failRoute(
      'POST',
      '/trips',
      new FakeHttpError(422, 'unknown_driver')
    );

    await pressButton('Start');

    expect(await screen.findByText(/no longer listed/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'To: Larvotto Beach' })
    ).toBeOnTheScreen();
  });

  test('the sheet’s driver is named on the trip', async () => {
    const { server } = await openPlanTrip({ driverId: 'driver-1' });

    await pressButton('Start');

    expect(server.trips.records[0].driverId).toBe('driver-1');
  });

  test('without the location permission, no trip starts', async () => {
    const device = createFakeDevice();
    device.permissions.setStatus('location', 'blocked');
    const { server } = await openPlanTrip({ device });

    await pressButton('Start');

    expect(screen.getByText('Allow your location')).toBeOnTheScreen();
    expect(server.trips.records).toEqual([]);
  });

  test('without “Always”, it warns that alerts use the last point', async () => {
    const device = createFakeDevice();
    device.permissions.setStatus('backgroundLocation', 'blocked');

    await openPlanTrip({ device });

    expect(
      screen.getByText(/uses the last point that was sent/)
    ).toBeOnTheScreen();
  });

  test('a later trip is saved, and a banner starts it at its departure', async () => {
    const { server } = await openPlanTrip();
    await chooseTime('Leave', '12:02');
    await pressButton('Save trip');
    expect(server.trips.records[0].status).toBe('planned');

    await advanceTime(125_000);
    await pressButton('Start trip');

    expect(server.trips.records[0].status).toBe('active');
  });
});

describe('the active trip', () => {
  test('Extend moves the check-in time', async () => {
    await renderOnTrip();
    await pressButton(/Check in by/);

    await pressButton('Extend');
    await pressButton('+30 min');

    const deadline = formatClockTime('2027-03-15T12:50:00Z');
    expect(screen.getByText(`Check in by ${deadline}`)).toBeOnTheScreen();
  });

  test('Cancel ends it once confirmed', async () => {
    const { server } = await renderOnTrip();
    await pressButton(/Check in by/);

    await pressButton('Cancel trip');
    await pressButton('Yes, cancel it');

    expect(server.trips.records[0].status).toBe('cancelled');
  });

  test('a new fix is uploaded without re-rendering the sheet', async () => {
    const renderSheet = jest.spyOn(sheetPanel, 'SheetPanel');
    const { device, server } = await renderOnTrip();
    await pressButton(/Check in by/);
    const renderCount = renderSheet.mock.calls.length;

    act(() => device.locationProvider.emitFix(ROUTE_START));
    await advanceTime();

    expect(server.tracking.points).toMatchObject([ROUTE_START]);
    expect(renderCount).toBeGreaterThan(0);
    expect(renderSheet).toHaveBeenCalledTimes(renderCount);
  });

  test('arriving offers the check-in', async () => {
    const { device, server } = await renderOnTrip();

    act(() =>
      device.locationProvider.emitFix(server.trips.records[0].destination)
    );
    await pressButton('Check in');

    expect(server.trips.records[0].status).toBe('checkedIn');
  });

  test('“Are you safe?” shows on another tab too', async () => {
    const { server } = await renderOnTrip();
    await openTab('Settings');

    server.trips.saveTrip(buildTrip({ status: 'overdue' }));
    act(() => server.publishResourceChange('activity'));
    await advanceTime(1);

    expect(
      screen.getByRole('button', { name: /Are you safe\?/ })
    ).toBeOnTheScreen();
  });

  test('once alerted, it shows each delivery and offers no extension', async () => {
    await renderOnTrip({
      status: 'alerted',
      recipients: [buildRecipient()],
      deliveries: [buildDelivery({ channel: 'sms', state: 'failed' })],
    });

    expect(await screen.findByText('SMS failed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Extend' })).toBeNull();
  });

  test('a check-in after the alert says that contacts are told', async () => {
    await renderOnTrip({ status: 'alerted' });

    await pressButton('Check in');

    expect(
      screen.getByText(/telling your contacts that you’re safe/)
    ).toBeOnTheScreen();
  });

  test('a check-in that is not delivered offers the SMS composer', async () => {
    const { device } = await renderOnTrip({ status: 'overdue' });
    act(() => device.connectivity.isOnline.set(false));
    await pressButton('Check in');
    expect(screen.getByText('Check-in not delivered')).toBeOnTheScreen();

    await pressButton('Text a contact');

    expect(device.externalApps.openedUrls.get()).toEqual([
      expect.stringContaining("sms:+33639980101?body=I'm safe."),
    ]);
  });
});

describe('a planned trip’s details', () => {
  async function openPlannedTrip() {
    const server = createServer();
    server.trips.saveTrip(buildTrip({ departAt: '2027-03-15T12:05:00Z' }));
    const launch = await renderApp({ server });
    await openTab('Activity');
    await pressButton(/Larvotto Beach/);
    return launch;
  }

  test('Start now starts it with navigation', async () => {
    const { server, services } = await openPlannedTrip();

    await pressButton('Start now');

    expect(server.trips.records[0].status).toBe('active');
    expect(services.guidance.store.getState().session).not.toBeNull();
  });

  test('a cancellation without a connection is shown as not sent', async () => {
    const { device } = await openPlannedTrip();
    act(() => device.connectivity.isOnline.set(false));

    await pressButton('Cancel trip');
    await pressButton('Yes, cancel it');

    expect(screen.getByText(/hasn’t reached Waykeep yet/)).toBeOnTheScreen();
  });
});
