// One line on what is reaching the contacts. It goes on a red background.

import { AppText } from '../../components/text/AppText';
import { PANIC_UPLOAD_INTERVAL_MS } from '../../domain/trail';
import { STALE_LOCATION_AGE_MS } from '../../domain/watch';
import { useHasTimePassed } from '../../hooks/useHasTimePassed';
import { useLocationFix } from '../../hooks/useLocationFix';
import { usePermission } from '../../hooks/usePermission';
import type { PanicStatus } from './usePanicStatus';

function getSubtitle(status: PanicStatus, hasCurrentLocation: boolean): string {
  const { phase, alert, isDelayed, isUnsent, isOnline } = status;
  if (alert && isUnsent) {
    return 'Your first SOS was sent. The new one hasn’t been.';
  }
  if (phase === 'refused') return 'Call for help, or text your contacts.';
  if (phase === 'raising') {
    if (!isDelayed) return 'Reaching your contacts.';
    return isOnline
      ? 'Can’t reach Waykeep. We keep trying.'
      : 'You’re offline. It’s sent as soon as you reconnect.';
  }
  if (alert?.recipients.length === 0) return 'No contacts were alerted.';
  if (!isOnline) return 'You’re offline. Location updates are waiting.';
  return hasCurrentLocation
    ? `Your location updates every ${PANIC_UPLOAD_INTERVAL_MS / 1000} seconds.`
    : 'Your contacts can’t see where you are now.';
}

export function PanicSubtitle({ status }: { status: PanicStatus }) {
  const { isGranted } = usePermission('location');
  const fix = useLocationFix();
  const isStale = useHasTimePassed(
    fix && fix.timestampMs + STALE_LOCATION_AGE_MS
  );
  return (
    <AppText variant="compact" color="onSolid" maxFontSizeMultiplier={1.5}>
      {getSubtitle(status, isGranted && fix !== null && !isStale)}
    </AppText>
  );
}
