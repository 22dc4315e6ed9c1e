import { FakeServer } from '../../dev/fakes/server/FakeServer';
import { buildHazard, buildHotspot } from '../../dev/fakes/server/hazardRoutes';
import {
  buildRoute,
  getOffsetPoint,
  ROUTE_END,
} from '../../dev/fakes/server/placeRoutes';
import { buildTripPlan } from '../../dev/fakes/server/tripRoutes';
import { driveNorth, stopAt } from '../../dev/testing/driving';
import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';
import { buildHazardReportWrite } from '../services/api/hazards';
import type { AppServices } from './createAppServices';
import { DRIVE_TIMEOUT_MS } from './driveStatus';
import { PASSED_HAZARD_DURATION_MS, WARNING_TIMEOUT_MS } from './hazardAlerts';

/** The phone is at rest at the route's start, by default 250 m from a pothole. */
async function launchNearHazards(
  hazards = [buildHazard()],
  hotspots: FakeServer['hazards']['hotspots'] = []
) {
  const server = new FakeServer();
  Object.assign(server.hazards, { hazards, hotspots });
  const launch = await launchServices({ server });
  await stopAt(launch.device, 0);
  return {
    ...launch,
    getVibrations: () => launch.device.vibration.patterns.get(),
    getSpokenTexts: () => launch.device.speech.spokenTexts.get(),
  };
}

function startNavigation(
  { guidance }: AppServices,
  mode: 'drive' | 'walk' = 'drive'
) {
  const destination = { ...ROUTE_END, name: 'Larvotto Beach' };
  guidance.startGuidance({ destination, mode, route: buildRoute() });
}

describe('a warning', () => {
  test('vibrates and speaks once for a hazard 250 m ahead', async () => {
    const { device, getVibrations, getSpokenTexts } = await launchNearHazards();

    for (const northMeters of [0, 50, 100])
      await driveNorth(device, northMeters);

    expect(getVibrations()).toEqual(['warning']);
    expect(getSpokenTexts()).toEqual(['Pothole ahead, 250 metres.']);
  });

  test('is hidden once the fixes stop', async () => {
    const { device, services } = await launchNearHazards();
    await driveNorth(device, 0);

    await jest.advanceTimersByTimeAsync(WARNING_TIMEOUT_MS);

    expect(services.drive.store.getState().warning).toBeNull();
  });

  test('returns without a second vibration when the fixes resume', async () => {
    const { device, services, getVibrations } = await launchNearHazards();
    await driveNorth(device, 0);
    await jest.advanceTimersByTimeAsync(WARNING_TIMEOUT_MS);

    await driveNorth(device, 100);

    expect(services.drive.store.getState().warning).not.toBeNull();
    expect(getVibrations()).toEqual(['warning']);
  });

  test('waits for the alert distance of the settings', async () => {
    const { device, services, getSpokenTexts } = await launchNearHazards();
    services.settingsStore.setState({ alertDistanceMeters: 100 });

    for (const northMeters of [0, 160]) await driveNorth(device, northMeters);

    expect(getSpokenTexts()).toEqual(['Pothole ahead, 90 metres.']);
  });

  test('is only shown with vibration and voice off', async () => {
    const { device, services, getVibrations, getSpokenTexts } =
      await launchNearHazards();
    services.settingsStore.setState({ isVibrationOn: false, isVoiceOn: false });

    await driveNorth(device, 0);

    expect([...getVibrations(), ...getSpokenTexts()]).toEqual([]);
    expect(services.drive.store.getState().warning?.title).toBe(
      'Pothole ahead'
    );
  });

  test('counts the other hazards that come into range with it', async () => {
    const crash = buildHazard({
      id: 'crash',
      type: 'crash',
      ...getOffsetPoint(0, 200),
    });
    const { device, getSpokenTexts } = await launchNearHazards([
      buildHazard(),
      crash,
    ]);

    await driveNorth(device, 0);

    expect(getSpokenTexts()).toEqual([
      'Crash ahead, 200 metres. Then 1 more hazard.',
    ]);
  });

  test('covers a crash hotspot', async () => {
    const { device, getSpokenTexts } = await launchNearHazards(
      [],
      [buildHotspot()]
    );

    await driveNorth(device, 0);

    expect(getSpokenTexts()).toEqual(['Crash hotspot ahead, 250 metres.']);
  });

  test('is also a notification in the background', async () => {
    const { device, services } = await launchNearHazards();
    services.tracking.setDemand('share', true);
    device.appLifecycle.isForeground.set(false);

    await driveNorth(device, 0);

    expect(device.notifications.shownNotifications.get()).toMatchObject([
      { channel: 'hazards', body: 'Pothole ahead, 250 metres.' },
    ]);
  });

  test('is no notification in the foreground', async () => {
    const { device } = await launchNearHazards();

    await driveNorth(device, 0);

    expect(device.notifications.shownNotifications.get()).toEqual([]);
  });

  test('is not given for the hazard that the user just reported', async () => {
    const { device, services, getVibrations } = await launchNearHazards([]);
    await driveNorth(device, 0);

    await services.offlineQueue.submitWrite(
      buildHazardReportWrite({ type: 'crash', ...getOffsetPoint(0, 10) })
    );
    await driveNorth(device, 5);

    expect(getVibrations()).toEqual([]);
  });

  test('ignores a hazard away from the route while navigating', async () => {
    const { device, services, getVibrations } = await launchNearHazards([
      buildHazard(getOffsetPoint(80, 250)),
    ]);
    startNavigation(services);

    await driveNorth(device, 0);

    expect(getVibrations()).toEqual([]);
  });

  test.each([
    ['pothole', 0],
    ['crash', 1],
  ] as const)(
    'on a walk past a %s is given %d times',
    async (type, expectedCount) => {
      const { device, services, getVibrations } = await launchNearHazards([
        buildHazard({ type }),
      ]);
      startNavigation(services, 'walk');

      await driveNorth(device, 0, 5);

      expect(getVibrations()).toHaveLength(expectedCount);
    }
  );
});

