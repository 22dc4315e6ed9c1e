// What floats over the map: banners, map buttons and SOS, which rides on the sheet.

import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SafetyChromeContext } from '../../context/SafetyChromeContext';
import { spacing } from '../../theme/metrics';
import { SOS_BUTTON_SIZE, SosButton } from '../controls/SosButton';
import { hasSpaceForControls, useMapScene, type MapSlotName } from './mapScene';
import { getBottomPadding } from './useMapCamera';

interface MapChromeProps {
  /** The distance from the top of the layout to the top of the sheet. */
  sheetTop: SharedValue<number>;
}

function SlotContent({ name }: { name: MapSlotName }) {
  return useStore(useMapScene().store, state => state.slots[name]);
}

export function MapChrome({ sheetTop }: MapChromeProps) {
  const { store } = useMapScene();
  const insets = useSafeAreaInsets();
  const chrome = use(SafetyChromeContext);
  const isFocused = useIsFocused();
  const topHeight = useStore(store, state => state.topHeight);
  const bottomPadding = useStore(store, getBottomPadding);
  const showsControls = useStore(store, hasSpaceForControls);
  const floatingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop.get() }],
  }));

  function handleTopLayout({ nativeEvent }: LayoutChangeEvent) {
    store.setState({ topHeight: Math.round(nativeEvent.layout.height) });
  }

  return (
    <View style={styles.overlay}>
      <View style={[styles.center, { top: topHeight, bottom: bottomPadding }]}>
        <SlotContent name="center" />
      </View>
      <View onLayout={handleTopLayout} style={styles.top}>
        <View style={[styles.statusBar, { height: insets.top + spacing.s }]} />
        <SlotContent name="header" />
        {isFocused && chrome?.banners}
      </View>
      <View style={styles.topRow}>
        <View style={styles.topSlot}>
          <SlotContent name="top" />
        </View>
        <View style={styles.buttons}>
          {showsControls && <SlotContent name="controls" />}
        </View>
      </View>
      <Animated.View style={[styles.floating, floatingStyle]}>
        {showsControls && <SlotContent name="floating" />}
        <SosButton variant="round" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  top: { paddingHorizontal: spacing.l, pointerEvents: 'box-none' },
  statusBar: { pointerEvents: 'none' },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    pointerEvents: 'box-none',
  },
  topSlot: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  buttons: { gap: spacing.s, pointerEvents: 'box-none' },
  floating: {
    position: 'absolute',
    right: spacing.l,
    bottom: '100%',
    width: SOS_BUTTON_SIZE,
    alignItems: 'center',
    gap: spacing.m,
    paddingBottom: spacing.m,
    pointerEvents: 'box-none',
  },
});
