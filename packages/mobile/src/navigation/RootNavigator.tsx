// The navigation container, in the current theme.

import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { usePalette } from '../context/PaletteContext';
import { useSession } from '../hooks/useSession';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  const palette = usePalette();
  const { status } = useSession();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: palette.background },
    }),
    [palette]
  );
  return status === 'locked' ? null : <Navigation theme={theme} />;
}
