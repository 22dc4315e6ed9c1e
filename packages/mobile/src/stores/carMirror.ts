// Shows the guidance state on the car's display, and acts on the car's buttons.

import {
  formatDistance,
  roundDistance,
  type Units,
} from '../domain/formatting';
import { toCoordinates } from '../domain/geometry';
import type { GuidanceProgress } from '../domain/guidanceProgress';
import { DEFAULT_EXTENSION_MINUTES, isEnding } from '../domain/trip';
import type { Route } from '../services/api/routes';
import type {
  CarAction,
  CarCoordinate,
  CarDisplayState,
  CarDistance,
  CarHazardWarning,
  CarManeuver,
} from '../services/device/carDisplay';
import type { CoreServices } from './coreServices';
import type { Drive } from './drive';
import type { Guidance } from './guidance';
import { getDrivingSide } from './guidanceSession';
import type { DriveWarning } from './hazardAlerts';
import type { Trips } from './trips';

const CAR_UNITS = {
  m: 'meters',
  km: 'kilometers',
  ft: 'feet',
  mi: 'miles',
} as const;

function toCarDistance(meters: number, units: Units): CarDistance {
  const { value, unit } = roundDistance(meters, units);
  return { value, unit: CAR_UNITS[unit] };
}

function toCarWarning(
  { key, title, distanceMeters }: DriveWarning,
  units: Units
): CarHazardWarning {
  const detail =
    distanceMeters > 0 ? formatDistance(distanceMeters, units) : 'Take care';
  return { id: key, title, detail };
}

function toCarManeuver(
  route: Route,
  progress: GuidanceProgress,
  units: Units
): CarManeuver {
  if (progress.hasArrived || progress.isOffRoute) {
    return {
      kind: progress.hasArrived ? 'arrive' : 'depart',
      instruction: progress.hasArrived
        ? 'You’ve arrived'
        : 'Head for the route',
      distance: toCarDistance(0, units),
      roundaboutExitNumber: null,
    };
  }
  const step = route.steps[progress.nextStepIndex];
  return {
    kind: step.maneuver,
    // The last step's `instruction` is in the past tense.
    instruction:
      step.maneuver === 'arrive' ? step.spokenInstruction : step.instruction,
    distance: toCarDistance(progress.metersToManeuver, units),
    roundaboutExitNumber: step.roundaboutExitNumber,
  };
}

export function startCarMirror(
  core: CoreServices,
  guidance: Guidance,
  trips: Trips,
  drive: Drive
): void {
  const { device, regionStore, settingsStore } = core;
  const coordinatesByRoute = new WeakMap<Route, CarCoordinate[]>();

  function getRouteCoordinates(route: Route): CarCoordinate[] {
    const coordinates =
      coordinatesByRoute.get(route) ?? route.geometry.map(toCoordinates);
    coordinatesByRoute.set(route, coordinates);
    return coordinates;
  }

  function getIdleMessage(): string {
    if (!core.session.getUser()) return 'Sign in to Waykeep on your phone.';
    const { completedSession } = guidance.store.getState();
    return completedSession
      ? `You’ve arrived at ${completedSession.destination.name}.`
      : 'Choose a destination on your phone.';
  }

  function buildState(): CarDisplayState {
    const { session, completedSession, progress } = guidance.store.getState();
    const { activeTrip } = trips.store.getState();
    const { warning } = drive.store.getState();
    const { units } = settingsStore.getState();
    const hazardWarning = warning && toCarWarning(warning, units);
    const canCheckIn = activeTrip !== null && !isEnding(activeTrip);
    // The idle state has no buttons, and an arrival is the time to check in.
    const shownSession = session ?? (canCheckIn ? completedSession : null);
    if (!shownSession || !progress) {
      return { status: 'idle', message: getIdleMessage(), hazardWarning };
    }
    const { route, destination } = shownSession;
    return {
      status: 'guiding',
      destinationName: destination.name,
      maneuver: toCarManeuver(route, progress, units),
      drivingSide: getDrivingSide(regionStore.getState().region),
      remainingDistance: toCarDistance(progress.remainingMeters, units),
      remainingSeconds: Math.round(progress.remainingSeconds),
      routeCoordinates: getRouteCoordinates(route),
      position: progress.position,
      headingDegrees: progress.headingDegrees,
      hazardWarning,
      canCheckIn,
      extensionMinutes:
        canCheckIn && activeTrip.phase !== 'alerted'
          ? DEFAULT_EXTENSION_MINUTES
          : null,
    };
  }

  function showState(): void {
    device.carDisplay.showState(buildState());
  }

  const actionHandlers: Record<CarAction, () => void> = {
    checkIn: () => void trips.checkIn(),
    extend: () => void trips.extendTrip(DEFAULT_EXTENSION_MINUTES),
    stopGuidance: guidance.stopGuidance,
  };
  device.carDisplay.subscribeToActions(action => actionHandlers[action]());

  const sources = [
    guidance.store,
    trips.store,
    drive.store,
    core.session.store,
    settingsStore,
    regionStore,
  ];
  sources.forEach(source => source.subscribe(showState));
  showState();
}
