// The SOS button's touch handling. Pressable's own long press is not used: it
// is cancelled when the finger moves 10 points, as a shaking hand does.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import type { SafetyChrome } from '../../context/SafetyChromeContext';
import { HOLD_DURATION_MS } from '../../domain/panic';

const HAPTIC_INTERVAL_MS = 500;
// A shorter touch that is cancelled only brushed the button.
const MIN_HOLD_DURATION_MS = 300;
// The press event of a touch follows its release within this time.
const PRESS_EVENT_DELAY_MS = 300;

interface Hold {
  startedAtMs: number;
  hasSent: boolean;
  stopTimers: () => void;
}

export function useSosGesture({ onSosTap, onSosHold }: SafetyChrome) {
  const { vibration } = useDevice();
  const [isHolding, setIsHolding] = useState(false);
  const holdRef = useRef<Hold | null>(null);
  const holdEndedAtMs = useRef(0);

  function handlePressIn() {
    holdRef.current?.stopTimers();
    const hapticTimer = setInterval(
      () => vibration.vibrate('tick'),
      HAPTIC_INTERVAL_MS
    );
    const sendTimer = setTimeout(() => {
      hold.stopTimers();
      hold.hasSent = true;
      setIsHolding(false);
      onSosHold();
    }, HOLD_DURATION_MS);
    const hold: Hold = {
      startedAtMs: Date.now(),
      hasSent: false,
      stopTimers() {
        clearInterval(hapticTimer);
        clearTimeout(sendTimer);
      },
    };
    holdRef.current = hold;
    vibration.vibrate('tick');
    setIsHolding(true);
  }

  /** A hold that ends early, however it ends, starts the countdown. */
  function handlePressOut() {
    const hold = holdRef.current;
    if (!hold) return;
    holdRef.current = null;
    hold.stopTimers();
    setIsHolding(false);
    if (Date.now() - hold.startedAtMs < MIN_HOLD_DURATION_MS) return;
    holdEndedAtMs.current = Date.now();
    if (!hold.hasSent) onSosTap();
  }

  function handlePress() {
    handlePressOut();
    const sinceHoldMs = Math.abs(Date.now() - holdEndedAtMs.current);
    if (sinceHoldMs > PRESS_EVENT_DELAY_MS) onSosTap();
  }

  const handleUnmount = useEffectEvent(handlePressOut);
  useEffect(() => () => handleUnmount(), []);

  return {
    isHolding,
    pressHandlers: {
      onPressIn: handlePressIn,
      onPressOut: handlePressOut,
      onPress: handlePress,
    },
  };
}
