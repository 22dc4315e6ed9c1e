import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { FakeHttpError } from '../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../dev/fakes/server/FakeServer';
import {
  launchServices,
  restartDevice,
} from '../../dev/testing/launchServices';

async function relaunchOffline(device) {
  const newDevice = restartDevice(device);
  newDevice.connectivity.isOnline.set(false);
  return launchServices({ device: newDevice, isSignedIn: false });
}

describe('session', () => {
  test('survives a restart without a connection', async () => {
    const { device } = await launchServices();

    const { services } = await relaunchOffline(device);

    expect(services.session.getUser()?.displayName).toBe('Camille Laurent');
  });

  test('is restored once a locked keychain can be read', async () => {
    const device = restartDevice((await launchServices()).device);
    device.keychain.isLocked = true;
    const { services } = await launchServices({ device, isSignedIn: false });

    device.keychain.isLocked = false;
    device.appLifecycle.isForeground.set(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(services.session.store.getState().status).toBe('signedIn');
  });

  test('stays locked in the background while the keychain is unreadable', async () => {
    const device = restartDevice((await launchServices()).device);
    device.keychain.isLocked = true;
    device.appLifecycle.isForeground.set(false);

    const { services } = await launchServices({ device, isSignedIn: false });

    expect(services.session.store.getState().status).toBe('locked');
  });

  test('offers sign-in when the keychain is unreadable in the foreground', async () => {
    const device = restartDevice((await launchServices()).device);
    device.keychain.isLocked = true;

    const { services } = await launchServices({ device, isSignedIn: false });

    expect(services.session.store.getState().status).toBe('signedOut');
  });

  test('ignores a token that outlived an uninstall', async () => {
    const device = createFakeDevice();
    await device.keychain.writeToken('token-of-the-previous-install');

    const { services } = await launchServices({ device, isSignedIn: false });

    expect(services.session.store.getState().status).toBe('signedOut');
  });

  test('is not ended by a late 401 for an earlier token', async () => {
    const { services, server } = await launchServices();
    server.failRoute('GET', '/tours', new FakeHttpError(401, 'unauthorized'));
    const request = services.http.get('/tours').catch(() => {});
    services.session.store.setState({ token: 'newer-token' });

    await request;

    expect(services.session.getToken()).toBe('newer-token');
  });

  test("cancels the account's open dialog when it ends", async () => {
    const { feedback, session } = (await launchServices()).services;
    const confirmation = feedback.askConfirmation({
      title: 'Delete Nina?',
      confirmLabel: 'Delete',
    });

    await session.endSession({ wasRevoked: true });

    expect(await confirmation).toBe(false);
  });

  test("sends the phone's time zone to the server", async () => {
    const { server } = await launchServices();

    expect(server.accounts.user.timeZone).toBe('UTC');
  });
});

test("the region's emergency number is known offline", async () => {
  const server = new FakeServer();
  server.accounts.region.emergencyNumber = '119';
  const { device } = await launchServices({ server });

  const { services } = await relaunchOffline(device);

  expect(services.regionStore.getState().region?.emergencyNumber).toBe('119');
});

describe('stored settings', () => {
  async function launchWithStoredSettings(text) {
    const device = createFakeDevice();
    await device.storage.setItem('settings', text);
    const { services } = await launchServices({ device });
    return services.settingsStore.getState();
  }

  test('keep their valid values beside an invalid one', async () => {
    const state = { units: 'imperial', alertDistanceMeters: 5 };

    const settings = await launchWithStoredSettings(
      JSON.stringify({ version: 1, state })
    );

    expect(settings).toMatchObject({
      units: 'imperial',
      alertDistanceMeters: 300,
    });
  });

  test('fall back to the defaults when they are truncated', async () => {
    const settings = await launchWithStoredSettings('{"state":{"uni');

    expect(settings.units).toBe('metric');
  });
});

describe('location watch', () => {
  test('stops in the background', async () => {
    const { device } = await launchServices();

    device.appLifecycle.isForeground.set(false);

    expect(device.locationProvider.isWatching).toBe(false);
  });

  test('starts when the permission is granted', async () => {
    const device = createFakeDevice();
    device.permissions.setStatus('location', 'requestable');
    const { services } = await launchServices({ device });

    await services.systemStatus.requestPermission('location');

    expect(device.locationProvider.isWatching).toBe(true);
  });

  test('keeps the last known fix across a restart', async () => {
    const { device } = await launchServices();
    device.locationProvider.emitFix({ lat: 43.73, lng: 7.42 });

    const { services } = await relaunchOffline(device);

    expect(services.location.store.getState().fix?.lat).toBe(43.73);
  });

  test('forgets the last fix at sign-out', async () => {
    const { services, device } = await launchServices();
    device.locationProvider.emitFix({ lat: 43.73, lng: 7.42 });

    await services.session.endSession();

    expect(services.location.store.getState().fix).toBeNull();
  });
});
