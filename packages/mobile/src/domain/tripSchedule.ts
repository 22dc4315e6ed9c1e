// The departure and the expected arrival of a trip that is being planned.

import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { formatClockTime } from './formatting';

/** A null time has not been chosen. */
export interface ChosenTimes {
  departAt: Date | null;
  arriveAt: Date | null;
}

export interface TripSchedule {
  departAt: Date;
  leavesNow: boolean;
  /** Null if none was chosen and there is no route to suggest one. */
  arriveAt: Date | null;
}

const DAY_NAMES: Record<number, string | undefined> = {
  [-1]: 'yesterday',
  1: 'tomorrow',
};

/** A departure that has passed, or is less than a minute away, means now. */
export function getTripSchedule(
  chosenTimes: ChosenTimes,
  travelSeconds: number | undefined,
  now: Date
): TripSchedule {
  const laterDeparture =
    chosenTimes.departAt && chosenTimes.departAt >= addMinutes(now, 1)
      ? chosenTimes.departAt
      : null;
  const departAt = laterDeparture ?? now;
  const suggestedArrival =
    travelSeconds === undefined
      ? null
      : roundToNearestMinutes(
          addSeconds(departAt, Math.max(travelSeconds, 60)),
          { roundingMethod: 'ceil' }
        );
  return {
    departAt,
    leavesNow: laterDeparture === null,
    arriveAt: chosenTimes.arriveAt ?? suggestedArrival,
  };
}

/** Returns "22:45" for today, and else "22:45 tomorrow" or "22:45 on 18 Mar". */
export function formatTimeWithDay(time: string | Date, nowMs: number): string {
  const dayOffset = differenceInCalendarDays(time, nowMs);
  if (dayOffset === 0) return formatClockTime(time);
  const date = new Date(time).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
  });
  return `${formatClockTime(time)} ${DAY_NAMES[dayOffset] ?? `on ${date}`}`;
}

/** A chosen arrival moves with the departure, which keeps the travel time. */
export function moveDeparture(
  chosenTimes: ChosenTimes,
  departAt: Date | null,
  now: Date
): ChosenTimes {
  const { arriveAt } = chosenTimes;
  const getDeparture = (times: ChosenTimes) =>
    startOfMinute(getTripSchedule(times, undefined, now).departAt);
  const shiftMinutes = differenceInMinutes(
    getDeparture({ departAt, arriveAt }),
    getDeparture(chosenTimes)
  );
  return { departAt, arriveAt: arriveAt && addMinutes(arriveAt, shiftMinutes) };
}
