import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { createRuler, toCoordinates } from '../domain/geometry';
import type { TrackingSource } from './tracking';

const advanceTime = jest.advanceTimersByTimeAsync;
const START = { lat: 43.73, lng: 7.42 };

function getPosition(eastMeters: number, northMeters: number) {
  return toCoordinates(
    createRuler(START.lat).offset(
      [START.lng, START.lat],
      eastMeters,
      northMeters
    )
  );
}

async function launchTracking(...sources: TrackingSource[]) {
  const launch = await launchServices();
  const { panic, tracking } = launch.services;
  if (sources.includes('panic')) panic.raiseAlert();
  await advanceTime(0);
  sources.forEach(source => tracking.setDemand(source, true));
  const getUploads = () =>
    launch.server.getRequests('POST', '/location-points');
  return { ...launch, getUploads };
}

/** Emits one fix a second, on a straight road unless `getNorthMeters` bends it. */
async function drive(
  device: FakeDevice,
  seconds: number,
  { speedKmh = 36, getNorthMeters = (_second: number): number => 0 } = {}
) {
  const speedMetersPerSecond = speedKmh / 3.6;
  for (let second = 0; second < seconds; second++) {
    device.locationProvider.emitFix({
      ...getPosition(second * speedMetersPerSecond, getNorthMeters(second)),
      speedMetersPerSecond,
    });
    await advanceTime(1000);
  }
}

test.each([
  [['panic'], 0, 15],
  [['share'], 5, 5],
  [['trip'], 59, 30],
  [['trip'], 61, 15],
  [['trip', 'panic'], 30, 15],
  [['panic', 'share'], 30, 5],
] as [TrackingSource[], number, number][])(
  '%j at %d km/h uploads every %d s',
  async (sources, speedKmh, intervalSeconds) => {
    const { device, getUploads } = await launchTracking(...sources);

    await drive(device, 120, { speedKmh });

    expect(getUploads()).toHaveLength(120 / intervalSeconds);
  }
);

test('navigation alone uploads nothing', async () => {
  const { device, getUploads } = await launchTracking('navigation');

  await drive(device, 60);

  expect(getUploads()).toEqual([]);
});

test('the first fix is uploaded at once, with the battery level', async () => {
  const { device, server } = await launchTracking('trip');

  await drive(device, 1);

  expect(server.tracking.points).toMatchObject([
    { ...START, batteryPercent: 64 },
  ]);
});

test('an event that starts during another gets the next fix at once', async () => {
  const { device, services, getUploads } = await launchTracking('trip');
  await drive(device, 3);

  services.panic.raiseAlert();
  await drive(device, 1);

  expect(getUploads()).toHaveLength(2);
});

test('a straight road adds only the newest point to a batch', async () => {
  const { device, server } = await launchTracking('trip');

  await drive(device, 31);

  expect(server.tracking.points.map(({ at }) => at)).toEqual([
    '2027-03-15T12:00:00.000Z',
    '2027-03-15T12:00:30.000Z',
  ]);
});

test('a corner stays in the trail', async () => {
  const { device, server } = await launchTracking('trip');

  await drive(device, 31, {
    getNorthMeters: second => Math.max(0, second - 12) * 10,
  });

  expect(server.tracking.points[1].at).toBe('2027-03-15T12:00:12.000Z');
});

test('a long time offline is one ordered batch of at most 500 points', async () => {
  const { device, server, getUploads } = await launchTracking('share');
  device.connectivity.isOnline.set(false);
  await drive(device, 1801, { getNorthMeters: second => (second % 2) * 40 });

  device.connectivity.isOnline.set(true);
  await advanceTime(0);

  const times = server.tracking.points.map(({ at }) => at);
  expect(getUploads()).toHaveLength(1);
  expect(times.length).toBeLessThanOrEqual(500);
  expect(times).toEqual([...times].sort());
  expect(times.at(-1)).toBe('2027-03-15T12:30:00.000Z');
}, 60_000);

test('offline, the queue is rewritten once a minute', async () => {
  const { device } = await launchTracking('share');
  device.connectivity.isOnline.set(false);
  const setItem = jest.spyOn(device.storage, 'setItem');

  await drive(device, 300);

  const keys = setItem.mock.calls.map(([key]) => key);
  expect(keys.filter(key => key === 'offlineQueue')).toHaveLength(5);
});

test('unsent points survive a restart', async () => {
  const { device, server } = await launchTracking('trip');
  device.connectivity.isOnline.set(false);
  await drive(device, 61);

  await launchServices({ server, device: restartDevice(device) });

  expect(server.tracking.points).toHaveLength(2);
});

test('a demand keeps the location watch running in the background', async () => {
  const { device } = await launchTracking('navigation');

  device.appLifecycle.isForeground.set(false);

  expect(device.locationProvider.isWatching).toBe(true);
});

test('the background task runs until the last demand ends', async () => {
  const { device, services } = await launchTracking('trip', 'panic');

  services.panic.resolveAlert();
  expect(device.backgroundTask.description.get()).toMatch(/trip/);
  services.tracking.setDemand('trip', false);
  expect(device.backgroundTask.description.get()).toBeNull();
});

test('a refused background start is retried in the foreground', async () => {
  const { device, services } = await launchTracking();
  device.appLifecycle.isForeground.set(false);
  jest
    .spyOn(device.backgroundTask, 'startTask')
    .mockRejectedValueOnce(new Error('refused'));
  services.tracking.setDemand('trip', true);
  await advanceTime(0);

  device.appLifecycle.isForeground.set(true);

  expect(device.backgroundTask.description.get()).toMatch(/trip/);
});

test('a refusal that arrives after the return to the foreground is retried', async () => {
  const { device, services } = await launchTracking();
  device.appLifecycle.isForeground.set(false);
  jest
    .spyOn(device.backgroundTask, 'startTask')
    .mockReturnValueOnce(
      new Promise((_, reject) => setTimeout(reject, 1000, new Error('refused')))
    );
  services.tracking.setDemand('trip', true);

  device.appLifecycle.isForeground.set(true);
  await advanceTime(1000);

  expect(device.backgroundTask.description.get()).toMatch(/trip/);
});

test('the background task waits for the location permission', async () => {
  const { device, services } = await launchTracking();
  device.permissions.setStatus('location', 'requestable');
  await advanceTime(0);

  services.tracking.setDemand('share', true);
  expect(device.backgroundTask.description.get()).toBeNull();
  await services.systemStatus.requestPermission('location');
  expect(device.backgroundTask.description.get()).toMatch(/sharing/);
});

test('a sign-out stops the background task', async () => {
  const { device, services } = await launchTracking('trip');

  await services.session.endSession();

  expect(device.backgroundTask.description.get()).toBeNull();
});

test('the activity is refetched when the server has no open event', async () => {
  const { device, server } = await launchTracking('share');
  const requestCount = server.getRequests('GET', '/activity').length;
  server.tracking.isTracking = false;

  await drive(device, 1);

  expect(server.getRequests('GET', '/activity')).toHaveLength(requestCount + 1);
});

test.each([
  [true, ['You’ve been signed out']],
  [false, []],
])(
  'a sign-out with wasRevoked=%s during a trip notifies %j',
  async (wasRevoked, expectedTitles) => {
    const { services, device } = await launchTracking('trip');

    await services.session.endSession({ wasRevoked });

    const notifications = device.notifications.shownNotifications.get();
    expect(notifications.map(({ title }) => title)).toEqual(expectedTitles);
  }
);
