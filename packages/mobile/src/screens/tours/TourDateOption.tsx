// One date that a tour can be booked for.

import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import {
  formatSeatsLeft,
  formatTourDate,
  type TourDate,
} from '../../domain/tour';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';

interface TourDateOptionProps extends TourDate {
  isSelected: boolean;
  showsSeatsLeft?: boolean;
  onSelect: (date: string) => void;
}

// At a larger scale, two dates do not fit side by side.
const MAX_FONT_SCALE = 1.6;

export function TourDateOption({
  date,
  seatsLeft,
  isSelected,
  showsSeatsLeft,
  onSelect,
}: TourDateOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={seatsLeft <= 0}
      onPress={() => onSelect(date)}
      style={styles.option}
    >
      <Card isPadded={false} isSelected={isSelected} style={styles.card}>
        <AppText
          variant="compact"
          weight="semiBold"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color={isSelected ? 'accent' : 'text'}
        >
          {formatTourDate(date)}
        </AppText>
        {showsSeatsLeft && (
          <AppText
            variant="detail"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color={isSelected ? 'accent' : 'textSecondary'}
          >
            {formatSeatsLeft(seatsLeft)}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.s,
    borderRadius: radii.m,
  },
});
