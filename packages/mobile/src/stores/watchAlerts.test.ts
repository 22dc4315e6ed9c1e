import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { FakeServer } from '../../dev/fakes/server/FakeServer';
import { buildWatch } from '../../dev/fakes/server/watchRoutes';
import { launchServices } from '../../dev/testing/launchServices';
import { ANNOUNCEMENT_DURATION_MS } from './watchAlerts';

async function launchWithWatch(watch, { isForeground = true } = {}) {
  const server = new FakeServer();
  const device = createFakeDevice();
  device.appLifecycle.isForeground.set(isForeground);
  const { services } = await launchServices({ server, device });
  server.watches.records.push(watch);

  async function changeWatch(changes = {}) {
    Object.assign(watch, changes);
    server.publishResourceChange('watches');
    await jest.advanceTimersByTimeAsync(0);
  }

  await changeWatch();
  return {
    services,
    server,
    device,
    changeWatch,
    getVibrations: () => device.vibration.patterns.get(),
    getNotifications: () => device.notifications.shownNotifications.get(),
    getAnnouncement: () => services.watchAlerts.store.getState().announcement,
  };
}

const buildSos = (overrides = {}) =>
  buildWatch({ kind: 'panic', ...overrides });
const launchInBackground = watch =>
  launchWithWatch(watch, { isForeground: false });

test.each(['panic', 'trip'] as const)(
  'a new %s alert vibrates the alarm',
  async kind => {
    const { getVibrations } = await launchWithWatch(buildWatch({ kind }));

    expect(getVibrations()).toEqual(['alarm']);
  }
);

test('an alert opens no screen by itself', async () => {
  const { services } = await launchWithWatch(buildSos());

  expect(services.screenRequests.store.getState().request).toBeNull();
});

test('a refetch does not repeat the alarm', async () => {
  const { changeWatch, getVibrations } = await launchWithWatch(buildSos());

  await changeWatch();

  expect(getVibrations()).toEqual(['alarm']);
});

test('an SOS that is raised again repeats the alarm', async () => {
  const { changeWatch, getVibrations } = await launchWithWatch(buildSos());

  await changeWatch({ alertedAt: '2027-03-15T12:05:00Z' });

  expect(getVibrations()).toEqual(['alarm', 'alarm']);
});

test.each([
  [null, ['alarm']],
  ['2027-03-15T11:00:00Z', []],
])(
  'at launch, an alert with seenAt=%s vibrates %j',
  async (seenAt, expectedPatterns) => {
    const server = new FakeServer();
    server.watches.records.push(buildSos({ seenAt }));

    const { device } = await launchServices({ server });

    expect(device.vibration.patterns.get()).toEqual(expectedPatterns);
  }
);

test('an alert arrives within a minute without a socket event', async () => {
  const { server, device } = await launchServices();
  server.watches.records.push(buildSos());

  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.vibration.patterns.get()).toEqual(['alarm']);
});

test('an alert on a later page is not missed', async () => {
  const server = new FakeServer();
  server.addRoute('GET', '/watches', ({ query }) =>
    query.cursor
      ? { items: [buildSos({ id: 'watch-2' })], nextCursor: null }
      : { items: [buildWatch()], nextCursor: 'page-2' }
  );

  const { device } = await launchServices({ server });

  expect(device.vibration.patterns.get()).toEqual(['alarm']);
});

test('a new share is announced without a vibration', async () => {
  const { getAnnouncement, getVibrations } =
    await launchWithWatch(buildWatch());

  expect(getAnnouncement()).toMatchObject({ id: 'watch-1' });
  expect(getVibrations()).toEqual([]);
});

test('an announcement disappears by itself', async () => {
  const { getAnnouncement } = await launchWithWatch(buildWatch());

  await jest.advanceTimersByTimeAsync(ANNOUNCEMENT_DURATION_MS);

  expect(getAnnouncement()).toBeNull();
});

describe('in the background', () => {
  test.each([
    ['panic', 'safety', 'Sofia Rossi needs help'],
    ['trip', 'safety', 'Sofia Rossi hasn’t checked in'],
    ['share', 'updates', 'Sofia Rossi is sharing their location'],
  ] as const)(
    'a %s notifies on the %s channel',
    async (kind, channel, title) => {
      const { getNotifications } = await launchInBackground(
        buildWatch({ kind })
      );

      expect(getNotifications()).toMatchObject([{ channel, title }]);
    }
  );

  test('the notification opens Watching', async () => {
    const { services, device, getNotifications } =
      await launchInBackground(buildSos());

    await device.notifications.pressAction(getNotifications()[0], 'open');

    expect(services.screenRequests.store.getState().request).toEqual({
      screen: 'Watching',
      params: { watchId: 'watch-1' },
    });
  });

  test('seeing the alert removes its notification', async () => {
    const { changeWatch, getNotifications } =
      await launchInBackground(buildSos());

    await changeWatch({ seenAt: new Date().toISOString() });

    expect(getNotifications()).toEqual([]);
  });

  test('the all-clear replaces the alert’s notification', async () => {
    const { changeWatch, getNotifications } =
      await launchInBackground(buildSos());

    await changeWatch({ isOpen: false, endReason: 'safe' });

    expect(getNotifications()).toMatchObject([
      { title: 'Sofia Rossi is safe' },
    ]);
  });

  test('a revoked alert is removed without an all-clear', async () => {
    const { server, changeWatch, getNotifications } =
      await launchInBackground(buildSos());
    server.watches.records.length = 0;

    await changeWatch();

    expect(getNotifications()).toEqual([]);
  });

  test('signing out removes the alerts and their notifications', async () => {
    const { services, getNotifications } = await launchInBackground(buildSos());

    await services.session.endSession();

    expect(services.watchAlerts.store.getState().openWatches).toEqual([]);
    expect(getNotifications()).toEqual([]);
  });
});
