// The listed amenities on the map, which shows the user and the nearest of them.

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { MapPin } from '../../../components/map/MapPin';
import { useCameraFollowing } from '../../../components/map/useCameraFollowing';
import { useHiddenOverlay } from '../../../components/map/useHiddenOverlay';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { IconCircle } from '../../../components/text/IconCircle';
import { useMapPalette } from '../../../context/PaletteContext';
import { getBounds, type Coordinates } from '../../../domain/geometry';
import type { Amenity } from '../../../services/api/routes';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii } from '../../../theme/metrics';
import { PLACE_ICONS } from '../places/placeIcons';

interface AmenityPinsProps {
  origin: Coordinates;
  amenities: Amenity[];
  onSelect: (amenity: Amenity) => void;
}

const FITTED_AMENITY_COUNT = 5;

export function AmenityPins({ origin, amenities, onSelect }: AmenityPinsProps) {
  const camera = useMapCamera();
  const { isFollowing } = useCameraFollowing();
  const borderColor = useMapPalette().outline;
  // A cluster of hazards would read as a cluster of amenities.
  useHiddenOverlay('hazards');

  useEffect(() => {
    if (!isFollowing || amenities.length === 0) return;
    camera?.fitBounds(
      getBounds([origin, ...amenities.slice(0, FITTED_AMENITY_COUNT)])
    );
  }, [camera, isFollowing, origin, amenities]);

  return amenities.map(amenity => (
    <MapPin key={amenity.id} id={`amenity-${amenity.id}`} coordinates={amenity}>
      <Touchable
        aria-label={`Directions to ${amenity.name}`}
        onPress={() => onSelect(amenity)}
        style={styles.touchArea}
      >
        <View style={[styles.pin, { borderColor }]}>
          <IconCircle icon={PLACE_ICONS[amenity.category]} size={28} isSolid />
        </View>
      </Touchable>
    </MapPin>
  ));
}

const styles = StyleSheet.create({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    borderWidth: 2,
    borderRadius: radii.round,
    boxShadow: FLOATING_SHADOW,
  },
});
