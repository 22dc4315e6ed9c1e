// Shows and schedules local notifications with Notifee.

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import type {
  LocalNotification,
  NotificationActionId,
  Notifications,
} from '../services/device/output';
import { watchNotificationActions } from './notificationActions';
import {
  NOTIFICATION_COLOR,
  NOTIFICATION_ICON_NAME,
} from './notificationStyle';
import { createSerialQueue } from './serialQueue';

interface ActionButton {
  id: NotificationActionId;
  title: string;
  opensApp: boolean;
}

const CATEGORY_BUTTONS: Record<
  NonNullable<LocalNotification['category']>,
  ActionButton[]
> = {
  checkIn: [
    { id: 'checkIn', title: 'Check in', opensApp: false },
    { id: 'extend', title: 'Extend', opensApp: false },
  ],
  // Tracking can start only from the foreground.
  departure: [{ id: 'startTrip', title: 'Start', opensApp: true }],
};

// Android fixes a channel's settings when it is first created.
const ANDROID_CHANNELS: (AndroidChannel & {
  id: LocalNotification['channel'];
})[] = [
  {
    id: 'safety',
    name: 'Check-ins and SOS',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'default',
  },
  // Silent and still: the app speaks and vibrates the warning as the settings say.
  {
    id: 'hazards',
    name: 'Hazard warnings',
    vibration: false,
    importance: AndroidImportance.HIGH,
  },
  {
    id: 'updates',
    name: 'Updates',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
];

// Notifee throws for a timestamp that has passed by the time it validates it.
const MIN_SCHEDULE_DELAY_MS = 1000;

/** Each call is idempotent, and does nothing on the other platform. */
async function registerChannelsAndCategories(): Promise<void> {
  await notifee.createChannels(ANDROID_CHANNELS);
  await notifee.setNotificationCategories(
    Object.entries(CATEGORY_BUTTONS).map(([categoryId, buttons]) => ({
      id: categoryId,
      actions: buttons.map(({ id, title, opensApp }) => ({
        id,
        title,
        foreground: opensApp,
      })),
    }))
  );
}

function toNotifeeNotification(notification: LocalNotification): Notification {
  const { id, channel, title, body, category, data = {} } = notification;
  const buttons = category ? CATEGORY_BUTTONS[category] : [];
  return {
    id,
    title,
    body,
    data,
    android: {
      channelId: channel,
      smallIcon: NOTIFICATION_ICON_NAME,
      color: NOTIFICATION_COLOR,
      // Android 7 has no channels, and reads the importance from here.
      importance:
        channel === 'updates'
          ? AndroidImportance.DEFAULT
          : AndroidImportance.HIGH,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
      actions: buttons.map(button => ({
        title: button.title,
        pressAction: {
          id: button.id,
          launchActivity: button.opensApp ? 'default' : undefined,
        },
      })),
    },
    ios: {
      ...(category && { categoryId: category }),
      ...(channel !== 'hazards' && { sound: 'default' }),
      // A time-sensitive notification passes the Driving and Sleep focus.
      interruptionLevel: channel === 'updates' ? 'active' : 'timeSensitive',
    },
  };
}

/** Notifee silently drops an exact alarm that the user has not allowed. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function postNotification(
  notification: LocalNotification,
  timestampMs: number
): Promise<void> {
  await registerChannelsAndCategories();
  const alarmType = await getAlarmType();
  const content = toNotifeeNotification(notification);

  if (timestampMs - Date.now() < MIN_SCHEDULE_DELAY_MS) {
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(content);
  } else {
    await notifee.createTriggerNotification(content, {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      alarmManager: { type: alarmType },
    });
  }
}

export function createNativeNotifications(): Notifications {
  // A cancellation must not overtake the scheduling that it follows.
  const enqueueOperation = createSerialQueue();

  return {
    showNotification: notification =>
      enqueueOperation(() => postNotification(notification, Date.now())),
    scheduleNotification: (notification, timestampMs) =>
      enqueueOperation(() => postNotification(notification, timestampMs)),
    cancelNotification: id =>
      enqueueOperation(() => notifee.cancelNotification(id)),
    watchActions: watchNotificationActions,
  };
}
