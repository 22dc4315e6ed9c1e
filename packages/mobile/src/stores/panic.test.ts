import { FAKE_TOKEN, buildUser } from '../../dev/fakes/server/accountRoutes';
import { FakeHttpError } from '../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../dev/fakes/server/FakeServer';
import {
  buildDelivery,
  buildPanicAlert,
} from '../../dev/fakes/server/panicRoutes';
import {
  launchServices,
  restartDevice,
  type LaunchOptions,
} from '../../dev/testing/launchServices';

const advanceTime = jest.advanceTimersByTimeAsync;
const UNAUTHORIZED = new FakeHttpError(401, 'unauthorized');

async function launchPanic(options?: LaunchOptions) {
  const launch = await launchServices(options);
  const { services, server, device } = launch;
  return {
    ...launch,
    panic: services.panic,
    getPhase: () => services.panic.store.getState().phase,
    getRaiseBodies: () =>
      server.getRequests('POST', '/panic-alerts').map(({ body }) => body),
    async raiseAlert() {
      services.panic.raiseAlert();
      await advanceTime(0);
    },
    async setOnline(isOnline: boolean) {
      device.connectivity.isOnline.set(isOnline);
      await advanceTime(0);
    },
  };
}

test('an SOS carries the last known fix with its time', async () => {
  const app = await launchPanic();
  app.device.locationProvider.emitFix({ lat: 43.7, lng: 7.4 });
  await advanceTime(600_000);

  await app.raiseAlert();

  expect(app.getRaiseBodies()).toMatchObject([
    { lat: 43.7, lng: 7.4, locatedAt: '2027-03-15T12:00:00.000Z' },
  ]);
});

test('an SOS is sent with no fix, no permission and no contacts', async () => {
  const app = await launchPanic();
  app.device.permissions.setStatus('location', 'blocked');
  await advanceTime(0);

  await app.raiseAlert();

  expect(app.getPhase()).toBe('active');
});

test('the countdown sends after 5 seconds', async () => {
  const app = await launchPanic();
  app.panic.startCountdown();

  await advanceTime(4999);
  expect(app.getRaiseBodies()).toHaveLength(0);
  await advanceTime(1);
  expect(app.getRaiseBodies()).toHaveLength(1);
});

test('a cancelled countdown sends nothing', async () => {
  const app = await launchPanic();
  app.panic.startCountdown();

  app.panic.cancelCountdown();
  await advanceTime(10_000);

  expect(app.getRaiseBodies()).toEqual([]);
});

test('locking the phone during the countdown sends once, without a timer', async () => {
  const app = await launchPanic();
  app.panic.startCountdown();

  app.device.appLifecycle.isForeground.set(false);

  expect(app.getRaiseBodies()).toHaveLength(1);
  await advanceTime(10_000);
  expect(app.getRaiseBodies()).toHaveLength(1);
});

test('a delayed SOS says when it was raised', async () => {
  const app = await launchPanic();
  await app.setOnline(false);
  await app.raiseAlert();
  await advanceTime(180_000);

  await app.setOnline(true);

  expect(app.getRaiseBodies()).toMatchObject([
    {
      raisedAt: '2027-03-15T12:00:00.000Z',
      sentAt: '2027-03-15T12:03:00.000Z',
    },
  ]);
});

test('an SOS resolved before reconnecting is one request that says both', async () => {
  const app = await launchPanic();
  await app.setOnline(false);
  await app.raiseAlert();
  await advanceTime(60_000);
  await app.raiseAlert();
  app.panic.resolveAlert();

  await app.setOnline(true);

  expect(app.getRaiseBodies()).toMatchObject([
    {
      raisedAt: '2027-03-15T12:00:00.000Z',
      resolvedAt: '2027-03-15T12:01:00.000Z',
    },
  ]);
});

test('"I’m safe" while the SOS is in flight still resolves it', async () => {
  const app = await launchPanic();

  app.panic.raiseAlert();
  app.panic.resolveAlert();
  await advanceTime(0);

  expect(app.server.panic.alerts).toMatchObject([{ status: 'resolved' }]);
  expect(app.getPhase()).toBe('resolved');
});

test('a new SOS withdraws an unsent "I’m safe"', async () => {
  const app = await launchPanic();
  await app.raiseAlert();
  await app.setOnline(false);
  app.panic.resolveAlert();

  await app.raiseAlert();
  await app.setOnline(true);

  expect(app.server.panic.alerts).toMatchObject([{ status: 'active' }]);
});

