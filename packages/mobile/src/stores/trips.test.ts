import { addMinutes } from 'date-fns/addMinutes';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { FakeHttpError } from '../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../dev/fakes/server/FakeServer';
import { buildTrip, buildTripPlan } from '../../dev/fakes/server/tripRoutes';
import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';
import { formatClockTime } from '../domain/formatting';
import type { AppServices } from './createAppServices';

const advanceMinutes = (minutes: number) =>
  jest.advanceTimersByTimeAsync(minutes * 60_000);

const getActiveTrip = ({ trips }: AppServices) =>
  trips.store.getState().activeTrip;

const getNotifications = (device: FakeDevice) =>
  device.notifications.shownNotifications.get();

const getTitles = (device: FakeDevice) =>
  getNotifications(device).map(({ title }) => title);

async function setOnline(device: FakeDevice, isOnline: boolean) {
  device.connectivity.isOnline.set(isOnline);
  await jest.advanceTimersByTimeAsync(0);
}

/** The deadline is 20 minutes away, and the alert 25. */
async function launchOnTrip() {
  const launch = await launchServices();
  await launch.services.trips.startNewTrip(buildTripPlan());
  await jest.advanceTimersByTimeAsync(0);
  return launch;
}

function restartOffline(device: FakeDevice, server: FakeServer) {
  const restartedDevice = restartDevice(device);
  restartedDevice.connectivity.isOnline.set(false);
  return launchServices({ server, device: restartedDevice });
}

describe('Start', () => {
  test('begins background tracking', async () => {
    const { device } = await launchOnTrip();

    expect(device.backgroundTask.description.get()).not.toBeNull();
  });

  test('is unconfirmed until it reaches the server', async () => {
    const { services, device } = await launchServices();
    await setOnline(device, false);

    await services.trips.startNewTrip(buildTripPlan());
    expect(getActiveTrip(services)?.isConfirmed).toBe(false);

    await setOnline(device, true);
    expect(getActiveTrip(services)?.isConfirmed).toBe(true);
  });

  test('reports the time of the tap when it was queued', async () => {
    const { services, device, server } = await launchServices();
    await setOnline(device, false);
    await services.trips.startNewTrip(buildTripPlan());

    await advanceMinutes(3);
    await setOnline(device, true);

    const [request] = server.getRequests('POST', '/trips/:id/start');
    expect(request.query.startedAt).toBe('2027-03-15T12:00:00.000Z');
  });

  test('leaves no trip when the server refuses it', async () => {
    const { services, server } = await launchServices();
    server.failRoute(
      'POST',
      '/trips',
      new FakeHttpError(422, 'unknown_driver')
    );

    await expect(
      services.trips.startNewTrip(buildTripPlan())
    ).rejects.toMatchObject({ code: 'unknown_driver' });
    await jest.advanceTimersByTimeAsync(0);

    expect(getActiveTrip(services)).toBeNull();
  });

  test('that is refused after queueing brings a notification', async () => {
    const { services, device, server } = await launchServices();
    await setOnline(device, false);
    await services.trips.startNewTrip(buildTripPlan());
    server.failRoute(
      'POST',
      '/trips',
      new FakeHttpError(422, 'unknown_driver')
    );

    await setOnline(device, true);

    expect(getTitles(device)).toEqual(['Your trip didn’t start']);
  });

  test('and a check-in that are both queued past the deadline prompt nobody', async () => {
    const { services, device, server } = await launchServices();
    await setOnline(device, false);
    await services.trips.startNewTrip(buildTripPlan());
    await services.trips.checkIn();

    await advanceMinutes(30);
    await setOnline(device, true);

    expect(server.trips.records[0].status).toBe('checkedIn');
    expect(device.vibration.patterns.get()).toEqual([]);
  });

  test('is not undone by an activity response that predates it', async () => {
    const server = new FakeServer();
    let requestCount = 0;
    server.addRoute('GET', '/activity', async () => {
      const activity = { ...server.activity };
      if (requestCount++ === 0) {
        await new Promise(resolve => setTimeout(resolve, 5000));
      }
      return activity;
    });
    const { services } = await launchServices({ server });

    await services.trips.startNewTrip(buildTripPlan());
    await jest.advanceTimersByTimeAsync(6000);

    expect(getActiveTrip(services)).not.toBeNull();
  });
});

