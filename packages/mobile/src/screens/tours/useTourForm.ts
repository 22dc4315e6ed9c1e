import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { useOwnDriverProfile } from '../../hooks/useDriver';
import { useEditorSubmit } from '../../hooks/useEditorSubmit';
import {
  createTour,
  updateTour,
  type Tour,
  type TourCover,
} from '../../services/api/tours';
import { TOUR_RESOURCES } from './useTourQueries';

export interface TourValues {
  cover: TourCover;
  title: string;
  priceText: string;
  dates: string[];
  seats: string;
  area: string;
  description: string;
}

/** A new tour starts with the seats and the area of the driver profile. */
export function useTourForm(tour: Tour | undefined) {
  const { http } = useServices();
  const profile = useOwnDriverProfile().data;
  // One id for every attempt, so that a retry after a timeout publishes one tour.
  const [newTourId] = useState(() => createUuid());
  const form = useForm<TourValues>({
    defaultValues: {
      cover: tour?.cover ?? 'coast-road',
      title: tour?.title ?? '',
      priceText: tour?.priceText ?? '',
      dates: tour?.upcomingDates.map(({ date }) => date) ?? [],
      seats: (tour ?? profile)?.seats.toString() ?? '',
      area: (tour ?? profile)?.area ?? '',
      description: tour?.description ?? '',
    },
  });
  const submission = useEditorSubmit(form, {
    saveValues: values => {
      const request = { ...values, seats: Number(values.seats) };
      return tour
        ? updateTour(http, tour.id, request)
        : createTour(http, { ...request, id: newTourId });
    },
    changedResources: TOUR_RESOURCES,
    confirmation: tour ? 'Your tour is saved.' : 'Your tour is published.',
  });
  return { control: form.control, submission };
}
