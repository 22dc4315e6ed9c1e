// The banners over the map, each clear of SOS and the sheet.

import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  getBannerPlacements,
  SOS_CLEARANCE,
  type BannerSize,
} from './chromeLayout';
import { useMapScene } from './mapScene';

interface MapBannerStackProps {
  /** Most urgent first, each with a key. A banner may render nothing. */
  banners: ReactElement[];
}

const NO_SIZE: BannerSize = { height: 0, fullWidthHeight: 0 };

export function MapBannerStack({ banners }: MapBannerStackProps) {
  const { store } = useMapScene();
  const availableHeight = useStore(
    store,
    state => state.layoutHeight - state.headerHeight - state.sheetHeight
  );
  const [sizesByKey, setSizesByKey] = useState<Record<string, BannerSize>>({});
  const sizes = banners.map(({ key }) => sizesByKey[String(key)] ?? NO_SIZE);
  const placements = getBannerPlacements(sizes, availableHeight);
  const bannersHeight = sizes
    .filter((_, index) => placements[index] !== 'hidden')
    .reduce((sum, { height }) => sum + height, 0);

  useEffect(() => store.setState({ bannersHeight }), [store, bannersHeight]);

  function handleLayout(index: number, height: number) {
    const fullWidthHeight =
      placements[index] === 'fullWidth'
        ? height
        : Math.min(height, sizes[index].fullWidthHeight);
    setSizesByKey(previous => ({
      ...previous,
      [String(banners[index].key)]: { height, fullWidthHeight },
    }));
  }

  return banners.map((banner, index) => (
    <View
      key={banner.key}
      onLayout={({ nativeEvent }) =>
        handleLayout(index, Math.round(nativeEvent.layout.height))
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