describe('“Are you safe?”', () => {
  test('appears at the deadline without a connection', async () => {
    const { device } = await launchOnTrip();
    await setOnline(device, false);

    await advanceMinutes(19.9);
    expect(getTitles(device)).toEqual([]);

    await advanceMinutes(0.1);
    expect(getTitles(device)).toEqual(['Are you safe?']);
  });

  test('is not spoken during an SOS', async () => {
    const { services, device } = await launchOnTrip();
    await setOnline(device, false);
    services.panic.raiseAlert();

    await advanceMinutes(20);

    expect(device.speech.spokenTexts.get()).not.toContain('Are you safe?');
  });

  test('is scheduled with the system, which shows it without the app', async () => {
    const { services, device } = await launchServices();
    const schedule = jest.spyOn(device.notifications, 'scheduleNotification');

    await services.trips.startNewTrip(buildTripPlan());

    expect(schedule).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: 'Are you safe?', category: 'checkIn' }),
      Date.parse('2027-03-15T12:20:00Z')
    );
  });

  test('appears when the server reports the trip overdue first', async () => {
    const { device, server } = await launchOnTrip();

    server.trips.saveTrip(buildTrip({ status: 'overdue' }));
    server.publishResourceChange('activity');
    await jest.advanceTimersByTimeAsync(0);

    expect(getTitles(device)).toEqual(['Are you safe?']);
  });

  test('does not appear after a check-in', async () => {
    const { services, device } = await launchOnTrip();

    await services.trips.checkIn();
    await advanceMinutes(30);

    expect(getTitles(device)).toEqual([]);
  });

  test('moves with an extension', async () => {
    const { services, device } = await launchOnTrip();

    await services.trips.extendTrip(15);
    await advanceMinutes(34);
    expect(getTitles(device)).toEqual([]);

    await advanceMinutes(1);
    expect(getTitles(device)).toEqual(['Are you safe?']);
  });

  test('extends by 15 minutes from its button', async () => {
    const { device, server } = await launchOnTrip();
    await advanceMinutes(20);

    await device.notifications.pressAction(
      getNotifications(device)[0],
      'extend'
    );

    const [request] = server.getRequests('POST', '/trips/:id/extend');
    expect(request.body).toMatchObject({ extensionMinutes: 15 });
  });

  test('checks in from a button press that starts the process', async () => {
    const { device, server } = await launchOnTrip();
    await advanceMinutes(20);
    const [prompt] = getNotifications(device);
    const newDevice = restartDevice(device);
    newDevice.appLifecycle.isForeground.set(false);
    await launchServices({ server, device: newDevice });

    await newDevice.notifications.pressAction(prompt, 'checkIn');

    expect(server.trips.records[0].status).toBe('checkedIn');
    expect(getTitles(newDevice)).toEqual([]);
  });

  test('answered without a connection says when contacts will be alerted', async () => {
    const { device } = await launchOnTrip();
    await setOnline(device, false);
    await advanceMinutes(20);

    await device.notifications.pressAction(
      getNotifications(device)[0],
      'checkIn'
    );

    expect(getNotifications(device)).toMatchObject([
      {
        title: 'Check-in not delivered',
        body: expect.stringContaining(formatClockTime('2027-03-15T12:25:00Z')),
      },
    ]);
  });
});

