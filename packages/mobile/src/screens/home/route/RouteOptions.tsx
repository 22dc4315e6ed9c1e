// The routes to choose from, or why there is none.

import { ActivityIndicator, StyleSheet } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../context/PaletteContext';
import { spacing } from '../../../theme/metrics';
import { AvoidedHazards } from './AvoidedHazards';
import { describeRoutingError } from './describeRoutingError';
import { ROUTE_CARD_HEIGHT, RouteCard } from './RouteCard';
import { BUS_ESTIMATE_NOTE } from './tripModes';
import type { RoutePreview } from './useRoutePreview';

export function RouteOptions({ preview }: { preview: RoutePreview }) {
  const { mode, routes, selectedRoute, isLoading, error } = preview;
  const palette = usePalette();

  if (isLoading) {
    return (
      <Card role="status" isPadded={false} style={styles.loadingCard}>
        <ActivityIndicator aria-hidden color={palette.accent} />
        <AppText variant="compact" color="textSecondary">
          Finding routes…
        </AppText>
      </Card>
    );
  }
  if (error) {
    return <Notice {...describeRoutingError(error, preview.retry)} />;
  }
  if (routes.length === 0) return null;

  return (
    <Column gap="s">
      <Row role="radiogroup" aria-label="Routes" align="stretch" wraps>
        {routes.map(route => (
          <RouteCard
            key={route.kind}
            route={route}
            isSelected={route === selectedRoute}
            isOnlyRoute={routes.length === 1}
            onPress={() => preview.selectRoute(route.kind)}
          />
        ))}
      </Row>
      <AvoidedHazards preview={preview} placement="sheet" />
      {mode === 'bus' && (
        <AppText variant="detail" color="textSecondary">
          {BUS_ESTIMATE_NOTE}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  loadingCard: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.m,
    minHeight: ROUTE_CARD_HEIGHT,
  },
});
