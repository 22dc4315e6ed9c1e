import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';

// A request that takes longer is shown as not sent, and texting is offered.
const SENDING_TIMEOUT_MS = 3000;

/** The panic state, and whether a queued SOS or "I'm safe" is being held up. */
export function usePanicStatus() {
  const state = useStore(useServices().panic.store);
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime(1000);
  const isDelayed =
    state.queuedAtMs !== null &&
    (!isOnline || nowMs - state.queuedAtMs >= SENDING_TIMEOUT_MS);
  const isUnsent = isDelayed || state.phase === 'refused';
  return { ...state, isOnline, isDelayed, isUnsent, nowMs };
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
