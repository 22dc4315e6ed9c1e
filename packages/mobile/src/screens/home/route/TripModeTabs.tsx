// The ways to travel, each with its duration once that is known.

import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { usePalette } from '../../../context/PaletteContext';
import { formatTravelTime } from '../../../domain/formatting';
import type { TripMode } from '../../../services/api/routes';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { TRIP_MODE_NAMES, TRIP_MODES } from './tripModes';

interface TripModeTabsProps {
  mode: TripMode;
  onChange: (mode: TripMode) => void;
  /** In seconds. */
  durationsByMode: Partial<Record<TripMode, number>>;
}

// Three durations such as "1 h 20 min" share one row.
const MAX_FONT_SCALE = 1.3;

export function TripModeTabs({
  mode,
  onChange,
  durationsByMode,
}: TripModeTabsProps) {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: palette.border }]}>
      {TRIP_MODE_NAMES.map(tabMode => {
        const { label, icon } = TRIP_MODES[tabMode];
        const seconds = durationsByMode[tabMode];
        const duration =
          seconds === undefined ? null : formatTravelTime(seconds);
        const isSelected = tabMode === mode;
        const color = isSelected ? 'accent' : 'textSecondary';
        const borderColor = isSelected ? palette.accent : palette.transparent;
        return (
          <Touchable
            key={tabMode}
            role="tab"
            aria-label={duration ? `${label}, ${duration}` : label}
            aria-selected={isSelected}
            onPress={() => onChange(tabMode)}
            style={[styles.tab, { borderColor }]}
          >
            <Icon icon={icon} color={color} maxFontSizeMultiplier={1} />
            <AppText
              variant="compact"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {duration ?? label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -1,
    borderBottomWidth: 2,
  },
});
