// Rates a driver, or edits the user's earlier review.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { FormTextField } from '../../components/controls/FormTextField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { HiddenNotice } from '../../components/listings/HiddenNotice';
import { AppText } from '../../components/text/AppText';
import { Avatar } from '../../components/text/Avatar';
import { useServices } from '../../context/ServicesContext';
import { useDriverPhotoUrl } from '../../hooks/useDriver';
import { useEditorSubmit } from '../../hooks/useEditorSubmit';
import {
  saveDriverReview,
  type DriverDetail,
} from '../../services/api/drivers';
import { fieldLimits } from '../../services/api/generated/fieldLimits';
import { StarPicker } from './StarPicker';

const STAR_LABELS = ['Very poor', 'Poor', 'Okay', 'Good', 'Excellent'];

export function DriverReviewScreen({
  route,
}: StaticScreenProps<{ driver: DriverDetail; stars: number }>) {
  const { driver, stars } = route.params;
  const navigation = useNavigation();
  const { http } = useServices();
  const photoUrl = useDriverPhotoUrl(driver);
  const form = useForm({
    defaultValues: { stars, comment: driver.myReview?.comment ?? '' },
  });
  const { field: starsField } = useController({
    control: form.control,
    name: 'stars',
  });
  const submission = useEditorSubmit(form, {
    saveValues: review => saveDriverReview(http, driver.id, review),
    changedResources: ['drivers', 'tours'],
    confirmation: 'Your rating is saved.',
  });

  return (
    <Screen
      back={{ onPress: navigation.goBack }}
      title={driver.myReview ? 'Your rating' : 'Rate driver'}
      footer={<SubmitFooter label="Save rating" {...submission} />}
    >
      {driver.myReview?.hidden && <HiddenNotice kind="review" />}
      <Column gap="s" align="center">
        <Avatar name={driver.displayName} photoUrl={photoUrl} size={64} />
        <AppText variant="row" align="center">
          How was your trip with {driver.displayName}?
        </AppText>
        <StarPicker value={starsField.value} onChange={starsField.onChange} />
        <AppText variant="compact" color="textSecondary">
          {STAR_LABELS[starsField.value - 1]}
        </AppText>
      </Column>
      <FormTextField
        control={form.control}
        name="comment"
        label="Comment (optional)"
        placeholder="Did you feel safe? Were they on time?"
        hint="Other travellers see it with your name."
        multiline
        hasCounter
        maxLength={fieldLimits.DriverReviewRequest.comment.maxLength}
      />
    </Screen>
  );
}
