// What floats over the map: banners, map buttons and SOS, which rides on the sheet.

import { useIsFocused } from '@react-navigation/native';
import { use, useState } from 'react';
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
import {
  getBottomPadding,
  getControlsLayout,
  getFreeHeight,
  getTopHeight,
  hasControlsRow,
  SOS_CLEARANCE,
} from './chromeLayout';
import { MapBannerStack } from './MapBannerStack';
import { useMapScene, type MapSlotName } from './mapScene';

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
  const statusBanners = useIsFocused() && chrome ? chrome.banners : [];
  const topHeight = useStore(store, getTopHeight);
  const bottomPadding = useStore(store, getBottomPadding);
  const freeHeight = useStore(store, getFreeHeight);
  const showsControlsRow = useStore(store, hasControlsRow);
  const [topSlotHeight, setTopSlotHeight] = useState(0);
  const floatingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop.get() }],
  }));

  const controlsLayout = getControlsLayout(freeHeight);
  // On a short map, the slot must also stay above the position at its centre.
  const maxTopSlotHeight = showsControlsRow
    ? (freeHeight - SOS_CLEARANCE) / 2
    : freeHeight;

  function handleHeaderLayout({ nativeEvent }: LayoutChangeEvent) {
    store.setState({ headerHeight: Math.round(nativeEvent.layout.height) });
  }

  return (
    <View style={styles.overlay}>
      <View style={[styles.center, { top: topHeight, bottom: bottomPadding }]}>
        <SlotContent name="center" />
      </View>
      <View onLayout={handleHeaderLayout} style={styles.header}>
        <View style={[styles.statusBar, { height: insets.top + spacing.s }]} />
        <SlotContent name="header" />
      </View>
      <MapBannerStack
        banners={[...statusBanners, <SlotContent key="slot" name="banner" />]}
      />
      <View
        onLayout={event => setTopSlotHeight(event.nativeEvent.layout.height)}
        style={[
          styles.topSlot,
          { top: topHeight },
          topSlotHeight > maxTopSlotHeight && styles.hidden,
        ]}
      >
        <SlotContent name="top" />
      </View>
      {controlsLayout === 'column' && (
        <View style={[styles.controlsColumn, { top: topHeight }]}>
          <SlotContent name="controls" />
        </View>
      )}
      <Animated.View style={[styles.floating, floatingStyle]}>
        {showsControlsRow && (
          <View style={styles.controlsRow}>
            <SlotContent name="controls" />
          </View>
        )}
        <View style={styles.sosColumn}>
          {controlsLayout === 'column' && <SlotContent name="floating" />}
          <SosButton variant="round" />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: spacing.l,
    pointerEvents: 'box-none',
  },
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  header: { pointerEvents: 'box-none' },
  statusBar: { pointerEvents: 'none' },
  topSlot: {
    position: 'absolute',
    left: spacing.l,
    right: spacing.l + SOS_CLEARANCE,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
  controlsColumn: {
    position: 'absolute',
    right: spacing.l,
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  // Aligned with the top of SOS, which keeps it above the map's attribution.
  controlsRow: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  floating: {
    position: 'absolute',
    right: spacing.l,
    bottom: '100%',
    flexDirection: 'row',
    gap: spacing.m,
    paddingBottom: spacing.m,
    pointerEvents: 'box-none',
  },
  sosColumn: {
    width: SOS_BUTTON_SIZE,
    alignItems: 'center',
    gap: spacing.m,
    pointerEvents: 'box-none',
  },
});
