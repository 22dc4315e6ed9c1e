// The user's live share, kept on the phone so that it resumes after a restart.

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { getDistanceMeters } from '../domain/geometry';
import type { LocationFix } from '../domain/locationFix';
import { limitTrail, TRAIL_TOLERANCE_METERS } from '../domain/trail';
import { getActivityQuery } from '../services/api/activity';
import { refetchQueries } from '../services/api/refetchQueries';
import {
  buildStopShareWrite,
  createShare,
  getShareQuery,
  type ShareRequest,
} from '../services/api/shares';
import { watchQuery } from '../services/api/watchQuery';
import type { QueuedWrite } from '../services/offline/queuedWrite';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';
import type { Tracking } from './tracking';

const activeShareSchema = z.object({
  id: z.string(),
  startedAt: z.string(),
  endsAt: z.string().nullable(),
  viewerContactIds: z.array(z.string()),
  /** The server's clock, which `endsAt` follows, minus the phone's. */
  clockOffsetMs: z.number().default(0),
});

export type ActiveShare = z.infer<typeof activeShareSchema>;

const MAX_TRAIL_FIX_COUNT = 1000;

export function getRemainingMs(
  { endsAt, clockOffsetMs }: ActiveShare,
  nowMs = Date.now()
): number {
  return endsAt ? Date.parse(endsAt) - clockOffsetMs - nowMs : Infinity;
}

export async function loadSharing(core: CoreServices, tracking: Tracking) {
  const { feedback, http, offlineQueue, queryClient, session } = core;
  const openShareStore = await loadAccountStore(
    core,
    'openShare',
    activeShareSchema
  );
  const store = createStore<{ activeShare: ActiveShare | null }>(() => ({
    activeShare: null,
  }));
  /** The fixes since the share began or the app started, whichever is later. */
  const trailStore = createStore<{ fixes: LocationFix[] }>(() => ({
    fixes: [],
  }));
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function isStopOfOpenShare(write: QueuedWrite): boolean {
    const share = openShareStore.getState().value;
    return share !== null && write.url === buildStopShareWrite(share.id).url;
  }

  function updateActiveShare(): void {
    const share = openShareStore.getState().value;
    const isActive =
      share !== null &&
      session.getUser() !== null &&
      getRemainingMs(share) > 0 &&
      !offlineQueue.getPendingWrites().some(isStopOfOpenShare);
    const activeShare = isActive ? share : null;
    const previousShare = store.getState().activeShare;
    if (activeShare === previousShare) return;
    if (activeShare?.id !== previousShare?.id)
      trailStore.setState({ fixes: [] });
    store.setState({ activeShare });
    tracking.setDemand('share', isActive);
    clearTimeout(expiryTimer);
    if (activeShare?.endsAt) {
      expiryTimer = setTimeout(expireShare, getRemainingMs(activeShare));
    }
    // The phone's clock may have been set forward, so the server has to confirm.
    if (previousShare && getRemainingMs(previousShare) <= 0) refetchShares();
  }

  function setOpenShare(share: ActiveShare | null): void {
    openShareStore.setState({ value: share && activeShareSchema.parse(share) });
  }

  function refetchShares(): void {
    refetchQueries(queryClient, ['activity', 'share-sessions']);
  }

  function expireShare(): void {
    setOpenShare(null);
    refetchShares();
    feedback.showToast('neutral', 'Time’s up. Your share has ended.');
  }

  /** Never queued: a share that began hours later would surprise everyone. */
  async function startShare(request: ShareRequest): Promise<void> {
    try {
      const { share, clockOffsetMs } = await createShare(http, request);
      queryClient.setQueryData(getShareQuery(http, share.id).queryKey, share);
      setOpenShare({ ...share, clockOffsetMs });
    } finally {
      // After a timeout, the server may have started the share all the same.
      refetchShares();
    }
  }

  /** Ends uploading at once. Rejects if the server refuses the request. */
  async function stopShare(): Promise<void> {
    const { activeShare } = store.getState();
    if (!activeShare) return;
    const { status } = await offlineQueue.submitWrite(
      buildStopShareWrite(activeShare.id)
    );
    if (status === 'sent') feedback.showToast('success', 'Sharing stopped');
    else {
      feedback.showToast(
        'warning',
        'Sharing stopped on this phone. Your contacts still see your last position until you reconnect.'
      );
    }
  }

  function extendTrail(fix: LocationFix): void {
    if (!store.getState().activeShare) return;
    const { fixes } = trailStore.getState();
    const lastFix = fixes.at(-1);
    if (lastFix && getDistanceMeters(lastFix, fix) < TRAIL_TOLERANCE_METERS)
      return;
    trailStore.setState({
      fixes: limitTrail([...fixes, fix], MAX_TRAIL_FIX_COUNT),
    });
  }

  core.location.fixes.subscribe(extendTrail);
  openShareStore.subscribe(updateActiveShare);
  offlineQueue.store.subscribe(updateActiveShare);
  // Timers do not run while the system has suspended the app.
  core.systemStatus.store.subscribe(updateActiveShare);
  offlineQueue.sentWrites.subscribe(({ write }) => {
    if (!isStopOfOpenShare(write)) return;
    setOpenShare(null);
    refetchShares();
  });
  session.runWhileSignedIn(() => {
    updateActiveShare();
    return watchQuery(
      queryClient,
      getActivityQuery(http),
      ({ shareSession, clockOffsetMs }) =>
        setOpenShare(shareSession && { ...shareSession, clockOffsetMs })
    );
  });

  return { store, trailStore, startShare, stopShare };
}