describe('a check-in', () => {
  test('ends tracking', async () => {
    const { services, device } = await launchOnTrip();

    await services.trips.checkIn();

    expect(device.backgroundTask.description.get()).toBeNull();
  });

  test('keeps the trip active while it is queued', async () => {
    const { services, device } = await launchOnTrip();
    await setOnline(device, false);

    await services.trips.checkIn();

    expect(getActiveTrip(services)?.pendingAnswer).toBe('check-in');
    expect(services.feedback.store.getState().toasts).toEqual([]);
  });

  test('that is still queued at the deadline brings a warning', async () => {
    const { services, device } = await launchOnTrip();
    await setOnline(device, false);
    await services.trips.checkIn();

    await advanceMinutes(20);

    expect(getTitles(device)).toEqual(['Check-in not delivered']);
  });

  test('is delivered after a restart', async () => {
    const { services, device, server } = await launchOnTrip();
    await setOnline(device, false);
    await services.trips.checkIn();

    await launchServices({ server, device: restartDevice(device) });

    expect(server.trips.records[0].status).toBe('checkedIn');
  });

  test('on another phone ends the trip on this one', async () => {
    const { services, server } = await launchOnTrip();

    server.trips.saveTrip(buildTrip({ status: 'checkedIn' }));
    server.publishResourceChange('activity');
    await jest.advanceTimersByTimeAsync(0);

    expect(getActiveTrip(services)).toBeNull();
  });

  test('is offered in the background, at the destination', async () => {
    const { device } = await launchOnTrip();
    device.appLifecycle.isForeground.set(false);

    device.locationProvider.emitFix(buildTripPlan().destination);
    await jest.advanceTimersByTimeAsync(0);

    expect(getNotifications(device)).toMatchObject([
      { title: 'Arrived? Check in', category: 'checkIn' },
    ]);
  });
});

describe('the active trip', () => {
  test('is restored with its tracking after a restart without a connection', async () => {
    const { device, server } = await launchOnTrip();

    const restarted = await restartOffline(device, server);

    expect(getActiveTrip(restarted.services)?.id).toBe('trip-1');
    expect(restarted.device.backgroundTask.description.get()).not.toBeNull();
  });

  test('is taken from the server on a phone that never saw it', async () => {
    const server = new FakeServer();
    server.trips.saveTrip(buildTrip({ status: 'active' }));

    const { services } = await launchServices({ server });

    expect(getActiveTrip(services)?.id).toBe('trip-1');
  });

  test('is forgotten at sign-out', async () => {
    const { services } = await launchOnTrip();

    await services.session.endSession();

    expect(getActiveTrip(services)).toBeNull();
  });
});

describe('a trip that is saved for later', () => {
  /** It leaves in an hour, and arrives 10 minutes later. */
  async function launchWithPlannedTrip({ isOnline = true } = {}) {
    const launch = await launchServices();
    await setOnline(launch.device, isOnline);
    await launch.services.trips.saveTrip(
      buildTripPlan({
        departAt: addMinutes(Date.now(), 60).toISOString(),
        expectedArriveAt: addMinutes(Date.now(), 70).toISOString(),
      })
    );
    return launch;
  }

  test.each([true, false])(
    'brings a notification at its departure (isOnline=%s)',
    async isOnline => {
      const { device } = await launchWithPlannedTrip({ isOnline });

      await advanceMinutes(60);

      expect(getTitles(device)).toEqual(['Time to leave for Larvotto Beach']);
    }
  );

  test('starts from the button of its notification', async () => {
    const { device, server } = await launchWithPlannedTrip();
    await advanceMinutes(60);

    await device.notifications.pressAction(
      getNotifications(device)[0],
      'startTrip'
    );

    expect(server.trips.records[0].status).toBe('active');
  });

  test('is planned again instead of started after its arrival time', async () => {
    const { services, device } = await launchWithPlannedTrip();
    await advanceMinutes(71);

    await device.notifications.pressAction(
      getNotifications(device)[0],
      'startTrip'
    );

    expect(getActiveTrip(services)).toBeNull();
    expect(services.homeSheet.store.getState().entries[1].content.kind).toBe(
      'planTrip'
    );
  });

  test('does not start without the location permission', async () => {
    const { services, device } = await launchWithPlannedTrip();
    await advanceMinutes(60);
    device.permissions.setStatus('location', 'blocked');
    await services.systemStatus.refreshPermissions();

    await device.notifications.pressAction(
      getNotifications(device)[0],
      'startTrip'
    );

    expect(getActiveTrip(services)).toBeNull();
  });

  test('brings no notification once it is cancelled', async () => {
    const { services, device } = await launchWithPlannedTrip();

    await services.trips.cancelTrip('trip-1');
    await advanceMinutes(60);

    expect(getTitles(device)).toEqual([]);
  });
});
