// One route to choose: its duration, distance and hazards.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useIsNarrowPhone } from '../../../components/layout/useIsNarrowPhone';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { formatDistance, formatTravelTime } from '../../../domain/formatting';
import { formatHazardTotal } from '../../../domain/routeComparison';
import { useSetting } from '../../../hooks/useSetting';
import type { Route, RouteKind } from '../../../services/api/routes';
import { spacing } from '../../../theme/metrics';

export const ROUTE_KIND_LABELS: Record<RouteKind, string> = {
  fastest: 'Fastest',
  fewerHazards: 'Fewer hazards',
};

export const ROUTE_CARD_HEIGHT = 88;

interface RouteCardProps {
  route: Route;
  isSelected: boolean;
  /** The only card has room for the name of its main street. */
  isOnlyRoute: boolean;
  onPress: () => void;
}

export function RouteCard({
  route,
  isSelected,
  isOnlyRoute,
  onPress,
}: RouteCardProps) {
  const [units] = useSetting('units');
  const isNarrow = useIsNarrowPhone();
  const isLargeText = useIsLargeText();
  const kindLabel = ROUTE_KIND_LABELS[route.kind];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={isLargeText ? styles.fullRow : styles.sharedRow}
    >
      <Card
        isPadded={false}
        isSelected={isSelected}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <AppText
          variant="detail"
          weight="semiBold"
          color={isSelected ? 'accent' : 'textSecondary'}
        >
          {isOnlyRoute && route.mainStreetName
            ? `${kindLabel} · via ${route.mainStreetName}`
            : kindLabel}
        </AppText>
        <Row gap="xs" justify="space-between">
          <AppText variant="title">
            {formatTravelTime(route.durationSeconds)}
          </AppText>
          {isSelected && <Icon icon={CircleCheck} size={18} color="accent" />}
        </Row>
        <AppText
          variant={isNarrow ? 'caption' : 'detail'}
          weight="regular"
          color="textSecondary"
        >
          {formatDistance(route.distanceMeters, units)} ·{' '}
          {formatHazardTotal(route.passedHazards)}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sharedRow: { flex: 1 },
  fullRow: { width: '100%' },
  card: {
    flexGrow: 1,
    gap: 1,
    minHeight: ROUTE_CARD_HEIGHT,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s + 3,
  },
  // The padding gives up what the border gains, so the text does not move.
  selectedCard: {
    borderWidth: 2,
    paddingHorizontal: spacing.m - 1,
    paddingVertical: spacing.s + 2,
  },
});
