// A full-bleed map under one sheet. Its children fill the sheet with a
// SheetPanel, and draw on the map with MapLayers, MapPin and MapSlot.

import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useMapPalette } from '../../context/PaletteContext';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { MapChrome } from './MapChrome';
import { createMapScene, MapSceneContext } from './mapScene';
import { MapSheet } from './MapSheet';

export function MapLayout({
  children,
  ...canvasProps
}: PropsWithChildren<MapCanvasProps>) {
  const backgroundColor = useMapPalette().land;
  const frame = useSafeAreaFrame();
  const [scene] = useState(() => createMapScene(frame.height));
  const sheetTop = useSharedValue(frame.height / 2);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    // A screen that the navigator hides may report a height of 0.
    const layoutHeight = Math.round(nativeEvent.layout.height);
    if (layoutHeight > 0) scene.store.setState({ layoutHeight });
  }

  return (
    <MapSceneContext value={scene}>
      <View
        style={[styles.layout, { backgroundColor }]}
        onLayout={handleLayout}
      >
        <MapCanvas {...canvasProps} />
        <MapChrome sheetTop={sheetTop} />
        <MapSheet sheetTop={sheetTop}>{children}</MapSheet>
      </View>
    </MapSceneContext>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1, overflow: 'hidden' } });
