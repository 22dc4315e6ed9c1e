// How the phone gets the user's attention.

import type { Unsubscribe } from '../emitter';

export interface Speech {
  /** Resolves when the text has been spoken, stopped or could not be spoken. */
  speak(text: string): Promise<void>;
  stopSpeaking(): void;
}

export type VibrationPattern = 'tick' | 'warning' | 'alarm';

export interface Vibration {
  vibrate(pattern: VibrationPattern): void;
}

export type NotificationActionId = 'open' | 'checkIn' | 'extend' | 'startTrip';

export interface LocalNotification {
  /** A notification replaces the one with the same id. */
  id: string;
  channel: 'safety' | 'hazards' | 'updates';
  title: string;
  body: string;
  /** Selects the buttons: Check in and Extend, or Start, which opens the app. */
  category?: 'checkIn' | 'departure';
  data?: Record<string, string>;
}

export interface NotificationAction {
  notificationId: string;
  /** `open` is a tap on the notification itself. */
  actionId: NotificationActionId;
  data: Record<string, string>;
}

export type NotificationActionHandler = (
  action: NotificationAction
) => Promise<void>;

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Shows the notification at once if `timestampMs` has passed. */
  scheduleNotification(
    notification: LocalNotification,
    timestampMs: number
  ): Promise<void>;
  /** Removes a shown or scheduled notification. */
  cancelNotification(id: string): Promise<void>;
  /**
   * Every handler subscribed by `createAppServices` also receives an action
   * that started the process, which stays alive until the handlers resolve.
   */
  watchActions(handler: NotificationActionHandler): Unsubscribe;
}
