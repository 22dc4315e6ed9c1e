// The time and distance that remain, and the arrival time. It opens the step list.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Row } from '../../../components/layout/Row';
import { useIsNarrowPhone } from '../../../components/layout/useIsNarrowPhone';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import {
  formatClockTime,
  formatDistance,
  formatTravelTime,
} from '../../../domain/formatting';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSetting } from '../../../hooks/useSetting';
import { useGuidance } from './useGuidance';

interface RemainingSummaryProps {
  isExpanded: boolean;
  onPress: () => void;
}

const CLOCK_INTERVAL_MS = 5000;
const MAX_FONT_SCALE = 1.4;

export function RemainingSummary({
  isExpanded,
  onPress,
}: RemainingSummaryProps) {
  const [units] = useSetting('units');
  const isNarrow = useIsNarrowPhone();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const progress = useGuidance(state => state.progress);
  if (!progress) return null;
  const { remainingMeters, remainingSeconds } = progress;
  const hasHours = remainingSeconds >= 3600;
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint="Lists the remaining directions"
      onPress={onPress}
      style={styles.summary}
    >
      <Row gap="xs">
        <AppText
          variant={isNarrow || hasHours ? 'headline' : 'display'}
          weight="bold"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatTravelTime(remainingSeconds)}
        </AppText>
        <Icon
          icon={isExpanded ? ChevronDown : ChevronUp}
          color="textSecondary"
          maxFontSizeMultiplier={1}
        />
      </Row>
      <AppText
        variant="row"
        weight="medium"
        color="textSecondary"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDistance(remainingMeters, units)} ·{' '}
        {formatClockTime(nowMs + remainingSeconds * 1000)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
