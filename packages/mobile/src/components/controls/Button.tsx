// A labelled button. It fills the width of a column, or shares a row when flexible.

import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSoft', foreground: 'accent' },
  neutral: { background: 'fill', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'accent' },
  destructive: { background: 'dangerSoft', foreground: 'danger' },
  emergency: { background: 'sos', foreground: 'onSolid' },
  // The last two are for the red panic screens.
  lightOnSos: { background: 'onSolid', foreground: 'sos' },
  deepOnSos: { background: 'sosDeep', foreground: 'onSolid' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const HEIGHTS = { small: MIN_TOUCH_SIZE, regular: 50, large: 58 };

// At a larger scale, a word such as "Directions" is wider than half a screen.
const SHARED_ROW_FONT_SCALE = 1.4;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is for use while driving or in a panic. */
  size?: keyof typeof HEIGHTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  isFlexible?: boolean;
  /** For a label that is ambiguous without its row. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading,
  isDisabled,
  isFlexible,
  accessibilityLabel = label,
}: ButtonProps) {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: palette[background] },
        isFlexible && styles.flexible,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[foreground]} />
      ) : (
        icon && (
          <Icon
            icon={icon}
            color={foreground}
            size={size === 'small' ? 16 : 20}
            maxFontSizeMultiplier={isFlexible ? 1.2 : undefined}
          />
        )
      )}
      <AppText
        variant={size === 'small' ? 'compact' : 'row'}
        weight="semiBold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isFlexible ? SHARED_ROW_FONT_SCALE : 2}
        style={size === 'large' && styles.largeLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radii.m,
  },
  flexible: { flex: 1, alignSelf: 'stretch' },
  largeLabel: { fontSize: 18, lineHeight: 24 },
});
