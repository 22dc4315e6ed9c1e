// A round button with only an icon.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { Icon } from '../text/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'textSecondary' },
  neutral: { background: 'fill', foreground: 'textSecondary' },
  secondary: { background: 'accentSoft', foreground: 'accent' },
  map: { background: 'floatingSurface', foreground: 'text' },
  mapActive: { background: 'accent', foreground: 'onAccent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** The visible diameter; the touch area is never below the minimum. */
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = MIN_TOUCH_SIZE,
  color,
  isDisabled,
}: IconButtonProps) {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  const isFloating = variant === 'map' || variant === 'mapActive';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: palette[background] },
          isFloating && styles.floating,
          variant === 'map' && [
            styles.outlined,
            { borderColor: palette.border },
          ],
        ]}
      >
        <Icon
          icon={icon}
          color={color ?? foreground}
          size={Math.max(18, Math.round(size * 0.45))}
          maxFontSizeMultiplier={1}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1 },
  floating: { boxShadow: FLOATING_SHADOW },
});
