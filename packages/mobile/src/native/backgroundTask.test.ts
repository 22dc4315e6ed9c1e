import {
  setUpNativePlatform,
  type PlatformName,
} from '../../dev/testing/nativePlatform';
import type { PermissionName } from '../services/device/system';

function setUp(
  platform: PlatformName,
  appState = 'active',
  grantedPermissions: PermissionName[] = ['location']
) {
  const service = {
    start: jest.fn(async () => runRegisteredTask()),
    stop: jest.fn(),
    updateNotification: jest.fn(),
  };
  const { reactNative } = setUpNativePlatform(platform, {
    RNBackgroundActions: service,
  });
  reactNative.AppState.currentState = appState as 'active';
  const registerTask = jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation();

  // Android runs the headless task once the service is in the foreground.
  function runRegisteredTask() {
    void registerTask.mock.lastCall?.[1]()(undefined);
  }

  const { createNativeBackgroundTask } = jest.requireActual('./backgroundTask');
  const task = createNativeBackgroundTask({
    checkPermission: async name =>
      grantedPermissions.includes(name) ? 'granted' : 'requestable',
    requestPermission: jest.fn(),
    openSystemSettings: jest.fn(),
  });
  return { service, task };
}

test.each(['android', 'ios'] as const)(
  'starts a location service on %s',
  async platform => {
    const { service, task } = setUp(platform);

    await task.startTask('Trip to Larvotto');

    expect(service.start).toHaveBeenCalledWith(
      expect.objectContaining({
        taskDesc: 'Trip to Larvotto',
        foregroundServiceType: ['location'],
      })
    );
  }
);

test('a concurrent second start only updates the notification', async () => {
  const { service, task } = setUp('android');

  await Promise.all([task.startTask('Trip'), task.startTask('SOS')]);

  expect(service.start).toHaveBeenCalledTimes(1);
  expect(service.updateNotification).toHaveBeenCalledWith(
    expect.objectContaining({ taskDesc: 'SOS' })
  );
});

test('a stopped task does not stop its successor', async () => {
  const { service, task } = setUp('android');

  await Promise.all([
    task.startTask('Trip'),
    task.stopTask(),
    task.startTask('SOS'),
  ]);
  await jest.runAllTimersAsync();

  expect(service.start).toHaveBeenCalledTimes(2);
  expect(service.stop).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', []],
  ['background', ['location']],
] as [string, PermissionName[]][])(
  'does not start on Android while %s with permissions %j',
  async (appState, permissions) => {
    const { service, task } = setUp('android', appState, permissions);

    await expect(task.startTask('Trip')).rejects.toThrow('requires permission');
    expect(service.start).not.toHaveBeenCalled();
  }
);

test('rejects when Android accepts the start but never runs the task', async () => {
  const { service, task } = setUp('android');
  service.start.mockResolvedValueOnce();

  const result = task.startTask('Trip').catch(String);
  await jest.runAllTimersAsync();

  expect(await result).toMatch('did not start');
});

test('starts anew after a refused start', async () => {
  const { service, task } = setUp('android');
  service.start.mockResolvedValueOnce();
  task.startTask('Trip').catch(String);
  await jest.runAllTimersAsync();

  await task.startTask('Trip');

  expect(service.start).toHaveBeenCalledTimes(2);
});
