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
  const coordinates = useMemo(
    () => findLabelPoint(route.geometry, otherRoute?.geometry),
    [route, otherRoute]
  );
  const duration = formatTravelTime(route.durationSeconds);
  const fill = {
    backgroundColor: isSelected ? palette.accent : palette.floatingSurface,
  };
  return (
    <MapPin
      id={`route-duration-${route.kind}`}
      coordinates={coordinates}
      anchor="bottom"
    >
      <Touchable
        aria-label={`${ROUTE_KIND_LABELS[route.kind]}, ${duration}`}
        onPress={onPress}
        style={styles.touchArea}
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
    </MapPin>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: spacing.xs,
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
    marginTop: -4,
    transform: [{ rotate: '45deg' }],
  },
});
