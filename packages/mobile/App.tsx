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
import type { AppServices } from './src/stores/createAppServices';

export function App({
  servicesPromise,
}: {
  servicesPromise: Promise<AppServices>;
}) {
  const [services, setServices] = useState<AppServices>();
  useEffect(() => {
    void servicesPromise.then(setServices);
  }, [servicesPromise]);
  if (!services) return null;

  const { device, queryClient } = services;
  return (
    <ServicesContext value={services}>
      <DeviceContext value={device}>
        <QueryClientProvider client={queryClient}>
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
