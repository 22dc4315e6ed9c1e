import { PanicActiveScreen } from './PanicActiveScreen';
import { PanicCountdownScreen } from './PanicCountdownScreen';

export const panicScreens = {
  PanicActive: PanicActiveScreen,
  PanicCountdown: PanicCountdownScreen,
};
