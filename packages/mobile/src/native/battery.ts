// Battery on react-native-device-info.

import { getBatteryLevel } from 'react-native-device-info';
import type { Battery } from '../services/device/sensors';

export const nativeBattery: Battery = {
  async getBatteryPercent() {
    // The level is a fraction; an unknown level is -1 on iOS and 0 on Android.
    const level = await getBatteryLevel();
    return level > 0 ? Math.round(level * 100) : null;
  },
};
