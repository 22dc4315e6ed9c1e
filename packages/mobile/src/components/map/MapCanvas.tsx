// The injected map view, drawing what the scene holds.

import { use, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDevice } from '../../context/DeviceContext';
import { ColorSchemeContext } from '../../context/PaletteContext';
import type { MapViewProps } from '../../services/device/map';
import { useMapScene } from './mapScene';

export type MapCanvasProps = Pick<
  MapViewProps,
  'initialCamera' | 'showsTraffic'
>;

export function MapCanvas(props: MapCanvasProps) {
  const { MapView } = useDevice();
  const { store, mapRef, gestures, longPresses } = useMapScene();
  const insets = useSafeAreaInsets();
  const overlaysById = useStore(store, state => state.overlays);
  const markersById = useStore(store, state => state.markers);
  const sheetHeight = useStore(store, state => state.sheetHeight);
  const hiddenOverlays = useStore(store, state => state.hiddenOverlays);
  const overlays = useMemo(
    () => Object.values(overlaysById).filter(({ id }) => !hiddenOverlays[id]),
    [overlaysById, hiddenOverlays]
  );

  return (
    <MapView
      {...props}
      ref={mapRef}
      colorScheme={use(ColorSchemeContext)}
      overlays={overlays}
      markers={Object.values(markersById)}
      contentInset={{ top: insets.top, bottom: sheetHeight }}
      onReady={() => store.setState({ isReady: true })}
      onViewportChange={viewport => store.setState({ viewport })}
      onGesture={() => gestures.emit()}
      onLongPress={coordinates => longPresses.emit(coordinates)}
      onTrafficAvailabilityChange={isTrafficAvailable =>
        store.setState({ isTrafficAvailable })
      }
    />
  );
}
