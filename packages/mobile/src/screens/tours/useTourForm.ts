import { useForm } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { useOwnDriverProfile } from '../../hooks/useDriver';
import { useEditorSubmit } from '../../hooks/useEditorSubmit';
import { saveTour, type Tour, type TourCover } from '../../services/api/tours';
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
    saveValues: values =>
      saveTour(http, tour?.id, { ...values, seats: Number(values.seats) }),
    changedResources: TOUR_RESOURCES,
    confirmation: tour ? 'Your tour is saved.' : 'Your tour is published.',
  });
  return { control: form.control, submission };
}
