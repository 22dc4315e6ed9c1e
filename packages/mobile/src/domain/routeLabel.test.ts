import { getOffsetPoint as at } from '../../dev/fakes/server/placeRoutes';
import { getDistanceMeters, toPosition } from './geometry';
import { findLabelPlacement } from './routeLabel';

const DIRECT_PATH = [at(0, 0), at(0, 1000)].map(toPosition);
const EASTERN_PATH = [at(0, 0), at(0, 700), at(200, 850), at(0, 1000)].map(
  toPosition
);

test('a label lies where its route differs from the other', () => {
  const { point } = findLabelPlacement(EASTERN_PATH, DIRECT_PATH, []);

  expect(getDistanceMeters(point, at(200, 850))).toBeLessThan(50);
});

test('the labels of two routes face away from each other', () => {
  expect(findLabelPlacement(EASTERN_PATH, DIRECT_PATH, []).side).toBe('east');
  expect(findLabelPlacement(DIRECT_PATH, EASTERN_PATH, []).side).toBe('west');
});

test('a label keeps away from a pin in the middle of its route', () => {
  const { point } = findLabelPlacement(DIRECT_PATH, undefined, [at(0, 500)]);

  expect(getDistanceMeters(point, at(0, 500))).toBeGreaterThan(150);
});
