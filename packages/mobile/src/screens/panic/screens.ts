import { PanicScreen } from './PanicScreen';

export const panicScreens = {
  PanicActive: {
    screen: PanicScreen,
    // A stray swipe must not hide the countdown.
    options: { animation: 'fade', gestureEnabled: false },
  },
} as const;
