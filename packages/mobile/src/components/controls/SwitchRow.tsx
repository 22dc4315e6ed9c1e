// A row that turns a setting on or off. The whole row is the touch area.

import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_TRAVEL = 18;

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  const backgroundColor = value ? palette.accent : palette.handle;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor }]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: palette.onSolid },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, padding: 2, borderRadius: radii.round },
  thumb: { width: 24, height: 24, borderRadius: radii.round },
});
