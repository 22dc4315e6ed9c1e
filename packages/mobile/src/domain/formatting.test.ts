import {
  formatAge,
  formatCoordinates,
  formatDistance,
  formatList,
  formatSpeed,
  formatSpokenDistance,
  formatTravelTime,
  getInitials,
} from './formatting';

test.each([
  [243, 'metric', '240 m'],
  [996, 'metric', '1 km'],
  [2540, 'metric', '2.5 km'],
  [25_400, 'metric', '25 km'],
  [100, 'imperial', '330 ft'],
  [2414, 'imperial', '1.5 mi'],
] as const)('formats %d m in %s units as %s', (meters, units, expected) => {
  expect(formatDistance(meters, units)).toBe(expected);
});

test('spells out the unit of a spoken distance', () => {
  expect(formatSpokenDistance(1000, 'metric')).toBe('1 kilometre');
});

test('converts speed to miles per hour', () => {
  expect(formatSpeed(13.4, 'imperial')).toBe('30 mph');
});

test.each([
  [10, '1 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('formats a travel time of %d s as %s', (seconds, expected) => {
  expect(formatTravelTime(seconds)).toBe(expected);
});

test.each([
  [-5000, '0 s'],
  [125_000, '2 min'],
  [3 * 86_400_000, '3 days'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(0, ageMs)).toBe(expected);
});

test('names the hemispheres of coordinates', () => {
  expect(formatCoordinates({ lat: 18, lng: -76.8 })).toBe(
    '18.00000 N, 76.80000 W'
  );
});

test('joins a list with commas and "and"', () => {
  expect(formatList(['Ana', 'Ben', 'Cy'])).toBe('Ana, Ben and Cy');
});

test('takes the first and last initials of a long name', () => {
  expect(getInitials('élodie de la Tour')).toBe('ÉT');
});
