import { encode } from '@googlemaps/polyline-codec';
import {
  createRuler,
  toCoordinates,
  toPosition,
  type Coordinates,
} from '../../../src/domain/geometry';
import { POLYLINE_PRECISION } from '../../../src/domain/polyline';
import type {
  LocationDescription,
  Place,
} from '../../../src/services/api/places';
import type {
  Amenity,
  Route,
  RouteStep,
} from '../../../src/services/api/routes';
import type { Schemas } from '../../../src/services/api/types';
import { toPage, type FakeRouter } from './FakeRouter';

export const ROUTE_START: Coordinates = { lat: 43.73, lng: 7.42 };

export function getOffsetPoint(
  eastMeters: number,
  northMeters: number
): Coordinates {
  const ruler = createRuler(ROUTE_START.lat);
  const point = ruler.offset(toPosition(ROUTE_START), eastMeters, northMeters);
  // Rounded, so that a route's points survive their encoding.
  return toCoordinates(
    point.map(degrees => Number(degrees.toFixed(POLYLINE_PRECISION)))
  );
}

export const ROUTE_END = getOffsetPoint(400, 600);

export const NO_HAZARDS = {
  potholeCount: 0,
  crashCount: 0,
  otherCount: 0,
  hotspotCount: 0,
};

export function buildStep(
  overrides: Partial<RouteStep> & Pick<RouteStep, 'instruction'>
): RouteStep {
  return {
    maneuver: 'straight',
    startIndex: 0,
    distanceMeters: 0,
    durationSeconds: 0,
    streetName: null,
    roundaboutExitNumber: null,
    spokenInstruction: overrides.instruction,
    ...overrides,
  };
}

/** 600 m north from ROUTE_START, a right turn, and 400 m east to ROUTE_END. */
export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    kind: 'fastest',
    distanceMeters: 1000,
    durationSeconds: 300,
    mainStreetName: 'Rue Grimaldi',
    geometry: [ROUTE_START, getOffsetPoint(0, 600), ROUTE_END].map(toPosition),
    steps: [
      buildStep({
        maneuver: 'depart',
        distanceMeters: 600,
        durationSeconds: 180,
        streetName: 'Rue Grimaldi',
        instruction: 'Drive north on Rue Grimaldi',
      }),
      buildStep({
        maneuver: 'right',
        startIndex: 1,
        distanceMeters: 400,
        durationSeconds: 120,
        streetName: 'Avenue d’Ostende',
        instruction: 'Turn right onto Avenue d’Ostende',
      }),
      buildStep({
        maneuver: 'arrive',
        startIndex: 2,
        instruction: 'You have arrived at your destination',
        spokenInstruction: 'You will arrive at your destination',
      }),
    ],
    passedHazards: NO_HAZARDS,
    avoidedHazards: NO_HAZARDS,
    ...overrides,
  };
}

function encodeRoute({ geometry, ...route }: Route): Schemas['RouteResponse'] {
  const polyline = encode(geometry.map(toCoordinates), POLYLINE_PRECISION);
  return { ...route, polyline };
}

function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 1,
    name: 'Larvotto Beach',
    category: 'beach',
    address: 'Avenue Princesse Grace, Larvotto',
    ...ROUTE_END,
    distanceMeters: 720,
    ...overrides,
  };
}

export function buildAmenity(overrides: Partial<Amenity> = {}): Amenity {
  return {
    ...buildPlace({ name: 'Port Fuel', category: 'fuel' }),
    distanceMeters: 1000,
    durationSeconds: 300,
    ...overrides,
  };
}

export function addPlaceRoutes(router: FakeRouter) {
  const description: LocationDescription = {
    name: 'Rue Grimaldi, La Condamine',
    street: 'Rue Grimaldi',
    locality: 'La Condamine',
    landmark: null,
  };
  const records = {
    places: [buildPlace()],
    routes: [buildRoute()],
    amenities: [buildAmenity()],
    description,
  };

  router.addRoute('GET', '/places', () => toPage(records.places));
  router.addRoute('GET', '/places/reverse', () => records.description);
  router.addRoute('POST', '/routes', () =>
    toPage(records.routes.map(encodeRoute))
  );
  router.addRoute('GET', '/amenities', ({ query }) =>
    toPage(
      records.amenities.filter(({ category }) => category === query.category)
    )
  );

  return records;
}
