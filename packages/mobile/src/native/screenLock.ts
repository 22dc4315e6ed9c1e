// ScreenLock on @sayem314/react-native-keep-awake.

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { ScreenLock } from '../services/device/system';

export const nativeScreenLock: ScreenLock = {
  setKeepAwake(shouldKeepAwake) {
    if (shouldKeepAwake) activateKeepAwake();
    else deactivateKeepAwake();
  },
};
