// Gives every signed-in screen SOS and the status banners, and opens the screens
// that stores request.

import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SafetyChromeContext } from '../context/SafetyChromeContext';
import { useServices } from '../context/ServicesContext';
import { usePanicTrigger } from '../screens/panic/usePanicTrigger';
import { StatusBanners } from './StatusBanners';

interface RootLayoutProps extends PropsWithChildren {
  routeNames: string[];
}

export function RootLayout({
  routeNames,
  children,
}: RootLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { screenRequests } = useServices();
  const request = useStore(screenRequests.store, state => state.request);
  const panicTrigger = usePanicTrigger();
  const isSignedIn = routeNames.includes('Tabs');

  useEffect(() => {
    if (!request || !isSignedIn) return;
    screenRequests.clearRequest();
    if (request.screen === 'Home') {
      const params = { screen: 'Home', pop: true } as const;
      navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
    } else if (request.screen === 'Watching') {
      navigation.navigate(request.screen, request.params);
    } else {
      navigation.navigate(request.screen);
    }
  }, [navigation, screenRequests, request, isSignedIn]);

  return (
    <SafetyChromeContext
      value={
        isSignedIn ? { ...panicTrigger, banners: <StatusBanners /> } : null
      }
    >
      {children}
    </SafetyChromeContext>
  );
}
