// A tour, with its dates and seats left. Its operator can edit or withdraw it.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { HiddenNotice } from '../../components/listings/HiddenNotice';
import {
  getListing,
  ListingContent,
} from '../../components/listings/ListingContent';
import { AppText } from '../../components/text/AppText';
import { chooseBookableDate } from '../../domain/tour';
import { useReportContent } from '../../hooks/useReportContent';
import { useUser } from '../../hooks/useSession';
import type { Tour } from '../../services/api/tours';
import { TourActionButton } from './TourActionButton';
import { TourDateSection } from './TourDateSection';
import { TourOverview } from './TourOverview';
import { useTour } from './useTourQueries';
import { WithdrawTourButton } from './WithdrawTourButton';

export function TourDetailScreen({
  route,
}: StaticScreenProps<{ tourId: string; date?: string }>) {
  const { tourId } = route.params;
  const navigation = useNavigation();
  const reportContent = useReportContent();
  const [preferredDate, setPreferredDate] = useState(route.params.date);
  const tourQuery = useTour(tourId);
  const listedTour = getListing(tourQuery);
  const isOwnTour = useUser().id === listedTour?.operatorId;
  const date = chooseBookableDate(
    listedTour?.upcomingDates ?? [],
    preferredDate
  )?.date;

  const secondaryButton = isOwnTour ? (
    <WithdrawTourButton tourId={tourId} />
  ) : (
    <Button
      label="Report this tour"
      icon={Flag}
      variant="neutral"
      size="small"
      onPress={() => reportContent('tour', tourId)}
    />
  );

  const renderTour = (tour: Tour) => (
    <>
      {isOwnTour && tour.hidden && <HiddenNotice kind="tour" />}
      {tour.withdrawn && (
        <Notice
          icon={CalendarX}
          title="This tour was withdrawn"
          message="It can no longer be booked."
        />
      )}
      <TourOverview tour={tour} />
      {!tour.withdrawn && (
        <TourDateSection
          dates={tour.upcomingDates}
          value={date}
          onChange={setPreferredDate}
        />
      )}
      {tour.description ? (
        <Section title="About this tour">
          <AppText>{tour.description}</AppText>
        </Section>
      ) : null}
      {!tour.withdrawn && secondaryButton}
    </>
  );

  return (
    <Screen
      back={{ onPress: navigation.goBack }}
      footer={
        listedTour?.withdrawn === false && (
          <TourActionButton tour={listedTour} date={date} />
        )
      }
      onRefresh={tourQuery.refetch}
    >
      <ListingContent kind="tour" query={tourQuery}>
        {renderTour}
      </ListingContent>
    </Screen>
  );
}
