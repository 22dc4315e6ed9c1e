// A route's maneuvers in order, joined by a line.

import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../context/PaletteContext';
import { formatDistance } from '../../../domain/formatting';
import { useRegion } from '../../../hooks/useRegion';
import { useSetting } from '../../../hooks/useSetting';
import type { RouteStep } from '../../../services/api/routes';
import { getDrivingSide } from '../../../stores/guidanceSession';
import { radii, spacing } from '../../../theme/metrics';
import { ManeuverIcon } from './ManeuverIcon';

interface RouteStepListProps {
  steps: RouteStep[];
  destinationName: string;
}

export function RouteStepList({ steps, destinationName }: RouteStepListProps) {
  const palette = usePalette();
  const [units] = useSetting('units');
  const drivingSide = getDrivingSide(useRegion());
  return (
    <View role="list" aria-label="Directions">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} accessible role="listitem" gap="m" align="stretch">
            <Column align="center">
              <View
                style={[styles.circle, { backgroundColor: palette.accentSoft }]}
              >
                <ManeuverIcon
                  {...step}
                  drivingSide={drivingSide}
                  size={20}
                  color="accent"
                />
              </View>
              {!isLast && (
                <View
                  style={[styles.line, { backgroundColor: palette.stepLine }]}
                />
              )}
            </Column>
            <Column isFlexible style={styles.text}>
              <AppText variant="row" weight="medium">
                {isLast ? `Arrive at ${destinationName}` : step.instruction}
              </AppText>
              {!isLast && (
                <AppText variant="detail" color="textSecondary">
                  {formatDistance(step.distanceMeters, units)}
                </AppText>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  line: { flex: 1, width: 3 },
  text: { paddingTop: 6, paddingBottom: spacing.m },
});
