import {
  addTourDate,
  canCancelBooking,
  chooseBookableDate,
  describeBookingStatus,
  formatTourDate,
} from './tour';

const DATES = [
  { date: '2027-03-20', seatsLeft: 0 },
  { date: '2027-03-21', seatsLeft: 3 },
  { date: '2027-03-22', seatsLeft: 8 },
];

test.each([
  ['2027-06-12', 'Sat 12 Jun'],
  ['2028-01-01', 'Sat 1 Jan 2028'],
])('%s reads as %s', (date, expected) => {
  expect(formatTourDate(date)).toBe(expected);
});

test('an added date is the local calendar day, in order', () => {
  expect(addTourDate(['2027-03-22'], new Date(2027, 2, 20, 23, 59))).toEqual([
    '2027-03-20',
    '2027-03-22',
  ]);
});

test('a date added twice is listed once', () => {
  expect(addTourDate(['2027-03-20'], new Date(2027, 2, 20))).toHaveLength(1);
});

test.each([
  [undefined, '2027-03-21'],
  ['2027-03-20', '2027-03-21'],
  ['2027-03-22', '2027-03-22'],
])('preferred date %s selects %s', (preferredDate, expected) => {
  expect(chooseBookableDate(DATES, preferredDate).date).toBe(expected);
});

test.each([
  ['requested', false, true],
  ['accepted', false, true],
  ['accepted', true, false],
  ['declined', false, false],
  ['cancelled', false, false],
])('status=%s isPast=%s can be cancelled: %s', (status, isPast, expected) => {
  expect(canCancelBooking({ status, isPast })).toBe(expected);
});

test.each([
  [{ status: 'requested', isPast: true }, 'Not answered'],
  [{ status: 'cancelled', tour: { withdrawn: true } }, 'Tour withdrawn'],
])('booking %j is labelled %s', (booking, expected) => {
  expect(describeBookingStatus(booking).label).toBe(expected);
});
