// The choices of Plan trip, with the route and the times that follow from them.

import { useState } from 'react';
import { DEFAULT_GRACE_MINUTES, getDeadline } from '../../../domain/trip';
import {
  getTripSchedule,
  moveDeparture,
  type ChosenTimes,
} from '../../../domain/tripSchedule';
import { useApproximateLocation } from '../../../hooks/useApproximateLocation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocationDescription } from '../../../hooks/useLocationDescription';
import type { SheetProps } from '../../../stores/homeSheet';
import { useRoutePreview } from '../route/useRoutePreview';
import { useContactSelection } from '../useContactSelection';

export type TripForm = ReturnType<typeof useTripForm>;

const CLOCK_INTERVAL_MS = 5000;

export function useTripForm(initialValues: SheetProps<'planTrip'>) {
  const [chosenOrigin, setOrigin] = useState(initialValues.origin);
  const [destination, setDestination] = useState(initialValues.destination);
  const [mode, setMode] = useState(initialValues.mode ?? 'drive');
  const [driverId, setDriverId] = useState(initialValues.driverId ?? null);
  const [graceMinutes, setGraceMinutes] = useState(DEFAULT_GRACE_MINUTES);
  const [chosenTimes, setChosenTimes] = useState<ChosenTimes>({
    departAt: null,
    arriveAt: null,
  });
  const contactSelection = useContactSelection('onTrip');

  const userLocation = useApproximateLocation();
  const description = useLocationDescription(userLocation).data;
  const locationName = description?.street ?? description?.name;
  const origin =
    chosenOrigin ??
    (userLocation && {
      ...userLocation,
      name: locationName ?? 'Starting point',
    });
  const preview = useRoutePreview({
    origin: chosenOrigin ?? userLocation,
    destination: destination ?? null,
    mode,
    initialKind: initialValues.routeKind,
  });

  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const getSchedule = (now: Date) =>
    getTripSchedule(chosenTimes, preview.selectedRoute?.durationSeconds, now);
  const schedule = getSchedule(new Date(nowMs));

  return {
    origin,
    setOrigin,
    destination,
    setDestination,
    mode,
    setMode,
    driverId,
    setDriverId,
    graceMinutes,
    setGraceMinutes,
    contactSelection,
    preview,
    nowMs,
    schedule,
    getSchedule,
    deadline: schedule.arriveAt && getDeadline(schedule.arriveAt, graceMinutes),
    setDeparture: (departAt: Date | null) =>
      setChosenTimes(times => moveDeparture(times, departAt, new Date())),
    setArrival: (arriveAt: Date) =>
      setChosenTimes(times => ({ ...times, arriveAt })),
  };
}
