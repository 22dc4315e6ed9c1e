import type { PlatformName } from '../../dev/testing/nativePlatform';
import { setUpNotifee } from '../../dev/testing/notifeePlatform';
import type { LocalNotification } from '../services/device/output';

const PROMPT: LocalNotification = {
  id: 'trip-overdue',
  channel: 'safety',
  title: 'Are you safe?',
  body: 'Check in, or your contacts will be alerted.',
  category: 'checkIn',
  data: { tripId: 'trip-1' },
};

function setUp(platform: PlatformName) {
  const { notifeeModule } = setUpNotifee(platform);
  const { createNativeNotifications } = jest.requireActual('./notifications');
  const { AlarmType } = jest.requireActual('@notifee/react-native');
  return {
    notifeeModule,
    AlarmType,
    notifications: createNativeNotifications(),
  };
}

test('Check in and Extend do not open the app on Android', async () => {
  const { notifeeModule, notifications } = setUp('android');

  await notifications.showNotification(PROMPT);

  expect(
    notifeeModule.displayNotification.mock.lastCall[0].android.actions
  ).toEqual([
    { title: 'Check in', pressAction: { id: 'checkIn' } },
    { title: 'Extend', pressAction: { id: 'extend' } },
  ]);
});

test('Start opens the app on Android', async () => {
  const { notifeeModule, notifications } = setUp('android');

  await notifications.showNotification({ ...PROMPT, category: 'departure' });

  expect(
    notifeeModule.displayNotification.mock.lastCall[0].android.actions
  ).toEqual([
    {
      title: 'Start',
      pressAction: { id: 'startTrip', launchActivity: 'default' },
    },
  ]);
});

test('a safety prompt on iOS is time-sensitive and has a registered category', async () => {
  const { notifeeModule, notifications } = setUp('ios');

  await notifications.showNotification(PROMPT);

  expect(notifeeModule.displayNotification.mock.lastCall[0].ios).toMatchObject({
    categoryId: 'checkIn',
    interruptionLevel: 'timeSensitive',
  });
  expect(
    notifeeModule.setNotificationCategories.mock.lastCall[0]
  ).toContainEqual(expect.objectContaining({ id: 'checkIn' }));
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  test.each(['safety', 'hazards', 'updates'] as const)(
    'Notifee accepts a plain %s notification',
    async channel => {
      const { notifeeModule, notifications } = setUp(platform);

      await notifications.showNotification({
        id: 'plain',
        channel,
        title: 'Title',
        body: 'Body',
      });

      expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
    }
  );

  test('a future notification becomes a trigger', async () => {
    const { notifeeModule, notifications } = setUp(platform);
    const timestamp = Date.now() + 60_000;

    await notifications.scheduleNotification(PROMPT, timestamp);

    expect(
      notifeeModule.createTriggerNotification.mock.lastCall[1]
    ).toMatchObject({ timestamp });
  });

  test('a notification whose time has passed is shown at once', async () => {
    const { notifeeModule, notifications } = setUp(platform);

    await notifications.scheduleNotification(PROMPT, Date.now() - 1);

    expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [0, 'SET_AND_ALLOW_WHILE_IDLE'],
])('with the alarm setting %d, Android uses %s', async (alarm, typeName) => {
  const { notifeeModule, notifications, AlarmType } = setUp('android');
  notifeeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 1,
    android: { alarm },
  });

  await notifications.scheduleNotification(PROMPT, Date.now() + 60_000);

  expect(
    notifeeModule.createTriggerNotification.mock.lastCall[1].alarmManager
  ).toEqual({ type: AlarmType[typeName] });
});

test('a cancellation waits for the scheduling before it', async () => {
  const { notifeeModule, notifications } = setUp('ios');

  void notifications.scheduleNotification(PROMPT, Date.now() + 60_000);
  await notifications.cancelNotification(PROMPT.id);

  const [scheduleOrder] =
    notifeeModule.createTriggerNotification.mock.invocationCallOrder;
  const [cancelOrder] =
    notifeeModule.cancelNotification.mock.invocationCallOrder;
  expect(cancelOrder).toBeGreaterThan(scheduleOrder);
});
