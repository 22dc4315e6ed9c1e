// How long the active share lasts, and whether contacts get new positions.

import { useServices } from '../../../context/ServicesContext';
import { formatTravelTime } from '../../../domain/formatting';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePendingWrites } from '../../../hooks/usePendingWrites';
import { usePermission } from '../../../hooks/usePermission';
import { isLocationWrite } from '../../../services/api/locationPoints';
import { getRemainingMs, type ActiveShare } from '../../../stores/sharing';

export type PauseReason = 'noPermission' | 'noConnection' | 'noFix';

const CLOCK_INTERVAL_MS = 5000;
const MAX_DELAY_MS = 30_000;

export function useShareStatus(share: ActiveShare) {
  const { location } = useServices();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const isOnline = useIsOnline();
  const { isGranted } = usePermission('location');
  const delayedUploads = usePendingWrites(
    write => isLocationWrite(write) && nowMs - write.queuedAtMs > MAX_DELAY_MS
  );

  function getPauseReason(): PauseReason | null {
    if (!isGranted) return 'noPermission';
    if (!isOnline || delayedUploads.length > 0) return 'noConnection';
    // Read on each tick of the clock: a subscription would render on every fix.
    const fixTimeMs = location.store.getState().fix?.timestampMs ?? 0;
    return nowMs - fixTimeMs > MAX_DELAY_MS ? 'noFix' : null;
  }

  return {
    nowMs,
    pauseReason: getPauseReason(),
    timeLeft:
      share.endsAt && formatTravelTime(getRemainingMs(share, nowMs) / 1000),
  };
}
