// Gets the traveller's attention during a trip: "Are you safe?", the offer to
// check in on arrival, and the news that a write did not reach the server.

import {
  DEFAULT_EXTENSION_MINUTES,
  isEnding,
  needsAnswer,
  type ActiveTrip,
} from '../domain/trip';
import { describeTrip } from '../domain/tripMessages';
import { parseTripWrite, type ExtensionMinutes } from '../services/api/trips';
import type {
  LocalNotification,
  NotificationAction,
} from '../services/device/output';
import type { ActiveTripState } from './activeTrip';
import type { CoreServices } from './coreServices';
import type { Tracking } from './tracking';

interface TripAnswers {
  checkIn: () => Promise<void>;
  extendTrip: (minutes: ExtensionMinutes) => Promise<void>;
}

const PROMPT_ID = 'trip-prompt';
const STATUS_ID = 'trip-status';

/** With an answer that is still queued, it says that the answer is not delivered. */
function buildPrompt(trip: ActiveTrip, nowMs: number): LocalNotification {
  const { title, body } = describeTrip({ ...trip, isSending: false }, nowMs);
  const category = isEnding(trip) ? undefined : 'checkIn';
  return { id: PROMPT_ID, channel: 'safety', category, title, body };
}

/** Changes whenever the prompt has to be scheduled, shown or removed. */
function getPromptKey(trip: ActiveTrip | null): string | undefined {
  if (!trip) return undefined;
  return [
    trip.phase,
    trip.deadlineAt,
    trip.isConfirmed,
    trip.pendingAnswer,
  ].join();
}

/** A queued answer does not stop the server's deadline, once that is armed. */
function awaitsDeadline(trip: ActiveTrip | null): boolean {
  return trip?.phase === 'onTime' && (trip.isConfirmed || !trip.pendingAnswer);
}

function getMessageKind(trip: ActiveTrip | null) {
  return trip && describeTrip(trip, Date.now()).kind;
}

export function startTripPrompts(
  core: CoreServices,
  tracking: Tracking,
  store: ActiveTripState['store'],
  { checkIn, extendTrip }: TripAnswers
): void {
  const { device, homeSheet, offlineQueue, screenRequests } = core;
  const { notifications } = device;
  let offeredTripId: string | null = null;

  /** Navigation has the trip's controls too, and must not be covered. */
  function showTripControls(): void {
    const { kind } = homeSheet.store.getState().entries.at(-1)!.content;
    if (kind === 'navigation' || kind === 'activeTrip') return;
    homeSheet.openSheet({ kind: 'activeTrip' });
  }

  function schedulePrompt(trip: ActiveTrip): void {
    const deadlineMs = Date.parse(trip.deadlineAt);
    const prompt = buildPrompt({ ...trip, phase: 'overdue' }, deadlineMs);
    notifications.scheduleNotification(prompt, deadlineMs).catch(console.error);
  }

  // The scheduled notification can be late, since Android may defer its alarm.
  function promptNow(trip: ActiveTrip): void {
    const prompt = buildPrompt(trip, Date.now());
    notifications.showNotification(prompt).catch(console.error);
    device.vibration.vibrate('alarm');
    // Someone who has raised an SOS may be hiding.
    const isInPanic = tracking.store.getState().demands.panic;
    if (core.settingsStore.getState().isVoiceOn && !isInPanic) {
      core.voiceQueue.announce('warning', prompt.title);
    }
    showTripControls();
  }

  function updatePrompt(
    trip: ActiveTrip | null,
    previousTrip: ActiveTrip | null
  ): void {
    notifications.cancelNotification(PROMPT_ID).catch(console.error);
    if (!trip) return;
    const hasJustLapsed =
      trip.phase !== 'onTime' && awaitsDeadline(previousTrip);
    if (needsAnswer(trip) || hasJustLapsed) promptNow(trip);
    else if (awaitsDeadline(trip)) schedulePrompt(trip);
  }

  function showStatus(
    content: Pick<LocalNotification, 'title' | 'body' | 'category'>
  ): Promise<void> {
    const { title, body, category } = content;
    return notifications
      .showNotification({
        id: STATUS_ID,
        channel: 'safety',
        title,
        body,
        category,
      })
      .catch(console.error);
  }

  function removeStatus(): Promise<void> {
    return notifications.cancelNotification(STATUS_ID).catch(console.error);
  }

  function updateStatus(trip: ActiveTrip | null): void {
    void removeStatus();
    if (!trip || core.systemStatus.store.getState().isForeground) return;
    const message = describeTrip(trip, Date.now());
    if (message.kind === 'undelivered') void showStatus(message);
    if (message.kind === 'arrived' && offeredTripId !== trip.id) {
      offeredTripId = trip.id;
      void showStatus({ ...message, category: 'checkIn' });
    }
  }

  async function handleAction(action: NotificationAction): Promise<void> {
    const { notificationId, actionId } = action;
    if (notificationId !== PROMPT_ID && notificationId !== STATUS_ID) return;
    if (actionId === 'open') {
      screenRequests.showScreen({ screen: 'Home' });
      if (store.getState().activeTrip) showTripControls();
      return;
    }
    if (!core.session.getUser()) {
      const body = 'Open Waykeep to answer.';
      return showStatus({ title: 'Your answer wasn’t sent', body });
    }
    await (actionId === 'checkIn'
      ? checkIn()
      : extendTrip(DEFAULT_EXTENSION_MINUTES));
    // No screen is open to show the result.
    const { activeTrip } = store.getState();
    await (activeTrip
      ? showStatus(describeTrip(activeTrip, Date.now()))
      : removeStatus());
  }

  // An overdue trip was prompted before this launch, which its answer may have caused.
  const { activeTrip: restoredTrip } = store.getState();
  if (restoredTrip && needsAnswer(restoredTrip)) showTripControls();
  if (restoredTrip && awaitsDeadline(restoredTrip))
    schedulePrompt(restoredTrip);

  store.subscribe(({ activeTrip }, { activeTrip: previousTrip }) => {
    if (getPromptKey(activeTrip) !== getPromptKey(previousTrip)) {
      updatePrompt(activeTrip, previousTrip);
    }
    if (getMessageKind(activeTrip) !== getMessageKind(previousTrip)) {
      updateStatus(activeTrip);
    }
  });
  offlineQueue.droppedWrites.subscribe(({ write }) => {
    if (parseTripWrite(write)?.action !== 'start') return;
    void showStatus({
      title: 'Your trip didn’t start',
      body: 'Check-in alerts are not on. Open Waykeep and plan it again.',
    });
  });
  notifications.watchActions(handleAction);
}
