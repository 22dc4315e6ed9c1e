// Clipboard on @react-native-clipboard/clipboard.

import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../services/device/system';

export const nativeClipboard: Clipboard = {
  copyText: text => SystemClipboard.setString(text),
};
