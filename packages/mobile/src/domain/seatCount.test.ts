import { validatePartySize, validateSeatCount } from './seatCount';

test.each(['1', '100', ' 7 ', '07'])('seat count %p is valid', text => {
  expect(validateSeatCount(text, 100)).toBe(true);
});

test.each(['', '0', '101', '-1', '2.5', '1e1', 'four'])(
  'seat count %p is invalid',
  text => {
    expect(validateSeatCount(text, 100)).toBe('Enter a number from 1 to 100.');
  }
);

test.each([
  ['16', true],
  ['17', 'That date has 16 seats left.'],
  ['31', 'This tour has 30 seats.'],
  ['0', 'Enter how many people are coming.'],
])('party size %p with 16 of 30 seats left gives %p', (text, expected) => {
  expect(validatePartySize(text, 30, 16)).toBe(expected);
});
