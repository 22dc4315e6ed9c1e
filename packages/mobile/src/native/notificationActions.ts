// Delivers presses on notifications to the app, also when the press is what
// started the process.

import notifee, {
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationAction,
  NotificationActionHandler,
  NotificationActionId,
} from '../services/device/output';
import type { Unsubscribe } from '../services/emitter';

const BUTTON_IDS: NotificationActionId[] = ['checkIn', 'extend', 'startTrip'];

// Android can report the press that launches the app twice: as an event, and
// as the initial notification.
const DUPLICATE_WINDOW_MS = 5000;

const handlers = new Set<NotificationActionHandler>();

export function watchNotificationActions(
  handler: NotificationActionHandler
): Unsubscribe {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

function toAction({
  notification,
  pressAction,
}: EventDetail): NotificationAction | null {
  if (!notification?.id) return null;
  return {
    notificationId: notification.id,
    actionId: BUTTON_IDS.find(id => id === pressAction?.id) ?? 'open',
    // LocalNotification.data holds only strings.
    data: (notification.data ?? {}) as Record<string, string>,
  };
}

/**
 * Call it while the bundle is evaluated: Notifee drops a background event that
 * has no handler. Actions wait for `handlersSubscribed`.
 */
export function startNotificationActions(
  handlersSubscribed: Promise<unknown>
): void {
  let lastPress = { key: '', timestampMs: 0 };

  async function dispatchPress(detail: EventDetail): Promise<void> {
    const action = toAction(detail);
    if (!action) return;

    const key = `${action.notificationId}/${action.actionId}`;
    const ageMs = Date.now() - lastPress.timestampMs;
    if (key === lastPress.key && ageMs < DUPLICATE_WINDOW_MS) return;
    lastPress = { key, timestampMs: Date.now() };

    await handlersSubscribed;
    // Android leaves a notification in place after a press on its button.
    await notifee
      .cancelDisplayedNotification(action.notificationId)
      .catch(console.error);
    await Promise.all([...handlers].map(handler => handler(action)));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await dispatchPress(detail);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event));

  // iOS holds an event until JavaScript listens. Android drops a foreground one.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(detail => dispatchPress(detail ?? {}));
  }
}
