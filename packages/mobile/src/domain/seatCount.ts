// Checks of typed seat counts. Each returns true, or the message for the field.

import { formatCount } from './formatting';

function isPositiveInteger(text: string): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) > 0;
}

export function validateSeatCount(
  text: string,
  maxSeatCount: number
): string | true {
  return (
    (isPositiveInteger(text) && Number(text) <= maxSeatCount) ||
    `Enter a number from 1 to ${maxSeatCount}.`
  );
}

export function validatePartySize(
  text: string,
  seatCount: number,
  seatsLeft = seatCount
): string | true {
  if (!isPositiveInteger(text)) return 'Enter how many people are coming.';
  if (Number(text) > seatCount)
    return `This tour has ${formatCount(seatCount, 'seat')}.`;
  if (Number(text) > seatsLeft)
    return `That date has ${formatCount(seatsLeft, 'seat')} left.`;
  return true;
}
