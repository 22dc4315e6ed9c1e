import { NO_HAZARDS } from '../../dev/fakes/server/placeRoutes';
import { formatExtraTime, formatHazardCounts } from './routeComparison';

test('hazard counts name only the kinds that occur', () => {
  const counts = { ...NO_HAZARDS, potholeCount: 3, hotspotCount: 1 };

  expect(formatHazardCounts(counts)).toBe('3 potholes and 1 crash hotspot');
});

test.each([
  { seconds: 298, fastestSeconds: 188, expected: '+2 min' },
  { seconds: 215, fastestSeconds: 205, expected: '+1 min' },
  { seconds: 200, fastestSeconds: 188, expected: 'Same time' },
])(
  '$seconds s against $fastestSeconds s is "$expected"',
  ({ seconds, fastestSeconds, expected }) => {
    expect(formatExtraTime(seconds, fastestSeconds)).toBe(expected);
  }
);
