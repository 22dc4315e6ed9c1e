// The one bottom sheet over a map. The active SheetPanel chooses its detents.

import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { usePalette } from '../../context/PaletteContext';
import { FLOATING_SHADOW, radii, spacing } from '../../theme/metrics';
import { useMapScene } from './mapScene';
import { SHEET_HANDLE_HEIGHT, useSheetTopInset } from './sheetDetents';

interface MapSheetProps extends PropsWithChildren {
  sheetTop: SharedValue<number>;
}

export function MapSheet({ sheetTop, children }: MapSheetProps) {
  const { store } = useMapScene();
  const sheetRef = useRef<BottomSheet>(null);
  const indexRef = useRef(2);
  const detents = useStore(store, state => state.sheetDetents);

  // The sheet follows new heights at its own index, but takes them up on the UI
  // thread. A snap before that would move it to a position from the old heights.
  useEffect(() => {
    if (indexRef.current === detents.initialIndex) return;
    const snap = () => sheetRef.current?.snapToIndex(detents.initialIndex);
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(snap);
    });
    return () => cancelAnimationFrame(frameId);
  }, [detents]);

  function handleChange(index: number) {
    indexRef.current = index;
    // The library may call the handler of an earlier render, with earlier detents.
    const sheetHeight = store.getState().sheetDetents.heights[index];
    if (sheetHeight) store.setState({ sheetHeight });
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={detents.heights}
      index={2}
      topInset={useSheetTopInset()}
      animatedPosition={sheetTop}
      animateOnMount={false}
      enableDynamicSizing={false}
      keyboardBlurBehavior="restore"
      onChange={handleChange}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {children}
    </BottomSheet>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const backgroundColor = usePalette().background;
  return <View style={[style, styles.background, { backgroundColor }]} />;
}

function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View
        style={[styles.indicator, { backgroundColor: usePalette().handle }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  handle: {
    height: SHEET_HANDLE_HEIGHT,
    alignItems: 'center',
    paddingTop: spacing.s,
  },
  indicator: { width: 36, height: 5, borderRadius: radii.round },
});
