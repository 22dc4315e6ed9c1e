import { buildTrip, buildTripPlan } from '../../dev/fakes/server/tripRoutes';
import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';
import {
  advanceMinutes,
  getNotifications,
  getNotificationTitles,
  launchOnTrip,
  setOnline,
} from '../../dev/testing/trips';
import { formatClockTime } from '../domain/formatting';

describe('“Are you safe?”', () => {
  test('appears at the deadline without a connection', async () => {
    const { device } = await launchOnTrip();
    await setOnline(device, false);

    await advanceMinutes(19.9);
    expect(getNotificationTitles(device)).toEqual([]);

    await advanceMinutes(0.1);
    expect(getNotificationTitles(device)).toEqual(['Are you safe?']);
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

    expect(getNotificationTitles(device)).toEqual(['Are you safe?']);
  });

  test('does not appear after a check-in', async () => {
    const { services, device } = await launchOnTrip();

    await services.trips.checkIn();
    await advanceMinutes(30);

    expect(getNotificationTitles(device)).toEqual([]);
  });

  test('moves with an extension', async () => {
    const { services, device } = await launchOnTrip();

    await services.trips.extendTrip(15);
    await advanceMinutes(34);
    expect(getNotificationTitles(device)).toEqual([]);

    await advanceMinutes(1);
    expect(getNotificationTitles(device)).toEqual(['Are you safe?']);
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
    expect(getNotificationTitles(newDevice)).toEqual([]);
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
