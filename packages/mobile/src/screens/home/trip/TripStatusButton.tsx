// The active trip's state in the navigation sheet. Renders nothing without one.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { TRIP_APPEARANCES } from '../../../components/safety/tripAppearances';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useServices } from '../../../context/ServicesContext';
import type { ActiveTrip } from '../../../domain/trip';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import { useTripMessage } from '../../../hooks/useTripMessage';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { TripStatusCard } from './TripStatusCard';

export function TripStatusButton() {
  const trip = useActiveTrip();
  return trip && <ActiveTripStatusButton trip={trip} />;
}

/** One line while all is well, and else the full explanation. It opens the trip. */
function ActiveTripStatusButton({ trip }: { trip: ActiveTrip }) {
  const { homeSheet } = useServices();
  const message = useTripMessage(trip);
  const handlePress = () => homeSheet.openSheet({ kind: 'activeTrip' });

  if (message.kind !== 'onTime') {
    return (
      <Touchable
        aria-label={`${message.title} ${message.body}`}
        onPress={handlePress}
      >
        <TripStatusCard {...message} />
      </Touchable>
    );
  }
  return (
    <Touchable onPress={handlePress} style={styles.line}>
      <Icon icon={TRIP_APPEARANCES.onTime.icon} color="accent" />
      <AppText
        variant="row"
        color="accent"
        isTabular
        maxFontSizeMultiplier={1.4}
      >
        {message.title}
      </AppText>
      <Icon icon={ChevronRight} size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.s,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.s,
  },
});
