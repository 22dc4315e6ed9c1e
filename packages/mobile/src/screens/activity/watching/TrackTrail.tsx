// The path that the traveller has taken since the event started.

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MapLine } from '../../../components/map/MapLine';
import { MapPin } from '../../../components/map/MapPin';
import { useMapPalette } from '../../../context/PaletteContext';
import { getDistanceMeters, toPosition } from '../../../domain/geometry';
import { radii } from '../../../theme/metrics';
import type { TrackProps } from './useTrackStore';

// Any closer, the start's ring would overlap the traveller's pin.
const MIN_START_DISTANCE_METERS = 150;

export function TrackTrail({ trackStore }: Pick<TrackProps, 'trackStore'>) {
  const colors = useMapPalette();
  const trail = useStore(trackStore, track => track.trail);
  const positions = useMemo(() => trail.map(toPosition), [trail]);
  const showsStart =
    trail.length > 1 &&
    getDistanceMeters(trail[0], trail[trail.length - 1]) >
      MIN_START_DISTANCE_METERS;

  return (
    <>
      <MapLine id="watch-trail" positions={positions} width={4} />
      {showsStart && (
        <MapPin id="watch-start" coordinates={trail[0]}>
          <View
            style={[
              styles.start,
              { backgroundColor: colors.outline, borderColor: colors.position },
            ]}
          />
        </MapPin>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  start: { width: 16, height: 16, borderWidth: 4, borderRadius: radii.round },
});
