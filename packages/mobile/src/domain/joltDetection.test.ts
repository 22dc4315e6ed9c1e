import { createRuler, getDistanceMeters, toCoordinates } from './geometry';
import {
  detectJolts,
  getJoltFindings,
  INITIAL_JOLT_STATE,
} from './joltDetection';
import { NO_FINDINGS } from './joltDetectionEvents';
import type { LocationFix } from './locationFix';

type Vector = number[];

const SAMPLE_INTERVAL_MS = 20;
const FLAT = [0, 0, 1];
const UPRIGHT = [0, 1, 0];

function getPosition(northMeters: number) {
  return toCoordinates(
    createRuler(43.73).offset([7.42, 43.73], 0, northMeters)
  );
}

function holdVector(vector: Vector, durationMs: number): Vector[] {
  return Array(durationMs / SAMPLE_INTERVAL_MS).fill(vector);
}

function createRest(durationMs = 3000, gravity = FLAT) {
  return holdVector(gravity, durationMs);
}

function createJolt(peakG: number, gravity = FLAT) {
  return [gravity.map(component => component * peakG)];
}

function createBump(amplitudeG: number) {
  return Array.from({ length: 16 }, (_, index) => [
    0,
    0,
    index % 2 === 0 ? 1 + amplitudeG : 1 - amplitudeG,
  ]);
}

/** Drives north with one fix per second. */
function simulateDrive(
  sections: Vector[][],
  speedKmh = 30,
  fixChanges: Partial<LocationFix> = {}
) {
  const speedMetersPerSecond = speedKmh / 3.6;
  const state = sections.flat().reduce((previousState, [xG, yG, zG], index) => {
    const timestampMs = index * SAMPLE_INTERVAL_MS;
    const fixSeconds = Math.floor(timestampMs / 1000);
    const fix = {
      ...getPosition(fixSeconds * speedMetersPerSecond),
      timestampMs: fixSeconds * 1000,
      speedMetersPerSecond,
      headingDegrees: 0,
      accuracyMeters: 5,
      ...fixChanges,
    };
    return detectJolts(previousState, { timestampMs, xG, yG, zG }, fix);
  }, INITIAL_JOLT_STATE);
  return getJoltFindings(state);
}

describe('jolts', () => {
  test.each([
    ['flat on Android', FLAT],
    ['flat on iOS', [0, 0, -1]],
    ['upright', UPRIGHT],
    ['tilted', [0.48, -0.6, 0.64]],
  ])('2.2 g at 30 km/h is one jolt with the phone %s', (_name, gravity) => {
    const rest = createRest(3000, gravity);

    expect(simulateDrive([rest, createJolt(2.2, gravity), rest])).toEqual({
      jolts: [
        expect.objectContaining({
          peakG: expect.closeTo(2.2),
          speedKmh: expect.closeTo(30),
        }),
      ],
      bumps: [],
    });
  });

  test.each([
    [1.8, 15, 1],
    [1.79, 30, 0],
    [2.2, 14.9, 0],
  ])('%p g at %p km/h gives %i jolts', (peakG, speedKmh, expectedCount) => {
    const { jolts } = simulateDrive(
      [createRest(), createJolt(peakG)],
      speedKmh
    );

    expect(jolts).toHaveLength(expectedCount);
  });

  test('a horizontal shock is not a jolt', () => {
    const findings = simulateDrive([createRest(), [[2.5, 0, 1]], createRest()]);

    expect(findings).toEqual(NO_FINDINGS);
  });

  test.each([
    [1800, [2.6]],
    [2200, [2, 2.6]],
  ])(
    'jolts %i ms apart at 10 m/s leave the peaks %p',
    (intervalMs, expectedPeaks) => {
      const { jolts } = simulateDrive(
        [createRest(), createJolt(2), createRest(intervalMs), createJolt(2.6)],
        36
      );

      expect(jolts.map(jolt => jolt.peakG)).toEqual(
        expectedPeaks.map(peakG => expect.closeTo(peakG))
      );
    }
  );

  test('a jolt between two fixes is located where the car was', () => {
    const { jolts } = simulateDrive([createRest(3900), createJolt(2.2)], 108);

    expect(getDistanceMeters(jolts[0], getPosition(117))).toBeLessThan(1);
  });

  test.each([
    ['an unknown speed', { speedMetersPerSecond: null }],
    ['an outdated fix', { timestampMs: -3000 }],
  ])('nothing is logged with %s', (_name, fixChanges) => {
    const sections = [createRest(), createJolt(2.2)];

    expect(simulateDrive(sections, 30, fixChanges)).toEqual(NO_FINDINGS);
  });

  test.each([NaN, 0])('detection continues after a first sample of %p', zG => {
    const sections = [[[0, 0, zG]], createRest(), createJolt(2.2)];

    expect(simulateDrive(sections).jolts).toHaveLength(1);
  });
});

