// The trip in progress: the server's last report, which is kept on the phone,
// combined with the writes that are still queued, the clock and the location.

import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import {
  buildTripRecord,
  getPendingAnswer,
  getTripPhase,
  isAtDestination,
  tripRecordSchema,
  type ActiveTrip,
  type TripPlan,
  type TripRecord,
} from '../domain/trip';
import { getActivityQuery } from '../services/api/activity';
import { refetchQueries } from '../services/api/refetchQueries';
import {
  getQueuedActions,
  parseTripWrite,
  type Trip,
} from '../services/api/trips';
import { watchQuery } from '../services/api/watchQuery';
import type { WriteRequest } from '../services/offline/queuedWrite';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';

export type ActiveTripState = Awaited<ReturnType<typeof loadActiveTrip>>;

const DEADLINE_CHECK_INTERVAL_MS = 1000;

export async function loadActiveTrip(core: CoreServices) {
  const { http, location, offlineQueue, queryClient, session } = core;
  const recordStore = await loadAccountStore(
    core,
    'activeTrip',
    tripRecordSchema
  );
  const store = createStore<{ activeTrip: ActiveTrip | null }>(() => ({
    activeTrip: null,
  }));
  let sendingCount = 0;
  let arrivedTripId: string | null = null;
  let endedTripId: string | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  const getActions = (tripId: string) =>
    getQueuedActions(offlineQueue.getPendingWrites(), tripId);

  function buildActiveTrip(): ActiveTrip | null {
    const record = recordStore.getState().value;
    if (!record || !session.getUser()) return null;
    const queuedActions = getActions(record.id);
    const isConfirmed = record.status !== 'planned';
    // Start left the queue without a confirmation, so the server refused it.
    if (!isConfirmed && !queuedActions.includes('start')) return null;
    return {
      ...record,
      phase: getTripPhase(record, Date.now()),
      isConfirmed,
      pendingAnswer: getPendingAnswer(queuedActions),
      isSending: sendingCount > 0,
      hasArrived: arrivedTripId === record.id,
    };
  }

  function updateActiveTrip(): void {
    const activeTrip = buildActiveTrip();
    clearTimeout(deadlineTimer);
    if (activeTrip?.phase === 'onTime') {
      deadlineTimer = setTimeout(updateActiveTrip, DEADLINE_CHECK_INTERVAL_MS);
    }
    if (!shallow(activeTrip, store.getState().activeTrip)) {
      store.setState({ activeTrip });
    }
  }

  function setRecord(record: TripRecord | null): void {
    recordStore.setState({ value: record && tripRecordSchema.parse(record) });
  }

  function handleOpenTrip(openTrip: Trip | null): void {
    // A response that was on its way during the check-in must not revive the trip.
    if (openTrip && openTrip.id === endedTripId) return;
    const record = recordStore.getState().value;
    const awaitsWrites =
      record && record.id !== openTrip?.id && getActions(record.id).length > 0;
    if (!awaitsWrites) setRecord(openTrip);
  }

  function handleWriteResponse(trip: Trip): void {
    if (trip.isOpen) setRecord(trip);
    else if (trip.endedAt && trip.id === recordStore.getState().value?.id) {
      endedTripId = trip.id;
      setRecord(null);
    }
    refetchTrips();
  }

  function refetchTrips(): void {
    refetchQueries(queryClient, ['activity', 'trips']);
  }

  /** Queues `requests` together. Rejects with the first immediate refusal. */
  async function submitWrites(requests: WriteRequest[]): Promise<void> {
    sendingCount += 1;
    try {
      await Promise.all(
        requests.map(request => offlineQueue.submitWrite(request))
      );
    } catch (error) {
      refetchTrips();
      throw error;
    } finally {
      sendingCount -= 1;
      updateActiveTrip();
    }
  }

  /** Makes `plan` the active trip. `requests` must include its Start. */
  function activatePlan(plan: TripPlan, requests: WriteRequest[]) {
    const submission = submitWrites(requests);
    setRecord(buildTripRecord(plan));
    return submission;
  }

  recordStore.subscribe(updateActiveTrip);
  offlineQueue.store.subscribe(updateActiveTrip);
  offlineQueue.sentWrites.subscribe(({ write, response }) => {
    if (parseTripWrite(write)) handleWriteResponse(response as Trip);
  });
  offlineQueue.droppedWrites.subscribe(({ write }) => {
    if (parseTripWrite(write)) refetchTrips();
  });
  location.fixes.subscribe(fix => {
    const { activeTrip } = store.getState();
    if (!activeTrip) return;
    arrivedTripId = isAtDestination(activeTrip, fix) ? activeTrip.id : null;
    updateActiveTrip();
  });
  session.runWhileSignedIn(() => {
    updateActiveTrip();
    return watchQuery(queryClient, getActivityQuery(http), activity =>
      handleOpenTrip(activity.trip)
    );
  });

  return { store, submitWrites, activatePlan };
}
