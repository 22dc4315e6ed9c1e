// Shown when the services fail to load, so the theme setting and the region are unknown.

import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { ColorSchemeContext } from '../../context/PaletteContext';
import type { Device } from '../../services/device/device';
import { DEFAULT_EMERGENCY_NUMBER } from '../../stores/region';
import { CrashView } from './CrashView';

export function StartupFailureScreen({ device }: { device: Device }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [callErrorMessage, setCallErrorMessage] = useState<string>();

  function handleCall() {
    device.externalApps
      .callPhoneNumber(DEFAULT_EMERGENCY_NUMBER)
      .catch(() =>
        setCallErrorMessage(
          `Couldn’t start the call. Dial ${DEFAULT_EMERGENCY_NUMBER}.`
        )
      );
  }

  return (
    <device.SafeAreaProvider>
      <ColorSchemeContext value={colorScheme}>
        <CrashView
          title="Waykeep couldn’t start"
          message="Close the app and open it again. Until then, you can’t send an SOS or check in."
          emergencyNumber={DEFAULT_EMERGENCY_NUMBER}
          callErrorMessage={callErrorMessage}
          onCall={handleCall}
        />
      </ColorSchemeContext>
    </device.SafeAreaProvider>
  );
}
