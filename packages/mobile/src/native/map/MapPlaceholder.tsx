// Takes the map's place in a build that has no Mapbox token.

import MapIcon from 'lucide-react-native/icons/map';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useMapPalette } from '../../context/PaletteContext';
import type { MapViewProps } from '../../services/device/map';

export function MapPlaceholder({
  contentInset,
  showsTraffic,
  onTrafficAvailabilityChange,
}: MapViewProps) {
  const colors = useMapPalette();

  useEffect(() => {
    if (showsTraffic) onTrafficAvailabilityChange(false);
  }, [showsTraffic, onTrafficAvailabilityChange]);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: colors.land,
          paddingTop: contentInset.top,
          paddingBottom: contentInset.bottom,
        },
      ]}
    >
      <EmptyState
        icon={MapIcon}
        title="Map unavailable"
        message="This build has no Mapbox token. Warnings, trips and SOS still work."
      />
    </View>
  );
}
