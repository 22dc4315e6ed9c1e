import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's Back in place of the navigator, unless `onBack` is absent. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack()
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
