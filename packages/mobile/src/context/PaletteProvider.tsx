// Applies the theme setting: light, dark or the system's.

import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { ColorSchemeContext } from './PaletteContext';
import { useServices } from './ServicesContext';

export function PaletteProvider({ children }: PropsWithChildren) {
  const theme = useStore(useServices().settingsStore, state => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ColorSchemeContext>
  );
}
