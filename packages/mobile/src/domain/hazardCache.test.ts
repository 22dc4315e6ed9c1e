import { buildHazard, buildHotspot } from '../../dev/fakes/server/hazardRoutes';
import { getOffsetPoint } from '../../dev/fakes/server/placeRoutes';
import {
  EMPTY_HAZARD_CACHE,
  isInBounds,
  MAX_HAZARD_COUNT,
  snapBounds,
  splitPath,
  updateHazardCache,
  type HazardCache,
} from './hazardCache';

const coversAll = () => true;
const coversNothing = () => false;

function buildCache(hazards: HazardCache['hazards']) {
  const response = { hazards, hotspots: [buildHotspot()] };
  return updateHazardCache(EMPTY_HAZARD_CACHE, response, coversNothing);
}

describe('updateHazardCache', () => {
  test('drops a covered record that the response lacks', () => {
    const cache = buildCache([buildHazard()]);

    expect(updateHazardCache(cache, EMPTY_HAZARD_CACHE, coversAll)).toEqual(
      EMPTY_HAZARD_CACHE
    );
  });

  test('keeps a record outside the coverage', () => {
    const cache = buildCache([buildHazard()]);

    expect(updateHazardCache(cache, EMPTY_HAZARD_CACHE, coversNothing)).toBe(
      cache
    );
  });

  test('replaces a record that has changed', () => {
    const cache = buildCache([buildHazard({ confirmations: 1 })]);
    const response = {
      hazards: [buildHazard({ confirmations: 2 })],
      hotspots: [],
    };

    const { hazards } = updateHazardCache(cache, response, coversNothing);

    expect(hazards).toMatchObject([{ confirmations: 2 }]);
  });

  test('keeps its identity if only the time format differs', () => {
    const cache = buildCache([
      buildHazard({ createdAt: '2027-03-12T09:00:00Z' }),
    ]);
    const hazards = [
      buildHazard({ createdAt: '2027-03-12T09:00:00.000000+00:00' }),
    ];

    expect(
      updateHazardCache(cache, { hazards, hotspots: [] }, coversNothing)
    ).toBe(cache);
  });

  test('evicts earlier records when it is full', () => {
    const cache = buildCache(
      Array.from({ length: MAX_HAZARD_COUNT }, (_, index) =>
        buildHazard({ id: `old-${index}` })
      )
    );
    const response = { hazards: [buildHazard({ id: 'new' })], hotspots: [] };

    const { hazards } = updateHazardCache(cache, response, coversNothing);

    expect(hazards).toHaveLength(MAX_HAZARD_COUNT);
    expect(hazards[0].id).toBe('new');
  });
});

test.each([
  { west: 170, east: -170, lng: 179, expected: true },
  { west: 170, east: 190, lng: -175, expected: true },
  { west: 170, east: -170, lng: 0, expected: false },
  { west: -400, east: 400, lng: 0, expected: true },
  { west: 7, east: 8, lng: 6.9, expected: false },
])(
  'isInBounds is $expected for lng=$lng from west=$west to east=$east',
  ({ west, east, lng, expected }) => {
    const bounds = { west, east, south: -10, north: 10 };

    expect(isInBounds({ lat: 0, lng }, bounds)).toBe(expected);
  }
);

describe('snapBounds', () => {
  const bounds = { west: 7.41, south: 43.72, east: 7.43, north: 43.745 };

  test('is unchanged by a small pan', () => {
    const pannedBounds = { ...bounds, west: 7.4105, east: 7.4305 };

    expect(snapBounds(pannedBounds)).toEqual(snapBounds(bounds));
  });

  test('keeps the latitudes of a world view valid', () => {
    const world = { west: -200, south: -85, east: 200, north: 85 };

    expect(snapBounds(world)).toMatchObject({ south: -90, north: 90 });
  });
});

describe('splitPath', () => {
  const [a, b, c, d] = [0, 100, 200, 300].map(meters =>
    getOffsetPoint(0, meters)
  );

  test('limits the point count of a section', () => {
    expect(splitPath([a, b, c, d], 3, Infinity)).toEqual([
      [a, b, c],
      [c, d],
    ]);
  });

  test('ends a section once it has reached the length', () => {
    expect(splitPath([a, b, c], 10, 90)).toEqual([
      [a, b],
      [b, c],
    ]);
  });
});
