// BackgroundTask on react-native-background-actions. On Android it is a
// foreground service. On iOS it only adds a few seconds: there, the running
// location watch is what keeps the process alive.

import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { BackgroundTask, Permissions } from '../services/device/system';
import { isForegroundState } from './appLifecycle';
import {
  NOTIFICATION_COLOR,
  NOTIFICATION_ICON_NAME,
} from './notificationStyle';
import { createSerialQueue } from './serialQueue';

const START_TIMEOUT_MS = 10_000;

/** Android crashes natively if a location service starts without access. */
async function assertLocationAccess(permissions: Permissions): Promise<void> {
  const name = isForegroundState(AppState.currentState)
    ? 'location'
    : 'backgroundLocation';
  const status = await permissions.checkPermission(name);
  if (status !== 'granted') {
    throw new Error(
      `Background task requires permission=${name}, got status=${status}`
    );
  }
}

/**
 * Resolves when the task runs. The library's own promise resolves earlier,
 * while Android can still refuse the service, or crash if it is stopped.
 */
function startService(description: string): Promise<void> {
  let timeout: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timeout = setTimeout(
      () =>
        reject(
          new Error(`Background task did not start in ${START_TIMEOUT_MS} ms`)
        ),
      START_TIMEOUT_MS
    );
    // The task never settles: a task that does also stops its successor.
    const runTask = () => new Promise<void>(() => resolve());
    BackgroundService.start(runTask, {
      taskName: 'tracking',
      taskTitle: 'Waykeep is using your location',
      taskDesc: description,
      taskIcon: { name: NOTIFICATION_ICON_NAME, type: 'drawable' },
      color: NOTIFICATION_COLOR,
      foregroundServiceType: ['location'],
    }).catch(reject);
  }).finally(() => clearTimeout(timeout));
}

export function createNativeBackgroundTask(
  permissions: Permissions
): BackgroundTask {
  // There is one service, so starts and stops must not overlap.
  const enqueueOperation = createSerialQueue();

  async function startOrUpdateTask(description: string): Promise<void> {
    if (BackgroundService.isRunning()) {
      return BackgroundService.updateNotification({ taskDesc: description });
    }
    if (Platform.OS === 'android') await assertLocationAccess(permissions);
    try {
      await startService(description);
    } catch (error) {
      // A refused start can leave isRunning() true.
      await BackgroundService.stop();
      throw error;
    }
  }

  return {
    startTask: description =>
      enqueueOperation(() => startOrUpdateTask(description)),
    stopTask: () => enqueueOperation(() => BackgroundService.stop()),
  };
}
