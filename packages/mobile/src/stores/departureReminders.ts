// A local notification at each planned trip's departure, which offers Start.

import type { TripPlan } from '../domain/trip';
import type { CoreServices } from './coreServices';
import type { PlannedTripStore } from './plannedTrips';

const getNotificationId = ({ id }: TripPlan) => `departure-${id}`;

export function startDepartureReminders(
  { device: { notifications }, screenRequests }: CoreServices,
  plannedTripStore: PlannedTripStore,
  startPlannedTrip: (plan: TripPlan) => Promise<void>
): void {
  function scheduleReminder(plan: TripPlan): void {
    const departAtMs = Date.parse(plan.departAt);
    if (departAtMs <= Date.now()) return;
    const notification = {
      id: getNotificationId(plan),
      channel: 'safety',
      category: 'departure',
      title: `Time to leave for ${plan.destination.name}`,
      body: 'Start your trip to turn on check-in alerts.',
    } as const;
    notifications
      .scheduleNotification(notification, departAtMs)
      .catch(console.error);
  }

  function subtractPlans(plans: TripPlan[], excludedPlans: TripPlan[]) {
    return plans.filter(
      plan => !excludedPlans.some(({ id }) => id === plan.id)
    );
  }

  // Android forgets its alarms when an app is force-stopped.
  plannedTripStore.getState().plannedTrips.forEach(scheduleReminder);
  plannedTripStore.subscribe(({ plannedTrips }, previous) => {
    subtractPlans(plannedTrips, previous.plannedTrips).forEach(
      scheduleReminder
    );
    for (const plan of subtractPlans(previous.plannedTrips, plannedTrips)) {
      notifications
        .cancelNotification(getNotificationId(plan))
        .catch(console.error);
    }
  });

  notifications.watchActions(async ({ notificationId, actionId }) => {
    const plan = plannedTripStore
      .getState()
      .plannedTrips.find(other => getNotificationId(other) === notificationId);
    if (!plan) return;
    if (actionId === 'startTrip') await startPlannedTrip(plan);
    else screenRequests.showScreen({ screen: 'Home' });
  });
}
