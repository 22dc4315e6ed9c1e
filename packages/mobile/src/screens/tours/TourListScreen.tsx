// The tours on offer, newest first.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { TextLink } from '../../components/controls/TextLink';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/feedback/PagedList';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Section } from '../../components/layout/Section';
import { TourCard } from '../../components/listings/TourCard';
import { Icon } from '../../components/text/Icon';
import { useOwnDriverProfile } from '../../hooks/useDriver';
import { useTours } from '../../hooks/useTours';
import type { Tour } from '../../services/api/tours';
import { spacing } from '../../theme/metrics';
import { FeaturedTourCard } from './FeaturedTourCard';
import { InboxRow } from './InboxRow';

export function TourListScreen() {
  const navigation = useNavigation();
  const toursQuery = useTours();
  const isOperator = Boolean(useOwnDriverProfile().data);
  const [firstTour, secondTour] = toursQuery.data?.items ?? [];
  const handleOpenOwnTours = () => navigation.navigate('MyTours');

  function renderTour(tour: Tour) {
    if (tour === firstTour) return <FeaturedTourCard tour={tour} />;
    if (tour !== secondTour) return <TourCard tour={tour} />;
    return (
      <View style={styles.moreTours}>
        <Section title="More tours">
          <TourCard tour={tour} />
        </Section>
      </View>
    );
  }

  const operatorLinks = (
    <View style={styles.operatorLinks}>
      <RowGroup>
        <InboxRow />
        <ListRow
          title="My tours"
          leading={<Icon icon={BusFront} color="accent" />}
          onPress={handleOpenOwnTours}
        />
      </RowGroup>
    </View>
  );

  return (
    <ScreenFrame
      back={{ label: 'Map', onPress: navigation.goBack }}
      title="Tours"
      titleAccessory={
        <TextLink
          icon={Ticket}
          label="My bookings"
          onPress={() => navigation.navigate('MyBookings')}
        />
      }
    >
      <PagedList
        query={toursQuery}
        layout="cards"
        header={isOperator ? operatorLinks : undefined}
        renderItem={renderTour}
        emptyState={
          <EmptyState
            icon={BusFront}
            title="No tours on offer"
            message="Trusted drivers list their tours and group transport here. Check back soon."
            action={{ label: 'Offer a tour', onPress: handleOpenOwnTours }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  operatorLinks: { marginBottom: spacing.xs },
  moreTours: { marginTop: spacing.m },
});
