// What the traveller does with a trip, and what starts and stops with it.

import { shallow } from 'zustand/vanilla/shallow';
import {
  canStartTrip,
  isEnding,
  type ActiveTrip,
  type TripAction,
  type TripPlan,
} from '../domain/trip';
import { formatTimeWithDay } from '../domain/tripSchedule';
import { getErrorMessage } from '../services/api/errorMessages';
import { tripErrorMessages } from '../services/api/errorMessages/trips';
import { fetchRoutes, type Route } from '../services/api/routes';
import {
  buildCreateTripWrite,
  buildEndTripWrite,
  buildExtendTripWrite,
  buildStartTripWrite,
  parseTripWrite,
  type ExtensionMinutes,
  type Trip,
} from '../services/api/trips';
import type { WriteRequest } from '../services/offline/queuedWrite';
import { loadActiveTrip } from './activeTrip';
import type { CoreServices } from './coreServices';
import { startDepartureReminders } from './departureReminders';
import type { Guidance } from './guidance';
import { loadPlannedTripStore } from './plannedTrips';
import type { Tracking } from './tracking';
import { startTripPrompts } from './tripPrompts';

export type Trips = Awaited<ReturnType<typeof loadTrips>>;

function getConfirmation(action: TripAction, trip: Trip): string | null {
  switch (action) {
    case 'check-in':
      return trip.alertedAt
        ? 'Checked in. We’re telling your contacts that you’re safe.'
        : 'Checked in. Glad you’re safe.';
    case 'extend':
      return `Extended. Check in by ${formatTimeWithDay(trip.deadlineAt, Date.now())}.`;
    case 'cancel':
      return 'Trip cancelled';
    default:
      return null;
  }
}

export async function loadTrips(
  core: CoreServices,
  tracking: Tracking,
  guidance: Guidance
) {
  const { feedback, homeSheet, http, location, offlineQueue } = core;
  const { screenRequests, systemStatus } = core;
  const { store, submitWrites, activatePlan } = await loadActiveTrip(core);
  const plannedTripStore = await loadPlannedTripStore(core);

  const showError = (error: unknown) =>
    feedback.showToast('warning', getErrorMessage(error));

  /** Shows a refusal itself, so that any caller may ignore the result. */
  async function submitAnswer(
    buildWrite: (tripId: string) => WriteRequest
  ): Promise<void> {
    const { activeTrip } = store.getState();
    if (!activeTrip || isEnding(activeTrip)) return;
    await submitWrites([buildWrite(activeTrip.id)]).catch(showError);
  }

  const checkIn = () => submitAnswer(id => buildEndTripWrite(id, 'check-in'));

  const extendTrip = (minutes: ExtensionMinutes) =>
    submitAnswer(id => buildExtendTripWrite(id, minutes));

  /** Cancels a planned trip or the active one. */
  const cancelTrip = (tripId: string) =>
    submitWrites([buildEndTripWrite(tripId, 'cancel')]).catch(showError);

  /** Saves `plan` for its departure. Rejects if the server refuses it. */
  const saveTrip = (plan: TripPlan) =>
    submitWrites([buildCreateTripWrite(plan)]);

  /** Shows the active trip: with navigation if there is a route, else alone. */
  function showTrip(route?: Route): void {
    const { activeTrip } = store.getState();
    if (!activeTrip) return;
    if (route) {
      const { destination, mode } = activeTrip;
      guidance.startGuidance({ destination, mode, route });
    } else {
      guidance.stopGuidance();
      homeSheet.resetSheet({ kind: 'activeTrip' });
    }
  }

  /** Creates and starts `plan`. Rejects if the server refuses it. */
  async function startNewTrip(plan: TripPlan, route?: Route): Promise<void> {
    await activatePlan(plan, [
      buildCreateTripWrite(plan),
      buildStartTripWrite(plan.id, new Date()),
    ]);
    showTrip(route);
  }

  /** Navigates to the active trip's destination. Rejects without a route. */
  async function startDirections(): Promise<void> {
    const trip = store.getState().activeTrip;
    if (!trip) return;
    const { lat, lng } = location.store.getState().fix ?? trip.origin;
    const [route] = await fetchRoutes(http, {
      origin: { lat, lng },
      destination: trip.destination,
      mode: trip.mode,
    });
    if (store.getState().activeTrip?.id === trip.id) showTrip(route);
  }

  /** Starts a saved trip and shows it, or shows why it cannot start. */
  async function startPlannedTrip(plan: TripPlan): Promise<void> {
    const { permissions } = systemStatus.store.getState();
    screenRequests.showScreen({ screen: 'Home' });
    if (store.getState().activeTrip) {
      feedback.showToast('warning', tripErrorMessages.trip_already_active);
    } else if (!canStartTrip(plan, Date.now())) {
      feedback.showToast(
        'warning',
        'That arrival time has passed. Set a new one.'
      );
      homeSheet.openSheet({
        kind: 'planTrip',
        destination: plan.destination,
        mode: plan.mode,
      });
    } else if (permissions.location !== 'granted') {
      feedback.showToast('warning', 'Turn on location to start your trip.');
    } else {
      const start = activatePlan(plan, [
        buildStartTripWrite(plan.id, new Date()),
      ]);
      showTrip();
      await start.catch(showError);
      // The trip needs no route, and its sheet offers Directions again.
      await startDirections().catch(() => {});
    }
  }

  function closeTrip({ destination }: ActiveTrip): void {
    homeSheet.closeSheet('activeTrip');
    const { session, completedSession } = guidance.store.getState();
    const guidedDestination = (session ?? completedSession)?.destination;
    if (shallow(guidedDestination, destination)) guidance.stopGuidance();
  }

  // Tracking lasts until the server confirms the end. Its background task is
  // also what lets a queued check-in be retried while the phone is locked.
  const updateTracking = () =>
    tracking.setDemand('trip', store.getState().activeTrip !== null);

  updateTracking();
  store.subscribe(({ activeTrip }, { activeTrip: previousTrip }) => {
    if (activeTrip?.id === previousTrip?.id) return;
    updateTracking();
    if (previousTrip) closeTrip(previousTrip);
  });
  offlineQueue.sentWrites.subscribe(({ write, response }) => {
    const action = parseTripWrite(write)?.action;
    const confirmation = action && getConfirmation(action, response as Trip);
    if (confirmation) feedback.showToast('success', confirmation);
  });
  startTripPrompts(core, tracking, store, { checkIn, extendTrip });
  startDepartureReminders(core, plannedTripStore, startPlannedTrip);

  return {
    store,
    plannedTripStore,
    saveTrip,
    startNewTrip,
    startPlannedTrip,
    startDirections,
    checkIn,
    extendTrip,
    cancelTrip,
  };
}
