// The traveller's avatar above their last point: red in an alert, grey when stale.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MapPin } from '../../../components/map/MapPin';
import { Avatar } from '../../../components/text/Avatar';
import { useMapPalette, usePalette } from '../../../context/PaletteContext';
import { isAlert } from '../../../domain/watch';
import { FLOATING_SHADOW, radii } from '../../../theme/metrics';
import { useLastPoint, type TrackProps } from './useTrackStore';

export const PIN_TRANSITION_MS = 1500;

const WIDTH = 56;
// The dot is at the centre, which is the marker's anchor.
const HEIGHT = 140;
const DOT = { cx: WIDTH / 2, cy: HEIGHT / 2 };

export function TravellerPin({ watch, trackStore }: TrackProps) {
  const palette = usePalette();
  const colors = useMapPalette();
  const { lastPoint, isStale } = useLastPoint({ watch, trackStore });
  if (!lastPoint) return null;

  const ringColor = isAlert(watch) ? palette.sos : colors.outline;
  const liveColor = isAlert(watch) ? palette.sos : colors.position;
  const dotColor = isStale ? palette.avatarSlate : liveColor;
  return (
    <MapPin
      id="watch-traveller"
      coordinates={lastPoint}
      transitionMs={PIN_TRANSITION_MS}
    >
      <View
        accessible
        role="img"
        aria-label={`${watch.travellerName}’s position`}
        style={styles.pin}
      >
        <Svg width={WIDTH} height={HEIGHT}>
          {!isStale && (
            <Circle {...DOT} r={24} fill={dotColor} fillOpacity={0.18} />
          )}
          <Circle
            {...DOT}
            r={7}
            fill={dotColor}
            stroke={colors.outline}
            strokeWidth={2.5}
          />
          <Path d="M19 49h18l-9 11z" fill={ringColor} />
        </Svg>
        <View style={[styles.ring, { backgroundColor: ringColor }]}>
          <Avatar name={watch.travellerName} size={46} />
        </View>
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  pin: { width: WIDTH, height: HEIGHT, pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    top: 0,
    left: 2,
    padding: 3,
    borderRadius: radii.round,
    boxShadow: FLOATING_SHADOW,
  },
});
