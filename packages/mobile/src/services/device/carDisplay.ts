// The car dashboard: Android Auto or CarPlay. It renders the state that it is
// given and forwards button presses; it computes nothing.

import type { components } from '../api/generated/schema';

export type CarManeuverKind = components['schemas']['Maneuver'];

/** A distance already rounded for display. The car adds the unit's label. */
export interface CarDistance {
  value: number;
  unit: 'meters' | 'kilometers' | 'feet' | 'miles';
}

export interface CarCoordinate {
  lat: number;
  lng: number;
}

export interface CarManeuver {
  kind: CarManeuverKind;
  instruction: string;
  distance: CarDistance;
  /** Counted from 1; null unless `kind` is a roundabout with a known exit. */
  roundaboutExitNumber: number | null;
}

export interface CarHazardWarning {
  /** The car announces each id once. */
  id: string;
  /** For example "Pothole ahead". */
  title: string;
  /** For example "250 m". */
  detail: string;
}

export interface IdleCarState {
  status: 'idle';
  message: string;
  hazardWarning: CarHazardWarning | null;
}

export interface GuidingCarState {
  status: 'guiding';
  destinationName: string;
  maneuver: CarManeuver;
  /** Decides the direction of roundabouts. */
  drivingSide: 'left' | 'right';
  remainingDistance: CarDistance;
  remainingSeconds: number;
  /** Keep the array's identity until the route changes: it is sent once. */
  routeCoordinates: readonly CarCoordinate[];
  position: CarCoordinate;
  /** Clockwise from north; the car's map turns so that this is up. */
  headingDegrees: number;
  hazardWarning: CarHazardWarning | null;
  canCheckIn: boolean;
  /** What the Extend button adds; null hides the button. */
  extensionMinutes: number | null;
}

export type CarDisplayState = IdleCarState | GuidingCarState;

/** `stopGuidance` comes from the car, when another app starts navigating. */
export type CarAction = 'checkIn' | 'extend' | 'stopGuidance';

export interface CarDisplay {
  /** Call it whether or not a car is connected: a car shows the latest state. */
  showState(state: CarDisplayState): void;
  /** Returns the function that unsubscribes. */
  subscribeToActions(listener: (action: CarAction) => void): () => void;
}
