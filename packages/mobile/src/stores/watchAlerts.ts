// Tells the user about other people's alerts and shares. It never opens a
// screen unasked, since the user may be driving or in an SOS of their own.

import { createStore } from 'zustand/vanilla';
import { isAlert, sortByUrgency, type WatchSummary } from '../domain/watch';
import { describeWatch } from '../domain/watchMessages';
import { fetchWatch, getOpenWatchesQuery } from '../services/api/watches';
import { watchQuery } from '../services/api/watchQuery';
import type { NotificationAction } from '../services/device/output';
import type { CoreServices } from './coreServices';

interface WatchAlertState {
  /** Most urgent first. */
  openWatches: WatchSummary[];
  /** A new share or an alert that has just ended, for a short time. */
  announcement: WatchSummary | null;
}

export const ANNOUNCEMENT_DURATION_MS = 10_000;

const INITIAL_STATE: WatchAlertState = { openWatches: [], announcement: null };

function getNotificationId(watch: WatchSummary): string {
  return `watch-${watch.id}`;
}

export function startWatchAlerts(core: CoreServices) {
  const { device, http, queryClient, screenRequests, session } = core;
  const store = createStore(() => INITIAL_STATE);
  const notificationIds = new Set<string>();
  let announcementTimer: ReturnType<typeof setTimeout> | undefined;

  function showNotification(watch: WatchSummary): void {
    const id = getNotificationId(watch);
    const { title, summary } = describeWatch(watch, Date.now());
    notificationIds.add(id);
    device.notifications
      .showNotification({
        id,
        channel: isAlert(watch) && watch.isOpen ? 'safety' : 'updates',
        title,
        body: summary,
        data: { watchId: watch.id },
      })
      .catch(console.error);
  }

  function cancelNotification(id: string): void {
    notificationIds.delete(id);
    device.notifications.cancelNotification(id).catch(console.error);
  }

  function showAnnouncement(announcement: WatchSummary): void {
    clearTimeout(announcementTimer);
    store.setState({ announcement });
    announcementTimer = setTimeout(
      () => store.setState({ announcement: null }),
      ANNOUNCEMENT_DURATION_MS
    );
  }

  function notifyUser(watch: WatchSummary): void {
    const isUrgent = isAlert(watch) && watch.isOpen;
    if (isUrgent) device.vibration.vibrate('alarm');
    if (!core.systemStatus.store.getState().isForeground) {
      showNotification(watch);
    } else if (!isUrgent) {
      showAnnouncement(watch);
    }
  }

  /** An alert also leaves the list when it is revoked, which stays silent. */
  async function notifyOfAlertEnd(watchId: string): Promise<void> {
    const token = session.getToken();
    const watch = await fetchWatch(http, watchId);
    if (watch?.isOpen === false && session.getToken() === token) {
      notifyUser(watch);
    }
  }

  function handleOpenWatch(watch: WatchSummary, previous?: WatchSummary): void {
    if (watch.seenAt !== null) {
      if (!previous?.seenAt) cancelNotification(getNotificationId(watch));
    } else if (!previous || previous.alertedAt !== watch.alertedAt) {
      notifyUser(watch);
    }
  }

  function handleRemovedWatch(watch: WatchSummary): void {
    cancelNotification(getNotificationId(watch));
    if (store.getState().announcement?.id === watch.id) {
      store.setState({ announcement: null });
    }
    if (isAlert(watch)) notifyOfAlertEnd(watch.id).catch(console.error);
  }

  function handleOpenWatches(watches: WatchSummary[]): void {
    const previousWatches = new Map(
      store.getState().openWatches.map(watch => [watch.id, watch])
    );
    store.setState({ openWatches: sortByUrgency(watches) });
    for (const watch of watches) {
      handleOpenWatch(watch, previousWatches.get(watch.id));
      previousWatches.delete(watch.id);
    }
    previousWatches.forEach(handleRemovedWatch);
  }

  async function handleAction({ data }: NotificationAction): Promise<void> {
    if (!data.watchId || !session.getUser()) return;
    const params = { watchId: data.watchId };
    screenRequests.showScreen({ screen: 'Watching', params });
  }

  device.notifications.watchActions(handleAction);
  session.runWhileSignedIn(() => {
    const stopWatching = watchQuery(
      queryClient,
      getOpenWatchesQuery(http),
      handleOpenWatches
    );
    return () => {
      stopWatching();
      notificationIds.forEach(cancelNotification);
      store.setState(INITIAL_STATE);
    };
  });

  return { store };
}
