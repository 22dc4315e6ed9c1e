// Holding it for 2 seconds sends a panic alert; a tap starts the countdown.

import { use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { SafetyChromeContext } from '../../context/SafetyChromeContext';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { AppText } from '../text/AppText';

interface SosButtonProps {
  variant: 'round' | 'pill';
}

export const SOS_BUTTON_SIZE = 64;
const HOLD_DURATION_MS = 2000;

export function SosButton({ variant }: SosButtonProps) {
  const palette = usePalette();
  const chrome = use(SafetyChromeContext);
  if (!chrome) return null;
  return (
    <Pressable
      role="button"
      aria-label="SOS"
      delayLongPress={HOLD_DURATION_MS}
      onPress={chrome.onSosTap}
      onLongPress={chrome.onSosHold}
      style={styles.touchArea}
    >
      <View
        style={[
          styles.face,
          styles[variant],
          { backgroundColor: palette.sos, borderColor: palette.onSolid },
        ]}
      >
        <AppText
          variant={variant === 'round' ? 'row' : 'compact'}
          weight="bold"
          color="onSolid"
          allowFontScaling={false}
        >
          SOS
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  round: {
    width: SOS_BUTTON_SIZE,
    height: SOS_BUTTON_SIZE,
    borderWidth: 3,
    boxShadow: FLOATING_SHADOW,
  },
  pill: { width: 60, height: 34 },
});
