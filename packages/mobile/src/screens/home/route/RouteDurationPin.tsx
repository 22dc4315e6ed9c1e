// A route's duration, beside it on the map. Pressing it selects the route.

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { MapPin } from '../../../components/map/MapPin';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../context/PaletteContext';
import { formatTravelTime } from '../../../domain/formatting';
import type { Coordinates } from '../../../domain/geometry';
import { findLabelPlacement } from '../../../domain/routeLabel';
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
  /** The pins that the label must not cover, memoised. */
  obstacles: Coordinates[];
  isSelected: boolean;
  onPress: () => void;
}

// From the label to its pointer.
const FLEX_DIRECTIONS = {
  north: 'column',
  south: 'column-reverse',
  west: 'row',
  east: 'row-reverse',
} as const;

const MAX_LABEL_WIDTH = 104;

export function RouteDurationPin({
  route,
  otherRoute,
  obstacles,
  isSelected,
  onPress,
}: RouteDurationPinProps) {
  const palette = usePalette();
  const { point, side } = useMemo(
    () => findLabelPlacement(route.geometry, otherRoute?.geometry, obstacles),
    [route, otherRoute, obstacles]
  );
  const duration = formatTravelTime(route.durationSeconds);
  const direction = { flexDirection: FLEX_DIRECTIONS[side] };
  const fill = {
    backgroundColor: isSelected ? palette.accent : palette.floatingSurface,
  };
  return (
    <MapPin id={`route-duration-${route.kind}`} coordinates={point}>
      <View style={[styles.marker, direction]}>
        <View style={[styles.half, direction]}>
          <Touchable
            aria-label={`${ROUTE_KIND_LABELS[route.kind]}, ${duration}`}
            onPress={onPress}
            style={[styles.touchArea, direction]}
          >
            <View style={[styles.label, fill]}>
              <AppText
                variant="detail"
                weight="semiBold"
                color={isSelected ? 'onAccent' : 'text'}
                allowFontScaling={false}
                numberOfLines={1}
              >
                {duration}
              </AppText>
            </View>
            <View style={[styles.pointer, fill]} />
            <View style={styles.gap} />
          </Touchable>
        </View>
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  // The point is at the marker's centre, and the label is in one half.
  marker: {
    width: 2 * MAX_LABEL_WIDTH,
    height: 2 * MIN_TOUCH_SIZE,
    pointerEvents: 'box-none',
  },
  half: {
    flexBasis: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  touchArea: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: MIN_TOUCH_SIZE,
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
    margin: -4,
    transform: [{ rotate: '45deg' }],
  },
  gap: { width: spacing.l, height: spacing.l },
});
