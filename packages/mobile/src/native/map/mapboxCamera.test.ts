import { toFitStop, toMoveStop } from './mapboxCamera';

const TRANSITION = {
  padding: { top: 100, right: 88, bottom: 300, left: 40 },
  durationMs: 600,
};
const MAP_WIDTH = 390;

test('a centre is sent as longitude, latitude', () => {
  expect(
    toMoveStop({ center: { lat: 43.73, lng: 7.42 } }, TRANSITION)
      .centerCoordinate
  ).toEqual([7.42, 43.73]);
});

test.each([
  [{ durationMs: 0 }, 'none'],
  [{ easing: 'linear' }, 'linearTo'],
  [{}, 'easeTo'],
] as const)('the transition %j animates with %s', (overrides, expectedMode) => {
  expect(toMoveStop({}, { ...TRANSITION, ...overrides }).animationMode).toBe(
    expectedMode
  );
});

test('wide bounds are fitted unchanged, north up and untilted', () => {
  const bounds = { west: 7.4, south: 43.72, east: 7.44, north: 43.75 };

  expect(toFitStop(bounds, TRANSITION, MAP_WIDTH)).toMatchObject({
    bounds: { sw: [7.4, 43.72], ne: [7.44, 43.75] },
    heading: 0,
    pitch: 0,
  });
});

test('a single point is fitted at zoom 17', () => {
  const point = { west: 7.42, south: 43.73, east: 7.42, north: 43.73 };

  const { sw, ne } = toFitStop(point, TRANSITION, MAP_WIDTH).bounds!;

  const worldWidth = ((MAP_WIDTH - 88 - 40) * 360) / (ne[0] - sw[0]);
  expect(Math.log2(worldWidth / 512)).toBeCloseTo(17);
});
