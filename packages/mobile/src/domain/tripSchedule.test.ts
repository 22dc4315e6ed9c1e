import { addDays } from 'date-fns/addDays';
import { formatClockTime } from './formatting';
import {
  formatTimeWithDay,
  getTripSchedule,
  moveDeparture,
} from './tripSchedule';

const toDate = (time: string) => new Date(`2027-03-15T${time}Z`);

const NOW = toDate('12:00:20');
const NO_CHOICE = { departAt: null, arriveAt: null };

test('the suggested arrival is the route’s, rounded up to a minute', () => {
  expect(getTripSchedule(NO_CHOICE, 600, NOW).arriveAt).toEqual(
    toDate('12:11:00')
  );
});

test('the suggestion follows a later departure', () => {
  const times = { ...NO_CHOICE, departAt: toDate('15:00:00') };

  expect(getTripSchedule(times, 600, NOW)).toMatchObject({
    leavesNow: false,
    arriveAt: toDate('15:10:00'),
  });
});

test('without a route, no arrival is suggested', () => {
  expect(getTripSchedule(NO_CHOICE, undefined, NOW).arriveAt).toBeNull();
});

test('a chosen arrival replaces the suggestion', () => {
  const times = { ...NO_CHOICE, arriveAt: toDate('12:02:00') };

  expect(getTripSchedule(times, 600, NOW).arriveAt).toEqual(times.arriveAt);
});

test('a departure that has passed means now', () => {
  const times = { ...NO_CHOICE, departAt: toDate('11:30:00') };

  expect(getTripSchedule(times, 600, NOW)).toMatchObject({
    leavesNow: true,
    departAt: NOW,
  });
});

test('a chosen arrival moves with the departure', () => {
  const times = { ...NO_CHOICE, arriveAt: toDate('12:45:00') };

  expect(moveDeparture(times, toDate('14:00:00'), NOW).arriveAt).toEqual(
    toDate('14:45:00')
  );
});

test.each([
  [0, ''],
  [1, ' tomorrow'],
  [-1, ' yesterday'],
])('a time %d days away ends with "%s"', (dayOffset, expectedSuffix) => {
  const time = addDays(NOW, dayOffset);

  expect(formatTimeWithDay(time, NOW.getTime())).toBe(
    formatClockTime(time) + expectedSuffix
  );
});
