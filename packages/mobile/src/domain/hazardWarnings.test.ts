import { createRuler, toCoordinates, type Coordinates } from './geometry';
import { evaluateWarnings, INITIAL_WARNING_STATE } from './hazardWarnings';
import { createWarningIndex, type CachedHazards } from './hazardWarningsIndex';
import type { LocationFix } from './locationFix';

function getPosition(northMeters: number, eastMeters = 0) {
  return toCoordinates(
    createRuler(43.73).offset([7.42, 43.73], eastMeters, northMeters)
  );
}

function createPothole(northMeters: number, eastMeters = 0) {
  return {
    id: `pothole-${northMeters}`,
    type: 'pothole' as const,
    ...getPosition(northMeters, eastMeters),
  };
}

function createHotspot(northMeters: number, eastMeters = 0) {
  return {
    id: 'hotspot',
    radiusMeters: 100,
    ...getPosition(northMeters, eastMeters),
  };
}

function createFix(
  northMeters: number,
  changes: Partial<LocationFix> = {}
): LocationFix {
  return {
    ...getPosition(northMeters),
    timestampMs: 0,
    speedMetersPerSecond: 10,
    headingDegrees: 0,
    accuracyMeters: 5,
    ...changes,
  };
}

function createNorthwardFixes(lengthMeters: number) {
  return Array.from({ length: lengthMeters / 10 }, (_, index) =>
    createFix(index * 10)
  );
}

interface Drive extends Partial<CachedHazards> {
  fixes?: LocationFix[];
  routePath?: Coordinates[];
  alertDistanceMeters?: number;
  isWalking?: boolean;
}

function simulateDrive({
  hazards = [],
  hotspots = [],
  fixes = [createFix(0)],
  routePath,
  alertDistanceMeters = 300,
  isWalking = false,
}: Drive) {
  const index = createWarningIndex({ hazards, hotspots }, routePath);
  let state = INITIAL_WARNING_STATE;
  const results = fixes.map(fix => {
    const input = { fix, index, alertDistanceMeters, isWalking };
    const result = evaluateWarnings(state, input);
    state = result.state;
    return result;
  });
  return {
    state,
    warnedIds: results
      .flatMap(result => result.newWarnings)
      .map(warning => warning.target.id),
    passedIds: results
      .flatMap(result => result.passedHazards)
      .map(hazard => hazard.id),
    upcomingWarning: results[results.length - 1].upcomingWarning,
  };
}

describe('new warnings', () => {
  test('a hazard 250 m ahead warns once on a drive that approaches it twice', () => {
    const fixes = [...createNorthwardFixes(800), ...createNorthwardFixes(800)];

    const drive = simulateDrive({ hazards: [createPothole(250)], fixes });

    expect(drive.warnedIds).toEqual(['pothole-250']);
  });

  test.each([
    [299, 300, 1],
    [301, 300, 0],
    [999, 1000, 1],
  ])(
    'a hazard %i m ahead with an alert distance of %i m gives %i warnings',
    (distanceMeters, alertDistanceMeters, expectedCount) => {
      const hazards = [createPothole(distanceMeters)];

      const drive = simulateDrive({ hazards, alertDistanceMeters });

      expect(drive.warnedIds).toHaveLength(expectedCount);
    }
  );

  test.each([
    [44, 1],
    [316, 1],
    [46, 0],
    [180, 0],
    [null, 0],
  ])(
    'a hazard to the north at heading %p gives %i warnings',
    (headingDegrees, expectedCount) => {
      const fixes = [createFix(0, { headingDegrees })];

      const drive = simulateDrive({ hazards: [createPothole(200)], fixes });

      expect(drive.warnedIds).toHaveLength(expectedCount);
    }
  );

  test('simultaneous warnings are sorted nearest first', () => {
    const hazards = [createPothole(200), createPothole(100)];

    expect(simulateDrive({ hazards }).warnedIds).toEqual([
      'pothole-100',
      'pothole-200',
    ]);
  });

  test('a hazard that is cached twice warns once', () => {
    const hazards = [createPothole(200), createPothole(200)];

    expect(simulateDrive({ hazards }).warnedIds).toHaveLength(1);
  });

  test('walking warns of a crash but not of a pothole', () => {
    const crash = { id: 'crash', type: 'crash' as const, ...getPosition(200) };

    const drive = simulateDrive({
      hazards: [createPothole(100), crash],
      isWalking: true,
    });

    expect(drive.warnedIds).toEqual(['crash']);
  });

  test('a hazard beyond the antimeridian warns', () => {
    const drive = simulateDrive({
      hazards: [{ id: 'a', type: 'other', lat: -16.8, lng: -179.999 }],
      fixes: [createFix(0, { lat: -16.8, lng: 179.999, headingDegrees: 90 })],
    });

    expect(drive.warnedIds).toEqual(['a']);
  });

  test('the alert distance of a hotspot is measured to its edge', () => {
    const drive = simulateDrive({ hotspots: [createHotspot(390)] });

    expect(drive.upcomingWarning?.distanceMeters).toBeCloseTo(290, 0);
  });

  test('a drive that starts inside a hotspot is warned of it', () => {
    const drive = simulateDrive({ hotspots: [createHotspot(-50)] });

    expect(drive.warnedIds).toEqual(['hotspot']);
  });

  test('a hotspot warns although a warned hazard has the same id', () => {
    const drive = simulateDrive({
      hazards: [{ ...createPothole(100), id: 'hotspot' }],
      hotspots: [createHotspot(600)],
      fixes: createNorthwardFixes(400),
    });

    expect(drive.warnedIds).toHaveLength(2);
  });
});

