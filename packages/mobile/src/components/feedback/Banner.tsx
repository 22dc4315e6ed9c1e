// A floating card at the top of a screen. With `onPress`, it is a button.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme/metrics';
import { toneColors, type Tone } from '../../theme/palette';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** `emergency` fills the banner red. */
  tone?: Tone | 'emergency';
  /** It must not be a button if the banner is one. */
  trailing?: ReactNode;
  onPress?: () => void;
}

// Banners stack, and at a larger scale two of them cover the map.
const MAX_FONT_SCALE = 1.4;

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  trailing,
  onPress,
}: BannerProps) {
  const palette = usePalette();
  const isEmergency = tone === 'emergency';
  const backgroundColor = isEmergency ? palette.sos : palette.floatingSurface;
  const borderColor = isEmergency ? palette.sos : palette.border;
  const style = [styles.banner, { backgroundColor, borderColor }];
  const content = (
    <>
      <Icon
        icon={icon}
        color={isEmergency ? 'onSolid' : toneColors[tone].foreground}
      />
      <Column style={styles.text}>
        <AppText
          variant="compact"
          weight="semiBold"
          color={isEmergency ? 'onSolid' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {message ? (
          <AppText
            variant="detail"
            color={isEmergency ? 'onSolid' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {message}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="status" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s + 2,
    minHeight: MIN_TOUCH_SIZE,
    // A margin, not the parent's gap: a screen without banners has no space for them.
    marginBottom: spacing.s,
    paddingHorizontal: spacing.m + 2,
    paddingVertical: spacing.s,
    borderWidth: 1,
    borderRadius: radii.l,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
