// A compact choice of the way to travel.

import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/text/Icon';
import { usePalette } from '../../../context/PaletteContext';
import type { TripMode } from '../../../services/api/routes';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/metrics';
import { TRIP_MODE_NAMES, TRIP_MODES } from '../route/tripModes';

interface TripModeSwitchProps {
  mode: TripMode;
  onChange: (mode: TripMode) => void;
}

export function TripModeSwitch({ mode, onChange }: TripModeSwitchProps) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Travel by" style={styles.group}>
      <View style={[styles.track, { backgroundColor: palette.fill }]} />
      {TRIP_MODE_NAMES.map(option => {
        const isSelected = option === mode;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={TRIP_MODES[option].label}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            {isSelected && (
              <View
                style={[styles.track, { backgroundColor: palette.accent }]}
              />
            )}
            <Icon
              icon={TRIP_MODES[option].icon}
              size={18}
              maxFontSizeMultiplier={1}
              color={isSelected ? 'onAccent' : 'textSecondary'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 6;

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    marginVertical: -TRACK_INSET,
    marginLeft: -spacing.s,
  },
  track: {
    ...StyleSheet.absoluteFill,
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    borderRadius: radii.round,
  },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
