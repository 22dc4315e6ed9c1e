// A number with buttons that decrease and increase it.

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Completes "Decrease …" and "Increase …" for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        variant="secondary"
        size={34}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        aria-live="polite"
        variant="row"
        align="center"
        isTabular
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        variant="secondary"
        size={34}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { columnGap: 2 },
  value: { minWidth: 32 },
});
