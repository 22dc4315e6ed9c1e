import { decodePolyline } from './polyline';

test('a polyline of six decimal places gives longitude first', () => {
  expect(decodePolyline('_izlhA~rlgdF_{geC~ywl@')).toEqual([
    [-120.2, 38.5],
    [-120.95, 40.7],
  ]);
});
