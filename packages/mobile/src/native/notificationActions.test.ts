import type { PlatformName } from '../../dev/testing/nativePlatform';
import { setUpNotifee } from '../../dev/testing/notifeePlatform';

// Notifee's EventType values.
const DISMISSED = 0;
const PRESS = 1;
const ACTION_PRESS = 2;

const notification = { id: 'trip-overdue', data: { tripId: 'trip-1' } };

function createEvent(type: number, pressActionId: string) {
  return { type, detail: { notification, pressAction: { id: pressActionId } } };
}

/** Starts like index.js: the handler subscribes only after the services have loaded. */
function launchApp(
  platform: PlatformName,
  initialNotification: object | null = null
) {
  const notifee = setUpNotifee(platform);
  notifee.notifeeModule.getInitialNotification.mockResolvedValue(
    initialNotification
  );
  const { startNotificationActions, watchNotificationActions } =
    jest.requireActual('./notificationActions');
  const handler = jest.fn().mockResolvedValue(undefined);
  const servicesLoaded = new Promise(resolve => setTimeout(resolve, 500));
  startNotificationActions(
    servicesLoaded.then(() => watchNotificationActions(handler))
  );
  return { ...notifee, handler };
}

test('on Android, a button press that starts the process reaches the handler', async () => {
  const { runHeadlessTask, handler } = launchApp('android');

  void runHeadlessTask(createEvent(ACTION_PRESS, 'checkIn'));
  await jest.runAllTimersAsync();

  expect(handler.mock.calls).toEqual([
    [
      {
        notificationId: 'trip-overdue',
        actionId: 'checkIn',
        data: { tripId: 'trip-1' },
      },
    ],
  ]);
});

test('on iOS, a button press that starts the process reaches the handler', async () => {
  const { emitNativeEvent, handler } = launchApp('ios');

  emitNativeEvent(
    'app.notifee.notification-event-background',
    createEvent(ACTION_PRESS, 'extend')
  );
  await jest.runAllTimersAsync();

  expect(handler).toHaveBeenCalledWith(
    expect.objectContaining({ actionId: 'extend' })
  );
});

test('a press reaches the handler if its notification cannot be removed', async () => {
  const { notifeeModule, runHeadlessTask, handler } = launchApp('android');
  notifeeModule.cancelAllNotificationsWithIds.mockRejectedValue(
    new Error('cancellation failed')
  );
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  void runHeadlessTask(createEvent(ACTION_PRESS, 'checkIn'));
  await jest.runAllTimersAsync();

  expect(handler).toHaveBeenCalledTimes(1);
});

test('the headless task lasts until the handler resolves', async () => {
  const { runHeadlessTask, handler } = launchApp('android');
  handler.mockReturnValue(new Promise(() => undefined));
  const onTaskEnd = jest.fn();

  void runHeadlessTask(createEvent(ACTION_PRESS, 'checkIn')).then(onTaskEnd);
  await jest.runAllTimersAsync();

  expect(onTaskEnd).not.toHaveBeenCalled();
});

test('a tap on the notification in the foreground is `open`', async () => {
  const { emitNativeEvent, handler } = launchApp('ios');

  emitNativeEvent(
    'app.notifee.notification-event',
    createEvent(PRESS, 'default')
  );
  await jest.runAllTimersAsync();

  expect(handler).toHaveBeenCalledWith(
    expect.objectContaining({ actionId: 'open' })
  );
});

test("Android's initial notification reaches the handler", async () => {
  const { handler } = launchApp(
    'android',
    createEvent(ACTION_PRESS, 'startTrip').detail
  );

  await jest.runAllTimersAsync();

  expect(handler).toHaveBeenCalledWith(
    expect.objectContaining({ actionId: 'startTrip' })
  );
});

test('a press that Android reports twice is handled once', async () => {
  const event = createEvent(ACTION_PRESS, 'startTrip');
  const { runHeadlessTask, handler } = launchApp('android', event.detail);

  void runHeadlessTask(event);
  await jest.runAllTimersAsync();

  expect(handler).toHaveBeenCalledTimes(1);
});

test('dismissing a notification is no action', async () => {
  const { runHeadlessTask, handler } = launchApp('android');

  void runHeadlessTask({ type: DISMISSED, detail: { notification } });
  await jest.runAllTimersAsync();

  expect(handler).not.toHaveBeenCalled();
});
