// The operator's own tours, and the way to their inbox.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/feedback/PagedList';
import { Column } from '../../components/layout/Column';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Section } from '../../components/layout/Section';
import { HiddenNotice } from '../../components/listings/HiddenNotice';
import { TourCard } from '../../components/listings/TourCard';
import { useOwnDriverProfile } from '../../hooks/useDriver';
import { InboxRow } from './InboxRow';
import { useOwnTours } from './useTourQueries';

export function MyToursScreen() {
  const navigation = useNavigation();
  const toursQuery = useOwnTours();
  const profile = useOwnDriverProfile().data;
  const isProfileMissing = profile === null;

  const header = (
    <Column gap="gutter">
      {profile?.hidden && <HiddenNotice kind="profile" />}
      <RowGroup>
        <InboxRow />
      </RowGroup>
      {toursQuery.data?.items.length ? <Section title="Your offers" /> : null}
    </Column>
  );

  const emptyState = isProfileMissing ? (
    <EmptyState
      icon={CarFront}
      title="Start with a driver profile"
      message="Travellers see your vehicle and ratings beside each tour that you offer."
      action={{
        label: 'Create a profile',
        onPress: () => navigation.navigate('MyDriverProfile'),
      }}
    />
  ) : (
    <EmptyState
      icon={BusFront}
      title="No tours yet"
      message="Offer a tour or group transport, and travellers can request seats."
    />
  );

  return (
    <ScreenFrame
      back={{ onPress: navigation.goBack }}
      title="My tours"
      footer={
        !isProfileMissing && (
          <Button
            label="New tour"
            icon={Plus}
            onPress={() => navigation.navigate('TourEditor', {})}
          />
        )
      }
    >
      <PagedList
        query={toursQuery}
        layout="cards"
        header={isProfileMissing ? undefined : header}
        renderItem={tour => <TourCard tour={tour} />}
        emptyState={emptyState}
      />
    </ScreenFrame>
  );
}
