import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

/** Returns a control that spins for a pull, and not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.textSecondary}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
    />
  );
}
