// The trips that are saved for later. They are kept on the phone, so that their
// departure can offer Start without a connection.

import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { tripPlanSchema, type TripPlan } from '../domain/trip';
import {
  fetchTrips,
  getQueuedActions,
  parseTripWrite,
  type Trip,
} from '../services/api/trips';
import { watchQuery } from '../services/api/watchQuery';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';

export type PlannedTripStore = Awaited<ReturnType<typeof loadPlannedTripStore>>;

const planListSchema = tripPlanSchema.array();

export async function loadPlannedTripStore(core: CoreServices) {
  const { http, offlineQueue, queryClient, session } = core;
  const savedPlanStore = await loadAccountStore(
    core,
    'plannedTrips',
    planListSchema
  );
  const store = createStore<{ plannedTrips: TripPlan[] }>(() => ({
    plannedTrips: [],
  }));

  const getSavedPlans = () => savedPlanStore.getState().value ?? [];

  /** The server's plans and the queued ones, unless started or cancelled since. */
  function updatePlannedTrips(): void {
    const writes = offlineQueue.getPendingWrites();
    const savedPlans = getSavedPlans();
    const queuedPlans = writes
      .filter(write => parseTripWrite(write)?.action === 'create')
      .map(write => write.body as TripPlan)
      .filter(plan => !savedPlans.some(({ id }) => id === plan.id));
    const plannedTrips = [...savedPlans, ...queuedPlans].filter(({ id }) =>
      getQueuedActions(writes, id).every(action => action === 'create')
    );
    if (!shallow(plannedTrips, store.getState().plannedTrips)) {
      store.setState({ plannedTrips });
    }
  }

  function savePlans(plans: TripPlan[]): void {
    savedPlanStore.setState({ value: planListSchema.parse(plans) });
  }

  function handleWriteResponse(trip: Trip): void {
    const otherPlans = getSavedPlans().filter(({ id }) => id !== trip.id);
    savePlans(trip.status === 'planned' ? [...otherPlans, trip] : otherPlans);
  }

  savedPlanStore.subscribe(updatePlannedTrips);
  offlineQueue.store.subscribe(updatePlannedTrips);
  offlineQueue.sentWrites.subscribe(({ write, response }) => {
    if (parseTripWrite(write)) handleWriteResponse(response as Trip);
  });
  session.runWhileSignedIn(() => {
    updatePlannedTrips();
    return watchQuery(
      queryClient,
      {
        queryKey: ['trips', 'reminders'],
        queryFn: () => fetchTrips(http, { status: 'planned' }),
      },
      page => savePlans(page.items)
    );
  });

  return store;
}