test('an unsent SOS does not show the alert that ended just before it', async () => {
  const app = await launchPanic();
  await app.raiseAlert();
  app.server.addRoute('POST', '/panic-alerts', () => new Promise(() => {}));

  app.panic.resolveAlert();
  await app.raiseAlert();

  expect(app.panic.store.getState()).toMatchObject({
    phase: 'raising',
    alert: null,
  });
});

test('a second SOS keeps the alert that the server returns', async () => {
  const app = await launchPanic();
  await app.raiseAlert();

  await app.raiseAlert();

  expect(app.getRaiseBodies()).toHaveLength(2);
  expect(app.panic.store.getState().alert?.id).toBe(
    app.server.panic.alerts[0].id
  );
});

test('an unsent SOS survives a restart', async () => {
  const app = await launchPanic();
  await app.setOnline(false);
  await app.raiseAlert();

  const { server } = app;
  await launchPanic({ server, device: restartDevice(app.device) });

  expect(server.panic.alerts).toHaveLength(1);
});

test('an unsent "I’m safe" survives a restart', async () => {
  const app = await launchPanic();
  await app.raiseAlert();
  await app.setOnline(false);
  app.panic.resolveAlert();

  const { server } = app;
  await launchPanic({ server, device: restartDevice(app.device) });

  expect(server.panic.alerts).toMatchObject([{ status: 'resolved' }]);
});

test('tracking resumes after a restart without a connection', async () => {
  const app = await launchPanic();
  await app.raiseAlert();
  const device = restartDevice(app.device);
  device.connectivity.isOnline.set(false);

  await launchPanic({ server: app.server, device });

  expect(device.backgroundTask.description.get()).toBe('SOS is active.');
});

test('an alert from another phone becomes active here', async () => {
  const server = new FakeServer();
  server.activity.panicAlert = buildPanicAlert();

  const app = await launchPanic({ server });

  expect(app.getPhase()).toBe('active');
});

test('an alert that expired stops tracking', async () => {
  const app = await launchPanic();
  await app.raiseAlert();

  app.server.panic.alerts[0].isOpen = false;
  app.server.publishResourceChange('panic-alerts');
  await advanceTime(0);

  expect(app.getPhase()).toBe('expired');
  expect(app.device.backgroundTask.description.get()).toBeNull();
});

test('queued deliveries are polled when no socket event arrives', async () => {
  const app = await launchPanic();
  const delivery = buildDelivery({ state: 'queued' });
  app.server.panic.newAlertFields = { deliveries: [delivery] };
  await app.raiseAlert();

  delivery.state = 'sent';
  await advanceTime(3000);

  expect(app.panic.store.getState().alert?.deliveries[0].state).toBe('sent');
});

test('an SOS that met a 401 is sent after the next sign-in', async () => {
  const app = await launchPanic();
  const restoreRoute = app.server.failRoute(
    'POST',
    '/panic-alerts',
    UNAUTHORIZED
  );
  await app.raiseAlert();
  restoreRoute();

  await app.services.session.startSession({
    token: FAKE_TOKEN,
    user: buildUser(),
  });
  await advanceTime(0);

  expect(app.getPhase()).toBe('active');
});

test('a 401 says that the SOS has not been sent', async () => {
  const app = await launchPanic();
  app.server.failRoute('POST', '/panic-alerts', UNAUTHORIZED);

  await app.raiseAlert();

  expect(app.services.feedback.store.getState().dialog?.title).toBe(
    'Your SOS hasn’t been sent'
  );
});

test('a revoked sign-in during the countdown keeps the SOS', async () => {
  const app = await launchPanic();
  app.panic.startCountdown();
  const { session } = app.services;

  await session.endSession({ wasRevoked: true });
  await session.startSession({ token: FAKE_TOKEN, user: buildUser() });
  await advanceTime(0);

  expect(app.getRaiseBodies()).toHaveLength(1);
});

test('an SOS kept from a revoked countdown carries the last fix', async () => {
  const app = await launchPanic();
  app.device.locationProvider.emitFix({ lat: 43.7, lng: 7.4 });
  app.panic.startCountdown();
  const { session } = app.services;

  await session.endSession({ wasRevoked: true });
  await session.startSession({ token: FAKE_TOKEN, user: buildUser() });
  await advanceTime(0);

  expect(app.getRaiseBodies()).toMatchObject([{ lat: 43.7, lng: 7.4 }]);
});

test('the next account does not see the alert', async () => {
  const app = await launchPanic();
  await app.raiseAlert();
  await app.setOnline(false);

  await app.services.session.startSession({
    token: 'other-token',
    user: buildUser({ id: 'user-2' }),
  });

  expect(app.panic.store.getState()).toMatchObject({
    phase: 'idle',
    alert: null,
  });
});
