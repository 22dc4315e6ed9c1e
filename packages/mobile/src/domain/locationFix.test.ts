import { deriveMotion } from './locationFix';

const previousFix = {
  lat: 43.73,
  lng: 7.42,
  timestampMs: 0,
  speedMetersPerSecond: null,
  headingDegrees: null,
  accuracyMeters: 5,
};
const fixToTheSouth = { ...previousFix, lat: 43.7299, timestampMs: 1000 };

test('derives an unknown heading from the previous fix', () => {
  expect(deriveMotion(previousFix, fixToTheSouth).headingDegrees).toBe(180);
});

test('derives an unknown speed from the previous fix', () => {
  const fix = deriveMotion(previousFix, fixToTheSouth);

  expect(fix.speedMetersPerSecond).toBeCloseTo(11.1, 1);
});

test('keeps a reported heading', () => {
  const fix = { ...fixToTheSouth, headingDegrees: 170 };

  expect(deriveMotion(previousFix, fix).headingDegrees).toBe(170);
});

test('derives no heading from movement within the accuracy', () => {
  const fix = { ...fixToTheSouth, accuracyMeters: 50 };

  expect(deriveMotion(previousFix, fix).headingDegrees).toBeNull();
});

test('derives nothing across a gap in reception', () => {
  const fix = { ...fixToTheSouth, timestampMs: 60_000 };

  expect(deriveMotion(previousFix, fix)).toEqual(fix);
});
