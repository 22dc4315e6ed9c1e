import {
  buildRoute,
  buildStep,
  getOffsetPoint as at,
  ROUTE_END,
  ROUTE_START,
} from '../../dev/fakes/server/placeRoutes';
import { buildDrive } from '../../dev/testing/driving';
import { toPosition } from './geometry';
import { advanceGuidance, createGuidanceState } from './guidance';
import { createRouteIndex } from './routeIndex';

const CORNER = at(0, 600);

function replay(fixes, { route = buildRoute(), ...options } = {}) {
  const index = createRouteIndex(route);
  let state = createGuidanceState(index);
  const updates = fixes.map(fix => {
    const update = advanceGuidance(state, {
      fix,
      index,
      destination: ROUTE_END,
      isWalking: false,
      units: 'metric',
      canReroute: true,
      ...options,
    });
    state = update.state;
    return { ...update, fix };
  });
  return {
    updates,
    progress: state.progress,
    announcements: updates.flatMap(update => update.announcement ?? []),
    rerouteFixes: updates
      .filter(update => update.shouldReroute)
      .map(update => update.fix),
  };
}

function buildStop(point, seconds, overrides = {}) {
  return Array.from({ length: seconds }, (_, second) => ({
    ...point,
    timestampMs: Date.now() + second * 1000,
    speedMetersPerSecond: 0,
    headingDegrees: null,
    accuracyMeters: 5,
    ...overrides,
  }));
}

/** A route with a maneuver at each of `points`. */
function buildRouteThrough(points, middleSteps) {
  const [depart, , arrive] = buildRoute().steps;
  return buildRoute({
    geometry: points.map(toPosition),
    steps: [depart, ...middleSteps.map(buildStep), arrive].map(
      (step, startIndex) => ({ ...step, startIndex })
    ),
  });
}

describe('progress', () => {
  test('measures the distance to the next maneuver and to the end', () => {
    const { progress } = replay(buildDrive([ROUTE_START, at(0, 200)]));

    expect(progress.metersToManeuver).toBeCloseTo(400, 0);
    expect(progress.remainingMeters).toBeCloseTo(800, 0);
  });

  test('the remaining time is the rest of this step plus the later steps', () => {
    const { progress } = replay(buildDrive([ROUTE_START, at(0, 300)]));

    expect(progress.remainingSeconds).toBeCloseTo(90 + 120, 0);
  });

  test('the next step follows once the turn is made', () => {
    const { progress } = replay(buildDrive([ROUTE_START, CORNER, at(30, 600)]));

    expect(progress.nextStepIndex).toBe(2);
    expect(progress.headingDegrees).toBeCloseTo(90, 0);
  });

  test('a fix beside the road is shown on the road', () => {
    const { progress } = replay(buildDrive([at(15, 0), at(15, 100)]));

    expect(progress.position.lng).toBeCloseTo(ROUTE_START.lng, 7);
  });

  test('noise does not move the position backwards', () => {
    const { progress } = replay([
      ...buildDrive([ROUTE_START, at(0, 100)]),
      ...buildStop(at(0, 85), 5),
    ]);

    expect(progress.travelledMeters).toBeCloseTo(100, 0);
  });

  test('one stray fix on a later street skips no step', () => {
    const { progress } = replay([
      ...buildDrive([ROUTE_START, at(0, 100)]),
      ...buildStop(at(200, 600), 1),
    ]);

    expect(progress).toMatchObject({ nextStepIndex: 1, isOffRoute: false });
  });

  test('guidance picks up after a tunnel without a reroute', () => {
    const { progress, rerouteFixes } = replay([
      ...buildDrive([ROUTE_START, at(0, 100)]),
      ...buildDrive([at(100, 600), at(150, 600)]),
    ]);

    expect(progress.travelledMeters).toBeCloseTo(750, 0);
    expect(rerouteFixes).toEqual([]);
  });

  test('a fix nearer to the other leg of a hairpin stays on its own leg', () => {
    const route = buildRouteThrough(
      [ROUTE_START, at(0, 200), at(15, 200), at(15, 0)],
      [{ instruction: 'Turn right' }, { instruction: 'Turn right again' }]
    );

    const { progress } = replay(buildDrive([at(11, 0), at(11, 180)]), {
      route,
    });

    expect(progress.travelledMeters).toBeCloseTo(180, 0);
  });

  test('a roundabout stays current after its entry', () => {
    const route = buildRouteThrough(
      [ROUTE_START, CORNER, ROUTE_END],
      [{ instruction: 'Take the 2nd exit', roundaboutExitNumber: 2 }]
    );

    const { progress } = replay(
      buildDrive([ROUTE_START, CORNER, at(30, 600)]),
      { route }
    );

    expect(progress).toMatchObject({ nextStepIndex: 1, metersToManeuver: 0 });
  });

  test('an inaccurate fix is ignored', () => {
    const { progress } = replay(
      buildStop(at(500, 0), 10, { accuracyMeters: 400 })
    );

    expect(progress).toMatchObject({ travelledMeters: 0, isOffRoute: false });
  });
});

