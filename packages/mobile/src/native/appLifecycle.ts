// AppLifecycle on React Native's AppState.

import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../services/device/system';

/** On iOS the app is `inactive`, but visible, behind a permission dialog. */
export function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export const nativeAppLifecycle: AppLifecycle = {
  watchForeground(onChange) {
    const subscription = AppState.addEventListener('change', state =>
      onChange(isForegroundState(state))
    );
    onChange(isForegroundState(AppState.currentState));
    return () => subscription.remove();
  },
};
