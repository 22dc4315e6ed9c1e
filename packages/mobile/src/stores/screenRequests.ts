// Lets stores and notification actions open a screen. A request waits until the
// navigator exists, which it may not when a notification starts the app.

import { createStore } from 'zustand/vanilla';

export type ScreenRequest =
  | { screen: 'Home' }
  | { screen: 'ContactsSetup' }
  | { screen: 'PanicActive' }
  | { screen: 'Watching'; params: { watchId: string } };

export function createScreenRequests() {
  const store = createStore<{ request: ScreenRequest | null }>(() => ({
    request: null,
  }));
  return {
    store,
    showScreen: (request: ScreenRequest) => store.setState({ request }),
    clearRequest: () => store.setState({ request: null }),
  };
}
