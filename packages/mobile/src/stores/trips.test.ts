import { FakeHttpError } from '../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../dev/fakes/server/FakeServer';
import { buildTrip, buildTripPlan } from '../../dev/fakes/server/tripRoutes';
import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';
import {
  advanceMinutes,
  getActiveTrip,
  getNotifications,
  getNotificationTitles,
  launchOnTrip,
  setOnline,
} from '../../dev/testing/trips';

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

    expect(getNotificationTitles(device)).toEqual(['Your trip didn’t start']);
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

    expect(getNotificationTitles(device)).toEqual(['Check-in not delivered']);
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
