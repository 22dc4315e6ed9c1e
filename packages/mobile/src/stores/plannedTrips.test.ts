import { addMinutes } from 'date-fns/addMinutes';
import { buildTripPlan } from '../../dev/fakes/server/tripRoutes';
import { launchServices } from '../../dev/testing/launchServices';
import {
  advanceMinutes,
  getActiveTrip,
  getNotifications,
  getNotificationTitles,
  setOnline,
} from '../../dev/testing/trips';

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

      expect(getNotificationTitles(device)).toEqual([
        'Time to leave for Larvotto Beach',
      ]);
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

    expect(getNotificationTitles(device)).toEqual([]);
  });
});
