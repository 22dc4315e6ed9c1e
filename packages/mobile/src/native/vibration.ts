// Vibration on React Native's Vibration API.

import { Platform, Vibration as SystemVibration } from 'react-native';
import type { Vibration, VibrationPattern } from '../services/device/output';

// Milliseconds, alternating between pause and vibration.
const ANDROID_PATTERNS: Record<VibrationPattern, number[]> = {
  tick: [0, 30],
  warning: [0, 300, 150, 300],
  alarm: [0, 600, 200, 600, 200, 600],
};

// When each vibration starts; on iOS it always lasts about 400 ms.
const IOS_START_TIMES_MS: Record<VibrationPattern, number[]> = {
  tick: [0],
  warning: [0, 600],
  alarm: [0, 600, 1200],
};

export const nativeVibration: Vibration = {
  vibrate(pattern) {
    if (Platform.OS === 'android') {
      SystemVibration.vibrate(ANDROID_PATTERNS[pattern]);
      return;
    }
    // React Native's own iOS patterns drop an alarm that overlaps a warning.
    for (const startTimeMs of IOS_START_TIMES_MS[pattern]) {
      setTimeout(() => SystemVibration.vibrate(), startTimeMs);
    }
  },
};
