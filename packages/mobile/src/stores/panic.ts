// The SOS: its countdown, raising and resolving. The phase is derived from the
// offline queue and the server's alert, so it never says more than is true.

import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../domain/locationFix';
import {
  COUNTDOWN_DURATION_MS,
  getPanicPhase,
  isEmergency,
  type PanicAlert,
  type PanicPhase,
} from '../domain/panic';
import {
  buildRaiseWrite,
  buildResolvedRaiseWrite,
  buildResolveWrite,
  isPanicWrite,
  isRaiseWrite,
  isResolveWrite,
} from '../services/api/panic';
import type { CoreServices } from './coreServices';
import { loadPanicAlertStore } from './panicAlert';
import { DEFAULT_EMERGENCY_NUMBER } from './region';
import type { Tracking } from './tracking';

export interface PanicState {
  phase: PanicPhase;
  alert: PanicAlert | null;
  /** When the oldest unsent SOS or "I'm safe" was queued. */
  queuedAtMs: number | null;
  countdownEndsAtMs: number | null;
}

export async function loadPanic(core: CoreServices, tracking: Tracking) {
  const { device, offlineQueue, screenRequests, session, systemStatus } = core;
  const alertStore = await loadPanicAlertStore(core);
  const store = createStore<PanicState>(() => ({
    phase: 'idle',
    alert: null,
    queuedAtMs: null,
    countdownEndsAtMs: null,
  }));
  let wasRefused = false;
  // A sign-out clears the location store before it ends the countdown.
  let countdownFix: LocationFix | null = null;
  let countdownTimer: ReturnType<typeof setTimeout> | undefined;

  function updatePhase(): void {
    const alert = session.getUser() && alertStore.getState().value;
    const writes = offlineQueue.getPendingWrites().filter(isPanicWrite);
    const phase = getPanicPhase({
      alert,
      hasQueuedRaise: writes.some(isRaiseWrite),
      hasQueuedResolve: writes.some(isResolveWrite),
      wasRefused,
    });
    // The messages of an earlier alert must not pass for those of a new SOS.
    const isEarlierAlert = isEmergency(phase) && !alert?.isOpen;
    store.setState({
      phase,
      alert: isEarlierAlert ? null : alert,
      queuedAtMs: writes[0]?.queuedAtMs ?? null,
    });
    tracking.setDemand('panic', isEmergency(phase));
  }

  function showPanicScreen(): void {
    screenRequests.showScreen({ screen: 'PanicActive' });
  }

  // It never waits for a fix: the last known one goes with it.
  function buildSosWrite(fix = core.location.store.getState().fix) {
    return buildRaiseWrite(fix, tracking.getBatteryPercent());
  }

  function raiseAlert(): void {
    if (!session.getUser()) return;
    wasRefused = false;
    // An unsent "I'm safe" is no longer true.
    offlineQueue.enqueueWrite(buildSosWrite(), isResolveWrite);
    dismissEndedAlert();
    cancelCountdown();
    device.vibration.vibrate('warning');
    showPanicScreen();
  }

  function startCountdown(): void {
    if (store.getState().countdownEndsAtMs !== null) return;
    store.setState({ countdownEndsAtMs: Date.now() + COUNTDOWN_DURATION_MS });
    dismissEndedAlert();
    countdownFix = core.location.store.getState().fix;
    countdownTimer = setTimeout(raiseAlert, COUNTDOWN_DURATION_MS);
    // Starts the background task now, while the system still allows it.
    tracking.setDemand('panicCountdown', true);
    showPanicScreen();
    endCountdownInBackground();
  }

  function cancelCountdown(): void {
    clearTimeout(countdownTimer);
    store.setState({ countdownEndsAtMs: null });
    tracking.setDemand('panicCountdown', false);
  }

  // In the background the timer may never fire, and Cancel cannot be pressed.
  function endCountdownInBackground(): void {
    const isCountingDown = store.getState().countdownEndsAtMs !== null;
    if (isCountingDown && !systemStatus.store.getState().isForeground) {
      raiseAlert();
    }
  }

  function resolveAlert(): void {
    const { alert } = store.getState();
    const raiseWrite = offlineQueue.getPendingWrites().find(isRaiseWrite);
    wasRefused = false;
    if (raiseWrite) {
      offlineQueue.enqueueWrite(
        buildResolvedRaiseWrite(raiseWrite),
        isPanicWrite
      );
    } else if (alert?.isOpen) {
      offlineQueue.enqueueWrite(buildResolveWrite(alert.id), isPanicWrite);
    }
    updatePhase();
  }

  function dismissEndedAlert(): void {
    if (alertStore.getState().value?.isOpen === false) {
      alertStore.setState({ value: null });
    }
  }

  // The sign-in screen has no SOS status, so a dialog says what is waiting.
  async function warnOfUnsentAlert(): Promise<void> {
    const emergencyNumber =
      core.regionStore.getState().region?.emergencyNumber ??
      DEFAULT_EMERGENCY_NUMBER;
    const shouldCall = await core.feedback.askConfirmation({
      title: 'Your SOS hasn’t been sent',
      message:
        'You’ve been signed out. It will be sent when you sign in again.',
      confirmLabel: `Call ${emergencyNumber}`,
      cancelLabel: 'Sign in',
    });
    if (shouldCall) await device.externalApps.callPhoneNumber(emergencyNumber);
  }

  alertStore.subscribe(updatePhase);
  offlineQueue.store.subscribe(updatePhase);
  systemStatus.store.subscribe(endCountdownInBackground);
  offlineQueue.droppedWrites.subscribe(({ write }) => {
    if (!isRaiseWrite(write)) return;
    wasRefused = true;
    updatePhase();
    showPanicScreen();
  });

  session.runWhileSignedIn(user => {
    updatePhase();
    if (isEmergency(store.getState().phase)) showPanicScreen();
    return () => {
      // The user did not cancel, so the SOS waits for their next sign-in.
      if (store.getState().countdownEndsAtMs !== null) {
        offlineQueue.enqueueAccountWrite(user.id, buildSosWrite(countdownFix));
      }
      wasRefused = false;
      cancelCountdown();
      updatePhase();
      const hasUnsentAlert = offlineQueue.store
        .getState()
        .writes.some(write => write.userId === user.id && isRaiseWrite(write));
      if (hasUnsentAlert) warnOfUnsentAlert().catch(console.error);
    };
  });

  return {
    store,
    startCountdown,
    cancelCountdown,
    raiseAlert,
    resolveAlert,
    dismissEndedAlert,
    showPanicScreen,
  };
}
