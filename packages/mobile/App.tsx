// The app's root. An entry point builds the services from its own device.

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DeviceContext } from './src/context/DeviceContext';
import { PaletteProvider } from './src/context/PaletteProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { CrashBoundary } from './src/navigation/CrashBoundary';
import { FeedbackLayout } from './src/navigation/FeedbackLayout';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupFailureScreen } from './src/screens/crash/StartupFailureScreen';
import type { Device } from './src/services/device/device';
import type { AppServices } from './src/stores/createAppServices';

interface AppProps {
  device: Device;
  servicesPromise: Promise<AppServices>;
}

export function App({ device, servicesPromise }: AppProps) {
  const [services, setServices] = useState<AppServices>();
  const [hasStartupFailed, setHasStartupFailed] = useState(false);
  useEffect(() => {
    servicesPromise.then(setServices, (error: unknown) => {
      console.error(error);
      setHasStartupFailed(true);
    });
  }, [servicesPromise]);
  if (hasStartupFailed) return <StartupFailureScreen device={device} />;
  if (!services) return null;

  return (
    <ServicesContext value={services}>
      <DeviceContext value={device}>
        <QueryClientProvider client={services.queryClient}>
          <GestureHandlerRootView>
            <device.SafeAreaProvider>
              <PaletteProvider>
                <FeedbackLayout>
                  <CrashBoundary>
                    <RootNavigator />
                  </CrashBoundary>
                </FeedbackLayout>
              </PaletteProvider>
            </device.SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </DeviceContext>
    </ServicesContext>
  );
}
