// Holding it for 2 seconds sends a panic alert; a tap starts the countdown.

import { use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import {
  SafetyChromeContext,
  type SafetyChrome,
} from '../../context/SafetyChromeContext';
import { HOLD_DURATION_MS } from '../../domain/panic';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { ProgressRing } from '../feedback/ProgressRing';
import { AppText } from '../text/AppText';
import { useSosGesture } from './useSosGesture';

interface SosButtonProps {
  variant: 'round' | 'pill';
}

export const SOS_BUTTON_SIZE = 64;

// Wide enough to be seen around a thumb.
const RING_SIZES = { round: 92, pill: 80 };
const PRESS_RETENTION_OFFSET = 60;
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'sendNow', label: 'Send SOS now' },
];

export function SosButton({ variant }: SosButtonProps) {
  const chrome = use(SafetyChromeContext);
  return chrome && <SignedInSosButton variant={variant} chrome={chrome} />;
}

function SignedInSosButton({
  variant,
  chrome,
}: SosButtonProps & { chrome: SafetyChrome }) {
  const palette = usePalette();
  const { isHolding, pressHandlers } = useSosGesture(chrome);
  const backgroundColor = isHolding ? palette.sosDeep : palette.sos;
  return (
    <Pressable
      role="button"
      aria-label="SOS"
      accessibilityHint="Alerts your contacts after a 5-second countdown."
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'sendNow'
          ? chrome.onSosHold()
          : chrome.onSosTap()
      }
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      {...pressHandlers}
      style={styles.touchArea}
    >
      {isHolding && (
        <ProgressRing
          size={RING_SIZES[variant]}
          strokeWidth={7}
          durationMs={HOLD_DURATION_MS}
          color="danger"
          trackColor="dangerSoft"
        />
      )}
      <View
        style={[
          styles.face,
          styles[variant],
          { backgroundColor, borderColor: palette.onSolid },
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
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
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
