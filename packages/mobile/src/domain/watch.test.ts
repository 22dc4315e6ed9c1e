import {
  buildLocationPoint,
  buildWatch,
} from '../../dev/fakes/server/watchRoutes';
import {
  EMPTY_TRACK,
  MAX_TRAIL_POINT_COUNT,
  mergeTrack,
  sortByUrgency,
} from './watch';
import { describeMovement } from './watchMessages';

const buildPointAt = (time: string) =>
  buildLocationPoint({ at: `2027-03-15T${time}:00Z` });

describe('mergeTrack', () => {
  const earlierPoint = buildPointAt('21:05');
  const laterPoint = buildPointAt('21:10');
  const track = mergeTrack(EMPTY_TRACK, { trail: [laterPoint] });

  test('a late point does not become the last point', () => {
    expect(mergeTrack(track, { trail: [earlierPoint] }).lastPoint).toBe(
      laterPoint
    );
  });

  test('a late point is sorted into the trail', () => {
    expect(mergeTrack(track, { trail: [earlierPoint] }).trail).toEqual([
      earlierPoint,
      laterPoint,
    ]);
  });

  test('a response older than the socket’s points keeps the last point', () => {
    expect(mergeTrack(track, { lastPoint: earlierPoint }).lastPoint).toBe(
      laterPoint
    );
  });

  test('a repeated point is stored once', () => {
    expect(
      mergeTrack(track, { trail: [{ ...laterPoint }] }).trail
    ).toHaveLength(1);
  });

  test('a last point from before the event is not part of the trail', () => {
    expect(mergeTrack(EMPTY_TRACK, { lastPoint: earlierPoint })).toEqual({
      lastPoint: earlierPoint,
      trail: [],
    });
  });

  test('a long trail is bounded and keeps both ends', () => {
    const points = Array.from({ length: 2000 }, (_, index) =>
      buildLocationPoint({
        at: new Date(index * 5000).toISOString(),
        lat: 43.7 + Math.sin(index) * 0.001,
        lng: 7.4 + index * 0.0005,
      })
    );

    const { trail } = mergeTrack(EMPTY_TRACK, { trail: points });

    expect(trail.length).toBeLessThanOrEqual(MAX_TRAIL_POINT_COUNT);
    expect([trail[0], trail.at(-1)]).toEqual([points[0], points.at(-1)]);
  });
});

test('unseen alerts sort before seen alerts, and shares last', () => {
  const watches = [
    buildWatch({ id: 'share' }),
    buildWatch({ id: 'seenSos', kind: 'panic', seenAt: '2027-03-15T12:00Z' }),
    buildWatch({ id: 'trip', kind: 'trip' }),
    buildWatch({ id: 'sos', kind: 'panic' }),
  ];

  expect(sortByUrgency(watches).map(({ id }) => id)).toEqual([
    'sos',
    'trip',
    'seenSos',
    'share',
  ]);
});

test.each([
  [{ heading: 350 }, 'Heading north'],
  [{ heading: 225 }, 'Heading south-west'],
  [{ heading: null }, ''],
  [{ heading: 90, speed: 0 }, ''],
])('the movement of %j is "%s"', (fields, expectedText) => {
  const context = {
    isStale: false,
    userPosition: null,
    units: 'metric',
  } as const;

  expect(describeMovement(buildLocationPoint(fields), context)).toBe(
    expectedText
  );
});
