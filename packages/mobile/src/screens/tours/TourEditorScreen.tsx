// Creates a tour, or edits one.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { FormTextField } from '../../components/controls/FormTextField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { requireText } from '../../domain/fieldRules';
import { validateSeatCount } from '../../domain/seatCount';
import { fieldLimits } from '../../services/api/generated/fieldLimits';
import type { Tour } from '../../services/api/tours';
import { CoverField } from './CoverField';
import { DatesField } from './DatesField';
import { useTourForm } from './useTourForm';

const limits = fieldLimits.TourRequest;

export function TourEditorScreen({
  route,
}: StaticScreenProps<{ tour?: Tour }>) {
  const { tour } = route.params;
  const navigation = useNavigation();
  const { control, submission } = useTourForm(tour);
  return (
    <Screen
      back={{ onPress: navigation.goBack }}
      title={tour ? 'Edit tour' : 'New tour'}
      footer={
        <SubmitFooter
          label={tour ? 'Save tour' : 'Publish tour'}
          {...submission}
        />
      }
    >
      <CoverField control={control} />
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: requireText('Give the tour a title.') }}
        label="Title"
        maxLength={limits.title.maxLength}
      />
      <FormTextField
        control={control}
        name="priceText"
        rules={{ validate: requireText('Enter the price, or “Free”.') }}
        label="Price"
        hint="Shown as you type it, such as “€45 each”. Travellers pay you directly."
        maxLength={limits.priceText.maxLength}
      />
      <DatesField control={control} />
      <FormTextField
        control={control}
        name="seats"
        rules={{
          validate: text => validateSeatCount(text, limits.seats.maximum),
        }}
        label="Seats on each date"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="area"
        rules={{ validate: requireText('Enter where the tour goes.') }}
        label="Area"
        autoCapitalize="words"
        maxLength={limits.area.maxLength}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="The route, the stops and when you leave"
        multiline
        hasCounter
        maxLength={limits.description.maxLength}
      />
      {tour && (
        <AppText variant="detail" color="textSecondary">
          Travellers with a booking are told of a new price or description.
          Waiting requests that no longer fit the dates or seats are declined.
        </AppText>
      )}
    </Screen>
  );
}
