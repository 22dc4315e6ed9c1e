// Connectivity on @react-native-community/netinfo.

import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/device/system';

export function createNativeConnectivity(): Connectivity {
  // The reachability probe would contact a Google server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchConnectivity(onChange) {
      // An unknown state (null) counts as online, so that an alert is attempted.
      return NetInfo.addEventListener(state =>
        onChange(state.isConnected !== false)
      );
    },
  };
}
