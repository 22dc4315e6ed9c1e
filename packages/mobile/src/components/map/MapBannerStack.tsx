// The banners over the map, each clear of SOS and the sheet.

import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getBannerPlacements, SOS_CLEARANCE } from './chromeLayout';
import { useMapScene } from './mapScene';

interface MapBannerStackProps {
  /** Most urgent first, each with a key. A banner may render nothing. */
  banners: ReactElement[];
}

export function MapBannerStack({ banners }: MapBannerStackProps) {
  const { store } = useMapScene();
  const availableHeight = useStore(
    store,
    state => state.layoutHeight - state.headerHeight - state.sheetHeight
  );
  const [heightsByKey, setHeightsByKey] = useState<Record<string, number>>({});
  const heights = banners.map(({ key }) => heightsByKey[String(key)] ?? 0);
  const placements = getBannerPlacements(heights, availableHeight);
  const bannersHeight = heights
    .filter((_, index) => placements[index] !== 'hidden')
    .reduce((sum, height) => sum + height, 0);

  useEffect(() => store.setState({ bannersHeight }), [store, bannersHeight]);

  function handleLayout(key: string, height: number) {
    setHeightsByKey(previous => ({ ...previous, [key]: Math.round(height) }));
  }

  return banners.map((banner, index) => (
    <View
      key={banner.key}
      onLayout={({ nativeEvent }) =>
        handleLayout(String(banner.key), nativeEvent.layout.height)
      }
      style={[
        styles.fullWidth,
        placements[index] !== 'fullWidth' && styles.besideSos,
        placements[index] === 'hidden' && styles.hidden,
      ]}
    >
      {banner}
    </View>
  ));
}

const styles = StyleSheet.create({
  fullWidth: { pointerEvents: 'box-none' },
  besideSos: { marginRight: SOS_CLEARANCE },
  // It stays in the layout, so that its height is known when the sheet moves.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
