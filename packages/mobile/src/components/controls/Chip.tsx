// One choice in a ChipGroup.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  role?: 'radio' | 'button';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  trailingIcon,
  accessibilityLabel,
  role = 'radio',
}: ChipProps) {
  const palette = usePalette();
  const foreground = isSelected ? 'onAccent' : 'text';
  const colors = isSelected
    ? { backgroundColor: palette.accent, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.chip, colors]}>
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <AppText variant="compact" color={foreground}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={16} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    maxWidth: '100%',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.m + 1,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
