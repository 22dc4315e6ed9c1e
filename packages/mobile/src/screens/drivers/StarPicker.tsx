// A choice of one to five stars.

import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Row } from '../../components/layout/Row';
import { Icon } from '../../components/text/Icon';
import { MAX_STAR_COUNT } from '../../domain/driver';
import { formatCount } from '../../domain/formatting';

interface StarPickerProps {
  /** 0 selects no star. */
  value: number;
  onChange: (stars: number) => void;
}

const STAR_VALUES = Array.from(
  { length: MAX_STAR_COUNT },
  (_, index) => index + 1
);

export function StarPicker({ value, onChange }: StarPickerProps) {
  return (
    <Row role="radiogroup" aria-label="Your rating" gap="xs" justify="center">
      {STAR_VALUES.map(stars => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={formatCount(stars, 'star')}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
          style={styles.star}
        >
          <Icon
            icon={Star}
            size={32}
            maxFontSizeMultiplier={1.4}
            color={stars <= value ? 'rating' : 'textSecondary'}
            isFilled={stars <= value}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { padding: 6 } });
