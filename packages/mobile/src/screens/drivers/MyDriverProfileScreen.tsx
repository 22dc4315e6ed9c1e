// Creates, edits or deletes the user's own driver profile.

import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import type { ScreenFrameProps } from '../../components/layout/ScreenFrame';
import { HiddenNotice } from '../../components/listings/HiddenNotice';
import { ListingSkeleton } from '../../components/listings/ListingSkeleton';
import { RatingLine } from '../../components/listings/RatingLine';
import { AppText } from '../../components/text/AppText';
import { formatRatingCount } from '../../domain/driver';
import { formatCount } from '../../domain/formatting';
import { useDriverPhotoUrl, useOwnDriverProfile } from '../../hooks/useDriver';
import type { DriverDetail } from '../../services/api/drivers';
import { DriverProfileFields } from './DriverProfileFields';
import { PhotoField } from './PhotoField';
import { useDriverProfileForm } from './useDriverProfileForm';

function ProfileLinks({ profile }: { profile: DriverDetail }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title="Ratings and comments"
        onPress={() =>
          navigation.navigate('DriverDetail', { driverId: profile.id })
        }
      >
        <RatingLine
          average={profile.ratingAverage}
          details={[
            formatRatingCount(profile.ratingCount),
            formatCount(profile.upvotes, 'upvote'),
          ]}
        />
      </ListRow>
      <ListRow
        title="My tours"
        subtitle="Offers and booking requests"
        onPress={() => navigation.navigate('MyTours')}
      />
    </RowGroup>
  );
}

interface ProfileEditorProps extends ScreenFrameProps {
  profile: DriverDetail | null;
}

function ProfileEditor({ profile, ...frameProps }: ProfileEditorProps) {
  const savedPhotoUrl = useDriverPhotoUrl(profile);
  const { control, submission, confirmDeletion, isDeleting } =
    useDriverProfileForm(profile);
  return (
    <Screen
      {...frameProps}
      footer={
        <SubmitFooter
          label={profile ? 'Save profile' : 'Create profile'}
          {...submission}
        />
      }
    >
      {profile?.hidden && <HiddenNotice kind="profile" />}
      <PhotoField control={control} savedPhotoUrl={savedPhotoUrl} />
      {profile ? (
        <ProfileLinks profile={profile} />
      ) : (
        <AppText color="textSecondary">
          With a profile, travellers can find and rate you, and you can offer
          tours. Everyone on Waykeep can see it.
        </AppText>
      )}
      <DriverProfileFields control={control} />
      {profile && !profile.hidden && (
        <Button
          label="Delete driver profile"
          variant="destructive"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}

export function MyDriverProfileScreen() {
  const navigation = useNavigation();
  const profileQuery = useOwnDriverProfile();
  const frameProps = {
    back: { onPress: navigation.goBack },
    title: 'My driver profile',
  };
  if (profileQuery.data !== undefined)
    return <ProfileEditor {...frameProps} profile={profileQuery.data} />;
  return (
    <Screen {...frameProps}>
      <QueryContent
        query={profileQuery}
        skeleton={<ListingSkeleton kind="driver" />}
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
