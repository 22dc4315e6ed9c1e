import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useServices } from '../../context/ServicesContext';
import { useHasTimePassed } from '../../hooks/useHasTimePassed';
import { useIsOnline } from '../../hooks/useIsOnline';

// A request that takes longer is shown as not sent, and texting is offered.
const SENDING_TIMEOUT_MS = 3000;

/** The panic state, and whether a queued SOS or "I'm safe" is being held up. */
export function usePanicStatus() {
  // Every location upload sets the state again, with the same values.
  const state = useStore(
    useServices().panic.store,
    useShallow(panicState => panicState)
  );
  const isOnline = useIsOnline();
  const hasTimedOut = useHasTimePassed(
    state.queuedAtMs === null ? null : state.queuedAtMs + SENDING_TIMEOUT_MS
  );
  const isDelayed = state.queuedAtMs !== null && (!isOnline || hasTimedOut);
  const isUnsent = isDelayed || state.phase === 'refused';
  return { ...state, isOnline, isDelayed, isUnsent };
}

export type PanicStatus = ReturnType<typeof usePanicStatus>;

export function getEmergencyTitle({
  phase,
  alert,
  isDelayed,
}: PanicStatus): string {
  if (alert?.isOpen) return 'SOS is active';
  if (phase === 'refused') return 'SOS not sent';
  return isDelayed ? 'SOS not sent yet' : 'Sending SOS';
}
