// Samples the accelerometer while driving, and keeps suspected potholes on the
// phone until the user confirms or discards them.

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  BUMP_PARAMETERS,
  detectJolts,
  getJoltFindings,
  INITIAL_JOLT_STATE,
} from '../domain/joltDetection';
import {
  filterFindings,
  mergeFindings,
  NO_FINDINGS,
  type JoltEvent,
  type JoltFindings,
} from '../domain/joltDetectionEvents';
import type { LocationFix } from '../domain/locationFix';
import { buildHazardReportWrite } from '../services/api/hazards';
import type { AccelerometerSample } from '../services/device/sensors';
import type { Unsubscribe } from '../services/emitter';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';
import type { DriveStatusStore } from './driveStatus';

const eventsSchema = z
  .array(
    z.object({
      lat: z.number(),
      lng: z.number(),
      timestampMs: z.number(),
      peakG: z.number(),
      speedKmh: z.number(),
      strengthG: z.number(),
    })
  )
  .readonly();

const findingsSchema = z.object({ jolts: eventsSchema, bumps: eventsSchema });

const reviewSchema = z.object({
  findings: findingsSchema,
  hasUnseenJolts: z.boolean(),
});

// Nobody remembers an older bump well enough to confirm it.
const MAX_EVENT_AGE_MS = 7 * 86_400_000;

export async function loadPotholes(
  core: CoreServices,
  statusStore: DriveStatusStore
) {
  const { device, location, offlineQueue, session } = core;
  // No screen reads the recording, so sampling re-renders nothing.
  const recordingStore = await loadAccountStore(
    core,
    'joltRecording',
    findingsSchema
  );
  const reviewStore = await loadAccountStore(core, 'joltReview', reviewSchema);
  const promptStore = createStore(() => ({ isDue: false }));
  let joltState = INITIAL_JOLT_STATE;
  let stopSampling: Unsubscribe | null = null;

  function getFindings(): JoltFindings {
    return reviewStore.getState().value?.findings ?? NO_FINDINGS;
  }

  function updateReview(changes: Partial<z.infer<typeof reviewSchema>>): void {
    const review = reviewStore.getState().value ?? {
      findings: NO_FINDINGS,
      hasUnseenJolts: false,
    };
    reviewStore.setState({ value: { ...review, ...changes } });
  }

  /** Jolts accumulate. Bumps are those of the latest drive that had any. */
  function addToReview(recording: JoltFindings): void {
    const { jolts, bumps } = filterFindings(
      getFindings(),
      event => Date.now() - event.timestampMs < MAX_EVENT_AGE_MS
    );
    updateReview({
      findings: mergeFindings(
        { jolts, bumps: recording.bumps.length > 0 ? [] : bumps },
        recording,
        BUMP_PARAMETERS.maxBumpCount
      ),
      ...(recording.jolts.length > 0 && { hasUnseenJolts: true }),
    });
    recordingStore.setState({ value: null });
  }

  function handleSample(sample: AccelerometerSample): void {
    const previousFindings = joltState.findings;
    joltState = detectJolts(joltState, sample, location.store.getState().fix);
    if (joltState.findings !== previousFindings) {
      recordingStore.setState({ value: joltState.findings });
    }
  }

  function updateSampling(): void {
    const { isDriving, isSuspended } = statusStore.getState();
    if (isDriving && !isSuspended) {
      stopSampling ??= device.accelerometer.watchSamples(handleSample);
    } else {
      stopSampling?.();
      stopSampling = null;
    }
  }

  // Only a fix shows that the user has stopped: a drive also times out in a
  // tunnel or in the background, and the app can be launched on the road.
  function updatePrompt(fix: LocationFix): void {
    promptStore.setState({
      isDue:
        reviewStore.getState().value?.hasUnseenJolts === true &&
        getFindings().jolts.length > 0 &&
        !statusStore.getState().isActive &&
        fix.speedMetersPerSecond !== null,
    });
  }

  function markPromptShown(): void {
    updateReview({ hasUnseenJolts: false });
    promptStore.setState({ isDue: false });
  }

  function discardEvents(events: readonly JoltEvent[]): void {
    updateReview({
      findings: filterFindings(getFindings(), event => !events.includes(event)),
    });
  }

  /** Rejects, and keeps the event, if the server refuses the report. */
  async function confirmEvent(event: JoltEvent): Promise<'sent' | 'queued'> {
    const { lat, lng } = event;
    const { status } = await offlineQueue.submitWrite(
      buildHazardReportWrite({ type: 'pothole', source: 'auto', lat, lng })
    );
    discardEvents([event]);
    return status;
  }

  statusStore.subscribe(({ isActive }, previous) => {
    updateSampling();
    if (isActive) promptStore.setState({ isDue: false });
    if (isActive || !previous.isActive) return;
    if (session.getUser()) addToReview(getJoltFindings(joltState));
    joltState = INITIAL_JOLT_STATE;
  });
  location.fixes.subscribe(updatePrompt);
  session.runWhileSignedIn(() => {
    // A recording remains if the process ended during a drive.
    addToReview(recordingStore.getState().value ?? NO_FINDINGS);
    return () => promptStore.setState({ isDue: false });
  });

  return {
    reviewStore,
    promptStore,
    getFindings,
    markPromptShown,
    confirmEvent,
    discardEvents,
  };
}
