// A trip's status as its badge shows it.

import type { TripRecord } from './trip';

const STATUS_BADGES = {
  planned: { label: 'Planned', tone: 'neutral' },
  active: { label: 'On the way', tone: 'accent' },
  overdue: { label: 'Overdue', tone: 'danger' },
  alerted: { label: 'Missed check-in', tone: 'danger' },
  checkedIn: { label: 'Checked in', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
} as const;

export function describeTripStatus({ status }: Pick<TripRecord, 'status'>) {
  return STATUS_BADGES[status];
}