describe('a drive', () => {
  test('without a trip does not begin below 15 km/h', async () => {
    const { device, getVibrations } = await launchNearHazards();

    await driveNorth(device, 0, 14);

    expect(getVibrations()).toEqual([]);
  });

  test('outlasts a stop of less than 5 minutes', async () => {
    const { device, getVibrations } = await launchNearHazards();
    await driveNorth(device, 0);

    await jest.advanceTimersByTimeAsync(DRIVE_TIMEOUT_MS - 5000);
    await driveNorth(device, 0);

    expect(getVibrations()).toHaveLength(1);
  });

  test('ends after 5 minutes, and the next one warns again', async () => {
    const { device, getVibrations } = await launchNearHazards();
    await driveNorth(device, 0);

    await jest.advanceTimersByTimeAsync(DRIVE_TIMEOUT_MS);
    await driveNorth(device, 0);

    expect(getVibrations()).toHaveLength(2);
  });

  test('outlasts a switch to another app', async () => {
    const { device, getVibrations } = await launchNearHazards();
    await driveNorth(device, 0);

    device.appLifecycle.isForeground.set(false);
    device.appLifecycle.isForeground.set(true);
    await driveNorth(device, 50);

    expect(getVibrations()).toHaveLength(1);
  });

  test('lasts for a whole trip, however long it stops', async () => {
    const { device, services, getVibrations } = await launchNearHazards();
    await services.trips.startNewTrip(buildTripPlan());
    await driveNorth(device, 0);

    await jest.advanceTimersByTimeAsync(DRIVE_TIMEOUT_MS + 1000);
    await driveNorth(device, 0);

    expect(getVibrations()).toEqual(['warning']);
  });

  test('continues if navigation ends at speed', async () => {
    const { device, services, getVibrations } = await launchNearHazards();
    startNavigation(services);
    await driveNorth(device, 0);

    services.guidance.stopGuidance();
    await driveNorth(device, 50);

    expect(getVibrations()).toHaveLength(1);
  });

  test('ends at once if navigation ends at rest', async () => {
    const { device, services } = await launchNearHazards();
    startNavigation(services);
    await driveNorth(device, 0);
    await stopAt(device, 10);

    services.guidance.stopGuidance();

    expect(services.drive.statusStore.getState().isActive).toBe(false);
  });
});

test('the question about a passed hazard closes by itself', async () => {
  const { device, services } = await launchNearHazards();
  for (const northMeters of [0, 270]) await driveNorth(device, northMeters);
  expect(services.drive.store.getState().passedHazard?.id).toBe('hazard-1');

  await jest.advanceTimersByTimeAsync(PASSED_HAZARD_DURATION_MS);

  expect(services.drive.store.getState().passedHazard).toBeNull();
});

describe('the hazard cache', () => {
  test('warns without signal after a restart', async () => {
    const { device: firstDevice, server } = await launchNearHazards();
    const device = restartDevice(firstDevice);
    device.connectivity.isOnline.set(false);
    await launchServices({ device, server });

    await driveNorth(device, 0);

    expect(device.vibration.patterns.get()).toEqual(['warning']);
  });

  test('is not fetched again for a short move', async () => {
    const { device, server } = await launchNearHazards();

    await stopAt(device, 500);

    expect(server.getRequests('GET', '/hazards/nearby')).toHaveLength(1);
  });

  test('is fetched again before the user reaches its edge', async () => {
    const { device, server } = await launchNearHazards();

    await stopAt(device, 3500);

    expect(server.getRequests('GET', '/hazards/nearby')).toHaveLength(2);
  });

  test('loses a hazard that the server no longer lists', async () => {
    const { device, server, getVibrations } = await launchNearHazards();
    server.hazards.hazards = [];

    for (const northMeters of [-200, 0]) await driveNorth(device, northMeters);

    expect(getVibrations()).toEqual([]);
  });

  test('gains the hazards along a route, beyond the nearby area', async () => {
    const { device, server, services } = await launchNearHazards([]);
    server.addRoute('POST', '/hazards/along-route', () => ({
      hazards: [buildHazard({ id: 'on-route' })],
      hotspots: [],
    }));

    startNavigation(services);
    await stopAt(device, 0);

    expect(services.drive.hazardCache.getCache().hazards).toMatchObject([
      { id: 'on-route' },
    ]);
  });

  test('is emptied by a sign-out', async () => {
    const { services } = await launchNearHazards();

    await services.session.endSession();

    expect(services.drive.hazardCache.getCache().hazards).toEqual([]);
  });
});
