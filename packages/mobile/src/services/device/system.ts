// The operating system's state and services.

import type { Unsubscribe } from '../emitter';

export interface Connectivity {
  /** Reports the current state, then each change. */
  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Reports the current state, then each change. */
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
}

export type PermissionName =
  'location' | 'backgroundLocation' | 'notifications';

/** A `blocked` permission can be granted only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface BackgroundTask {
  /**
   * Keeps the process running, with a notification of `description` on
   * Android; a further call only updates the text. Needs location permission.
   * Rejects if the system refuses, as it does for a start from the background.
   */
  startTask(description: string): Promise<void>;
  stopTask(): Promise<void>;
}

export interface ScreenLock {
  setKeepAwake(shouldKeepAwake: boolean): void;
}

export interface Clipboard {
  copyText(text: string): void;
}

/** Each method rejects if no app can handle it. */
export interface ExternalApps {
  callPhoneNumber(phoneNumber: string): Promise<void>;
  /** Opens the composer. It does not tell whether the user sent the message. */
  composeSms(phoneNumber: string, body: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}
