// A large sign above the point that the sheet describes, centred on the map.

import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { HazardIcon } from '../../../components/hazards/HazardIcon';
import { FollowingCamera } from '../../../components/map/FollowingCamera';
import { MapPin } from '../../../components/map/MapPin';
import { SheetActiveContext } from '../../../components/map/mapScene';
import { useMapPalette } from '../../../context/PaletteContext';
import type { Coordinates } from '../../../domain/geometry';
import type { HazardType } from '../../../domain/hazardCache';
import { radii } from '../../../theme/metrics';

interface SelectedHazardPinProps {
  type: HazardType;
  coordinates: Coordinates;
}

const DETAIL_ZOOM = 16.2;
const SIGN_SIZE = 58;
const DOT_SIZE = 12;

export function SelectedHazardPin({
  type,
  coordinates,
}: SelectedHazardPinProps) {
  const colors = useMapPalette();
  if (!use(SheetActiveContext)) return null;
  return (
    <>
      <FollowingCamera
        center={coordinates}
        zoom={DETAIL_ZOOM}
        transitionMs={500}
      />
      <MapPin id="selected-hazard" coordinates={coordinates}>
        <View style={styles.pin}>
          <HazardIcon type={type} size={SIGN_SIZE} />
          <View
            style={[
              styles.dot,
              { backgroundColor: colors.cluster, borderColor: colors.outline },
            ]}
          />
        </View>
      </MapPin>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding puts the dot at the centre, which is the marker's anchor.
  pin: {
    alignItems: 'center',
    paddingBottom: SIGN_SIZE,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
