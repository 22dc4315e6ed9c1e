// Requests a booking: the date, the party size and the pickup point.

import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { FormTextField } from '../../components/controls/FormTextField';
import { ListRow } from '../../components/controls/ListRow';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { TourCoverImage } from '../../components/listings/TourCoverImage';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../context/ServicesContext';
import { requireText } from '../../domain/fieldRules';
import { validatePartySize } from '../../domain/seatCount';
import { useEditorSubmit } from '../../hooks/useEditorSubmit';
import { requestBooking } from '../../services/api/bookings';
import { fieldLimits } from '../../services/api/generated/fieldLimits';
import type { Tour } from '../../services/api/tours';
import { TourDateSection } from './TourDateSection';
import { TOUR_RESOURCES, useTour } from './useTourQueries';

export function BookTourScreen({
  route,
}: StaticScreenProps<{ tour: Tour; date: string }>) {
  const navigation = useNavigation();
  const { http } = useServices();
  const tour = useTour(route.params.tour.id).data ?? route.params.tour;
  // One id for every attempt, so that a retry after a timeout books only once.
  const [bookingId] = useState(() => createUuid());
  const form = useForm({
    defaultValues: { date: route.params.date, partySize: '', pickup: '' },
  });
  const { field: dateField, fieldState: dateState } = useController({
    control: form.control,
    name: 'date',
    rules: { deps: 'partySize' },
  });
  const submission = useEditorSubmit(form, {
    saveValues: values =>
      requestBooking(http, {
        ...values,
        id: bookingId,
        tourId: tour.id,
        partySize: Number(values.partySize),
      }),
    changedResources: TOUR_RESOURCES,
    confirmation: 'Request sent. The answer will appear here.',
    closeAction: StackActions.replace('MyBookings'),
  });

  const getSeatsLeft = (date: string) =>
    tour.upcomingDates.find(tourDate => tourDate.date === date)?.seatsLeft;

  return (
    <Screen
      back={{ onPress: navigation.goBack }}
      title="Book"
      footer={<SubmitFooter label="Request booking" {...submission} />}
    >
      <RowGroup>
        <ListRow
          title={tour.title}
          subtitle={`${tour.priceText} · ${tour.operator.displayName}`}
          leading={<TourCoverImage cover={tour.cover} thumbnailSize={52} />}
        />
      </RowGroup>
      <TourDateSection
        dates={tour.upcomingDates}
        value={dateField.value}
        errorMessage={dateState.error?.message}
        onChange={dateField.onChange}
      />
      <FormTextField
        control={form.control}
        name="partySize"
        rules={{
          validate: (text, { date }) =>
            validatePartySize(text, tour.seats, getSeatsLeft(date)),
        }}
        label="Party size"
        icon={Users}
        hint="How many people, including you."
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="pickup"
        rules={{ validate: requireText('Enter where to pick you up.') }}
        label="Pickup point"
        icon={MapPin}
        hint="A hotel, a station or an address."
        maxLength={fieldLimits.BookingRequest.pickup.maxLength}
      />
      <AppText variant="detail" color="textSecondary">
        Nothing is paid in Waykeep. Once the operator accepts, your seats are
        reserved and you can see each other’s phone number.
      </AppText>
    </Screen>
  );
}
