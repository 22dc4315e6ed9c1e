// A tour's main action: Book for a traveller, Edit for its operator.

import { useNavigation } from '@react-navigation/native';
import { Button, type ButtonProps } from '../../components/controls/Button';
import { describeUnavailability } from '../../domain/tour';
import { useUser } from '../../hooks/useSession';
import type { Tour } from '../../services/api/tours';

interface TourActionButtonProps extends Pick<ButtonProps, 'size'> {
  tour: Tour;
  /** Undefined if no date can be booked. */
  date: string | undefined;
}

export function TourActionButton({ tour, date, size }: TourActionButtonProps) {
  const navigation = useNavigation();
  if (useUser().id === tour.operatorId) {
    return (
      <Button
        label="Edit tour"
        variant="secondary"
        size={size}
        onPress={() => navigation.navigate('TourEditor', { tour })}
      />
    );
  }
  return (
    <Button
      label={date ? 'Book' : describeUnavailability(tour.upcomingDates)}
      variant={date ? 'primary' : 'neutral'}
      size={size}
      isDisabled={!date}
      onPress={() => date && navigation.navigate('BookTour', { tour, date })}
    />
  );
}
