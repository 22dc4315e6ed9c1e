// Gives every signed-in screen SOS and the status banners, and opens the screens
// that stores request.

import {
  CommonActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SafetyChromeContext } from '../context/SafetyChromeContext';
import { useServices } from '../context/ServicesContext';
import { usePanicTrigger } from '../screens/panic/usePanicTrigger';
import { STATUS_BANNERS } from './statusBanners';

interface RootLayoutProps extends PropsWithChildren {
  state: NavigationState;
}

/** Saving the name removes Welcome, also from below an open SOS screen. */
function useTabsAtStackBase({ routeNames, routes }: NavigationState): void {
  const navigation = useNavigation();
  useEffect(() => {
    const hasBase = ['Tabs', 'Welcome'].includes(routes[0].name);
    if (hasBase || !routeNames.includes('Tabs')) return;
    navigation.dispatch(
      CommonActions.reset({
        index: routes.length,
        routes: [
          { name: 'Tabs' },
          ...routes.map(({ key, name, params }) => ({ key, name, params })),
        ],
      })
    );
  }, [navigation, routeNames, routes]);
}

export function RootLayout({ state, children }: RootLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { panic, screenRequests } = useServices();
  const request = useStore(screenRequests.store, requests => requests.request);
  const isCountingDown = useStore(
    panic.store,
    ({ countdownEndsAtMs }) => countdownEndsAtMs !== null
  );
  const panicTrigger = usePanicTrigger();
  const isSignedIn = state.routeNames.includes('Tabs');
  useTabsAtStackBase(state);

  useEffect(() => {
    if (!request || !isSignedIn) return;
    // Another screen would hide Cancel, so its request waits for the countdown's end.
    if (isCountingDown && request.screen !== 'PanicActive') return;
    screenRequests.clearRequest();
    if (request.screen === 'Home') {
      const params = { screen: 'Home', pop: true } as const;
      navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
    } else if (request.screen === 'Watching') {
      navigation.navigate(request.screen, request.params);
    } else {
      navigation.navigate(request.screen);
    }
  }, [navigation, screenRequests, request, isSignedIn, isCountingDown]);

  return (
    <SafetyChromeContext
      value={isSignedIn ? { ...panicTrigger, banners: STATUS_BANNERS } : null}
    >
      {children}
    </SafetyChromeContext>
  );
}
