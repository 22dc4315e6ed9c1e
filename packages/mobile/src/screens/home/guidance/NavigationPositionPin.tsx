// The user's position on the route, with the name of the current street.

import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { getFreeHeight } from '../../../components/map/chromeLayout';
import { MapPin } from '../../../components/map/MapPin';
import { useMapScene } from '../../../components/map/mapScene';
import { PositionDot } from '../../../components/map/PositionDot';
import { AppText } from '../../../components/text/AppText';
import { useMapPalette, usePalette } from '../../../context/PaletteContext';
import { radii, spacing } from '../../../theme/metrics';
import { FIX_TRANSITION_MS } from './NavigationCamera';
import { useGuidance } from './useGuidance';

const PIN_HEIGHT = 116;

/** The arrow points up the screen, so any other camera gets a plain dot. */
export function NavigationPositionPin({
  isHeadingUp,
}: {
  isHeadingUp: boolean;
}) {
  const position = useGuidance(state => state.progress?.position);
  const fitsStreetLabel = useStore(
    useMapScene().store,
    state => getFreeHeight(state) >= PIN_HEIGHT + spacing.l
  );
  if (!position) return null;
  return (
    <MapPin
      id="navigation-position"
      coordinates={position}
      transitionMs={FIX_TRANSITION_MS}
    >
      <View style={styles.pin}>
        {isHeadingUp ? (
          <PositionArrow />
        ) : (
          <PositionDot headingDegrees={null} />
        )}
        {isHeadingUp && fitsStreetLabel && <StreetLabel />}
      </View>
    </MapPin>
  );
}

function PositionArrow() {
  const colors = useMapPalette();
  const isSignalLost = useGuidance(state => state.isSignalLost);
  const fill = isSignalLost ? colors.otherHazard : colors.position;
  return (
    <View accessible role="img" aria-label="Your position">
      <Svg width={84} height={70}>
        <Ellipse
          cx={42}
          cy={35}
          rx={41}
          ry={33}
          fill={fill}
          fillOpacity={0.2}
        />
        <Ellipse cx={42} cy={38} rx={26} ry={22} fill={colors.travelledRoute} />
        <Ellipse cx={42} cy={35} rx={26} ry={22} fill={colors.outline} />
        <Path
          d="M42 21 55 46 42 41 29 46Z"
          fill={fill}
          stroke={fill}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function StreetLabel() {
  const backgroundColor = usePalette().banner;
  const streetName = useGuidance(({ session, progress }) =>
    progress && !progress.isOffRoute
      ? session?.route.steps[progress.nextStepIndex - 1].streetName
      : null
  );
  if (!streetName) return null;
  return (
    <View style={[styles.street, { backgroundColor }]}>
      <AppText
        variant="caption"
        color="onSolid"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {streetName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The label lies inside the marker's bounds, to which Android clips.
  pin: {
    width: 168,
    height: PIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  street: {
    position: 'absolute',
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.s + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