describe('while navigating', () => {
  const routePath = [getPosition(0), getPosition(1000)];

  test('only hazards on the route warn', () => {
    const hazards = [createPothole(200, 15), createPothole(250, 40)];

    expect(simulateDrive({ hazards, routePath }).warnedIds).toEqual([
      'pothole-200',
    ]);
  });

  test.each([
    [90, 1],
    [110, 0],
  ])(
    'a hotspot of 100 m radius %i m from the route gives %i warnings',
    (eastMeters, expectedCount) => {
      const hotspots = [createHotspot(300, eastMeters)];

      const drive = simulateDrive({ hotspots, routePath });

      expect(drive.warnedIds).toHaveLength(expectedCount);
    }
  );
});

describe('after a warning', () => {
  const hazards = [createPothole(255)];

  test('the upcoming distance counts down, also while the heading is unknown', () => {
    const fixes = [createFix(0), createFix(155, { headingDegrees: null })];

    const { upcomingWarning } = simulateDrive({ hazards, fixes });

    expect(upcomingWarning?.distanceMeters).toBeCloseTo(100, 0);
  });

  test('a hazard is not passed while it is still ahead', () => {
    const drive = simulateDrive({ hazards, fixes: createNorthwardFixes(260) });

    expect(drive.passedIds).toEqual([]);
  });

  test('a hazard is passed once and is then no longer upcoming', () => {
    const drive = simulateDrive({ hazards, fixes: createNorthwardFixes(300) });

    expect(drive.passedIds).toEqual(['pothole-255']);
    expect(drive.upcomingWarning).toBeNull();
  });

  test('a hazard is passed between two distant fixes', () => {
    const fixes = [createFix(200), createFix(320)];

    expect(simulateDrive({ hazards, fixes }).passedIds).toHaveLength(1);
  });

  test('a warned hazard on a parallel street is not passed', () => {
    const drive = simulateDrive({
      hazards: [createPothole(250, 60)],
      fixes: createNorthwardFixes(800),
    });

    expect(drive).toMatchObject({ warnedIds: ['pothole-250'], passedIds: [] });
  });

  test('a hotspot is never reported as passed', () => {
    const drive = simulateDrive({
      hotspots: [createHotspot(300)],
      fixes: createNorthwardFixes(800),
    });

    expect(drive).toMatchObject({ warnedIds: ['hotspot'], passedIds: [] });
  });

  test('a hazard that left the cache is no longer upcoming', () => {
    const result = evaluateWarnings(simulateDrive({ hazards }).state, {
      fix: createFix(10),
      index: createWarningIndex({ hazards: [], hotspots: [] }),
      alertDistanceMeters: 300,
      isWalking: false,
    });

    expect(result.upcomingWarning).toBeNull();
  });
});