describe('arrival', () => {
  test('a round trip does not arrive at its start', () => {
    const route = buildRouteThrough(
      [ROUTE_START, at(0, 300), at(100, 300), at(10, 0)],
      [{ instruction: 'Turn right' }, { instruction: 'Turn sharp right' }]
    );

    const { progress } = replay(buildStop(at(8, 0), 30), {
      route,
      destination: at(10, 0),
    });

    expect(progress.hasArrived).toBe(false);
  });

  test('reaching the destination by another road is an arrival', () => {
    const { progress } = replay(buildDrive([at(400, 900), at(400, 620)]), {
      destination: at(400, 660),
    });

    expect(progress.hasArrived).toBe(true);
  });

  test('a route of no length arrives at once', () => {
    const route = buildRouteThrough([ROUTE_START, ROUTE_START], []);

    expect(
      replay(buildStop(ROUTE_START, 1), { route }).progress.hasArrived
    ).toBe(true);
  });
});

describe('voice', () => {
  test('a drive hears each instruction once, in order', () => {
    const { announcements } = replay(
      buildDrive([ROUTE_START, CORNER, ROUTE_END])
    );

    expect(announcements).toEqual([
      'Drive north on Rue Grimaldi. Continue for 600 metres',
      'In 200 metres, turn right onto Avenue d’Ostende',
      'Turn right onto Avenue d’Ostende',
      'In 200 metres, you will arrive at your destination',
      'You have arrived',
    ]);
  });

  test.each([
    { speedMetersPerSecond: 1.4, isWalking: true, expectedMeters: 12 },
    { speedMetersPerSecond: 10, isWalking: false, expectedMeters: 50 },
    { speedMetersPerSecond: 30, isWalking: false, expectedMeters: 150 },
  ])(
    'at $speedMetersPerSecond m/s the turn is spoken about $expectedMeters m before it',
    ({ speedMetersPerSecond, isWalking, expectedMeters }) => {
      const { updates } = replay(
        buildDrive([ROUTE_START, CORNER], speedMetersPerSecond),
        { isWalking }
      );

      const { state } = updates.find(update =>
        update.announcement?.startsWith('Turn right')
      );
      expect(expectedMeters - state.progress.metersToManeuver).toBeGreaterThan(
        -1
      );
      expect(expectedMeters - state.progress.metersToManeuver).toBeLessThan(
        speedMetersPerSecond + 1
      );
    }
  );

  test('stopping and starting before a turn repeats nothing', () => {
    const { announcements } = replay([
      ...buildDrive([ROUTE_START, at(0, 420)]),
      ...buildStop(at(0, 420), 20),
      ...buildDrive([at(0, 420), at(0, 500)]),
    ]);

    expect(announcements.filter(text => text.startsWith('In '))).toHaveLength(
      1
    );
  });

  test('two close turns are announced together', () => {
    const route = buildRouteThrough(
      [ROUTE_START, CORNER, at(40, 600), at(40, 900)],
      [{ instruction: 'Turn right' }, { instruction: 'Turn left' }]
    );

    const { announcements } = replay(buildDrive([ROUTE_START, CORNER]), {
      route,
    });

    expect(announcements).toContain('Turn right, then turn left');
  });

  test('imperial distances are spoken in feet', () => {
    const { announcements } = replay(buildDrive([ROUTE_START, CORNER]), {
      units: 'imperial',
    });

    expect(announcements).toContain(
      'In 700 feet, turn right onto Avenue d’Ostende'
    );
  });

  test('joining the route midway does not announce the departure', () => {
    const { announcements } = replay(buildDrive([at(0, 420), at(0, 480)]));

    expect(announcements).toEqual([
      'In 150 metres, turn right onto Avenue d’Ostende',
    ]);
  });
});

describe('rerouting', () => {
  test('a missed turn asks for a new route within 70 m', () => {
    const { rerouteFixes } = replay(buildDrive([ROUTE_START, at(0, 670)]));

    expect(rerouteFixes).toHaveLength(1);
  });

  test('driving the route the wrong way asks for a new route', () => {
    const { rerouteFixes } = replay([
      ...buildDrive([ROUTE_START, at(0, 200)]),
      ...buildDrive([at(0, 200), at(0, 170)]),
    ]);

    expect(rerouteFixes).toHaveLength(1);
  });

  test('parked 70 m off the route for 60 s makes one request', () => {
    const { rerouteFixes } = replay(buildStop(at(-70, 100), 60));

    expect(rerouteFixes).toHaveLength(1);
  });

  test('on an unmapped road the interval between requests doubles', () => {
    const { rerouteFixes } = replay(buildDrive([at(-100, 0), at(-900, 0)]));

    const seconds = rerouteFixes.map(
      fix => (fix.timestampMs - Date.now()) / 1000
    );
    expect(seconds).toEqual([2, 12, 32, 72]);
  });

  test('no request is made while rerouting is impossible', () => {
    const { rerouteFixes, progress } = replay(buildStop(at(-70, 100), 10), {
      canReroute: false,
    });

    expect(progress.isOffRoute).toBe(true);
    expect(rerouteFixes).toEqual([]);
  });
});
