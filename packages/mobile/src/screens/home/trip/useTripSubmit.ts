// Checks Plan trip's choices and permissions, then starts or saves the trip.

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../../context/ServicesContext';
import { tripPlanSchema, type TripPlan } from '../../../domain/trip';
import {
  formatTimeWithDay,
  type TripSchedule,
} from '../../../domain/tripSchedule';
import { useTripPermissions } from '../../../hooks/useTripPermissions';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { tripErrorMessages } from '../../../services/api/errorMessages/trips';
import type { TripForm } from './useTripForm';

function findValidationError(
  { origin }: TripForm,
  { departAt, arriveAt }: TripSchedule
): string | undefined {
  if (!origin) return 'Choose where you start. Your position isn’t known.';
  if (!arriveAt) return 'Set when you expect to arrive.';
  if (arriveAt <= departAt) return tripErrorMessages.arrival_before_departure;
  return undefined;
}

function buildPlan(form: TripForm, schedule: TripSchedule): TripPlan {
  return tripPlanSchema.parse({
    id: createUuid(),
    origin: form.origin,
    destination: form.destination,
    mode: form.mode,
    departAt: schedule.departAt.toISOString(),
    expectedArriveAt: schedule.arriveAt?.toISOString(),
    graceMinutes: form.graceMinutes,
    contactIds: form.contactSelection.selectedContacts.map(({ id }) => id),
    driverId: form.driverId,
  });
}

interface TripSubmitHandlers {
  onChooseContacts: () => void;
  onSaved: () => void;
}

export function useTripSubmit(
  form: TripForm,
  { onChooseContacts, onSaved }: TripSubmitHandlers
) {
  const { feedback, trips } = useServices();
  const ensurePermissions = useTripPermissions();
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);

  const mutation = useMutation({
    async mutationFn(schedule: TripSchedule) {
      const plan = buildPlan(form, schedule);
      if (schedule.leavesNow) {
        return trips.startNewTrip(plan, form.preview.selectedRoute);
      }
      await trips.saveTrip(plan);
      const departure = formatTimeWithDay(plan.departAt, Date.now());
      feedback.showToast('success', `Trip saved. Start it at ${departure}.`);
      onSaved();
    },
  });

  async function confirmContacts(): Promise<boolean> {
    const { selectedContacts } = form.contactSelection;
    if (selectedContacts.some(({ isReady }) => isReady)) return true;
    const answer = await feedback.showDialog({
      title: 'No contact can be alerted',
      message:
        'If you miss your check-in, Waykeep has nobody that it can be sure to reach.',
      options: [
        { label: 'Choose contacts', value: 'choose', variant: 'primary' },
        { label: 'Continue anyway', value: 'continue' },
      ],
    });
    if (answer === 'choose') onChooseContacts();
    return answer === 'continue';
  }

  async function submitTrip(): Promise<void> {
    mutation.reset();
    if (!(await ensurePermissions())) return;
    setHasTriedSubmit(true);
    if (findValidationError(form, form.getSchedule(new Date()))) return;
    if (await confirmContacts()) mutation.mutate(form.getSchedule(new Date()));
  }

  const validationError = hasTriedSubmit
    ? findValidationError(form, form.schedule)
    : undefined;
  return {
    submitTrip,
    isSubmitting: mutation.isPending,
    errorMessage:
      validationError ??
      (mutation.error ? getErrorMessage(mutation.error) : undefined),
  };
}
