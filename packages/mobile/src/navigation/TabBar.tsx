// The four tabs. They give way to the home sheet while it shows a task.

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Touchable } from '../components/controls/Touchable';
import { AppText } from '../components/text/AppText';
import { Icon } from '../components/text/Icon';
import { usePalette } from '../context/PaletteContext';
import { useServices } from '../context/ServicesContext';

const ICONS: Record<string, LucideIcon> = {
  Map: MapIcon,
  Activity: History,
  Contacts: UsersRound,
  Settings,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const palette = usePalette();
  const isSheetBusy = useStore(
    useServices().homeSheet.store,
    ({ entries }) => entries.length > 1
  );
  const currentRoute = state.routes[state.index];
  const isOnHome =
    currentRoute.name === 'Map' &&
    (getFocusedRouteNameFromRoute(currentRoute) ?? 'Home') === 'Home';
  if (isOnHome && isSheetBusy) return null;

  function handlePress(route: typeof currentRoute) {
    // The event returns the current tab's stack to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== currentRoute) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.background,
          borderColor: palette.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(route => {
        const isSelected = route === currentRoute;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
            style={styles.tab}
          >
            <Icon
              icon={ICONS[route.name]}
              size={23}
              color={color}
              maxFontSizeMultiplier={1}
            />
            <AppText
              variant="caption"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={color}
              allowFontScaling={false}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 52,
    paddingTop: 4,
  },
});
