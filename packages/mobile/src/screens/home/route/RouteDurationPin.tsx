// A route's duration on the map. Pressing it selects the route.

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { MapPin } from '../../../components/map/MapPin';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../context/PaletteContext';
import { formatTravelTime } from '../../../domain/formatting';
import { findLabelPoint } from '../../../domain/routeComparison';
import type { Route } from '../../../services/api/routes';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../theme/metrics';
import { ROUTE_KIND_LABELS } from './RouteCard';

interface RouteDurationPinProps {
  route: Route;
  otherRoute: Route | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteDurationPin({
  route,
  otherRoute,
  isSelected,
  onPress,
}: RouteDurationPinProps) {
  const palette = usePalette();
  const { coordinates, isBelow } = useMemo(() => {
    const point = findLabelPoint(route.geometry, otherRoute?.geometry);
    const otherPoint =
      otherRoute && findLabelPoint(otherRoute.geometry, route.geometry);
    // The southern label hangs below its route, so that the two never overlap.
    return {
      coordinates: point,
      isBelow: otherPoint !== undefined && point.lat < otherPoint.lat,
    };
  }, [route, otherRoute]);
  const duration = formatTravelTime(route.durationSeconds);
  const fill = {
    backgroundColor: isSelected ? palette.accent : palette.floatingSurface,
  };
  return (
    <MapPin id={`route-duration-${route.kind}`} coordinates={coordinates}>
      <View style={[styles.marker, isBelow && styles.reversed]}>
        <Touchable
          aria-label={`${ROUTE_KIND_LABELS[route.kind]}, ${duration}`}
          onPress={onPress}
          style={[styles.touchArea, isBelow && styles.reversed]}
        >
          <View style={[styles.label, fill]}>
            <AppText
              variant="detail"
              weight="semiBold"
              color={isSelected ? 'onAccent' : 'text'}
              allowFontScaling={false}
            >
              {duration}
            </AppText>
          </View>
          <View style={[styles.pointer, fill]} />
        </Touchable>
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  // The point is at the marker's centre, and the label fills one half.
  marker: { height: 2 * MIN_TOUCH_SIZE, pointerEvents: 'box-none' },
  reversed: { flexDirection: 'column-reverse' },
  touchArea: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: MIN_TOUCH_SIZE,
    paddingVertical: spacing.s,
  },
  label: {
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
    borderRadius: radii.s,
    boxShadow: FLOATING_SHADOW,
  },
  pointer: {
    width: 8,
    height: 8,
    marginVertical: -4,
    transform: [{ rotate: '45deg' }],
  },
});
