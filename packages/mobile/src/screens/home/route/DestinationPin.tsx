// The flag at the end of a route.

import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { MapPin } from '../../../components/map/MapPin';
import { Icon } from '../../../components/text/Icon';
import { useMapPalette } from '../../../context/PaletteContext';
import type { Coordinates } from '../../../domain/geometry';
import { radii } from '../../../theme/metrics';

interface DestinationPinProps {
  id: string;
  coordinates: Coordinates;
}

export function DestinationPin({ id, coordinates }: DestinationPinProps) {
  const { cluster, outline } = useMapPalette();
  return (
    <MapPin id={id} coordinates={coordinates}>
      <View
        accessible
        role="img"
        aria-label="Destination"
        style={[styles.pin, { backgroundColor: cluster, borderColor: outline }]}
      >
        <Icon
          icon={Flag}
          size={14}
          color="onSolid"
          isFilled
          maxFontSizeMultiplier={1}
        />
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
});