describe('phone handling', () => {
  test('picking the phone up is not a jolt', () => {
    const sections = [createRest(), createJolt(2.2), createRest(3000, UPRIGHT)];

    expect(simulateDrive(sections)).toEqual(NO_FINDINGS);
  });

  test('putting the phone down is not a jolt', () => {
    const sections = [
      createRest(3000, UPRIGHT),
      createRest(2000),
      createJolt(3),
      createRest(),
    ];

    expect(simulateDrive(sections)).toEqual(NO_FINDINGS);
  });

  test('dropping the phone is not a jolt', () => {
    const fall = holdVector([0, 0, 0], 240);

    const sections = [createRest(), fall, createJolt(4), createRest()];

    expect(simulateDrive(sections)).toEqual(NO_FINDINGS);
  });

  test('jolts before and after handling are kept', () => {
    const { jolts } = simulateDrive([
      createRest(),
      createJolt(2.2),
      createRest(),
      createRest(8000, UPRIGHT),
      createJolt(2.2, UPRIGHT),
    ]);

    expect(jolts).toHaveLength(2);
  });

  test('hard braking is not handling', () => {
    const braking = holdVector([0, 0.5, 1], 1000);

    const sections = [createRest(), braking, [[0, 0.5, 2.2]], braking];

    expect(simulateDrive(sections).jolts).toHaveLength(1);
  });
});

describe('bumps', () => {
  test.each([
    [0.15, 30, 1],
    [0.08, 30, 0],
    [0.15, 90, 0],
    [0.5, 14, 0],
  ])(
    'vibration of %p g at %i km/h gives %i bumps',
    (amplitudeG, speedKmh, expectedCount) => {
      const sections = [createRest(), createBump(amplitudeG), createRest()];

      const { bumps } = simulateDrive(sections, speedKmh);

      expect(bumps).toHaveLength(expectedCount);
    }
  );

  test('a uniformly rough road gives bumps only where it begins', () => {
    const roughRoad = Array(200).fill(createBump(0.2)).flat();

    const { bumps } = simulateDrive([roughRoad]);

    expect(Math.max(...bumps.map(bump => bump.timestampMs))).toBeLessThan(5000);
  });

  test('only the five strongest of a drive are kept', () => {
    const sections = [0.3, 0.7, 0.2, 0.5, 0.25, 0.6, 0.4].flatMap(
      amplitudeG => [createRest(), createBump(amplitudeG)]
    );

    const { bumps } = simulateDrive(sections);

    expect(bumps.map(bump => bump.peakG)).toEqual(
      [1.7, 1.6, 1.5, 1.4, 1.3].map(peakG => expect.closeTo(peakG))
    );
  });

  test('a bump within 20 m of a jolt is part of that jolt', () => {
    const findings = simulateDrive([
      createRest(),
      createBump(0.5),
      createRest(1800),
      createJolt(2.2),
    ]);

    expect([findings.jolts.length, findings.bumps.length]).toEqual([1, 0]);
  });
});
