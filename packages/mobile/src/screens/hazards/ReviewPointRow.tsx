// One suspected pothole, with Confirm and Discard or with the answer given.
// It names no street: looking one up would send the point to the server.

import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { BadgeListRow } from '../../components/safety/BadgeListRow';
import { Badge } from '../../components/text/Badge';
import { formatSpeed } from '../../domain/formatting';
import { formatTimeAgo } from '../../domain/hazardText';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSetting } from '../../hooks/useSetting';
import { spacing } from '../../theme/metrics';
import { PointNumber } from './PointNumber';
import type { ReviewPoint } from './usePotholeReview';

interface ReviewPointRowProps {
  point: ReviewPoint;
  onPress: () => void;
  onConfirm: () => void;
  onDiscard: () => void;
}

const BADGES = {
  open: null,
  sending: null,
  sent: <Badge label="Reported" tone="success" icon={Check} />,
  queued: <Badge label="Not sent yet" tone="warning" icon={Clock} />,
  discarded: <Badge label="Discarded" />,
};

export function ReviewPointRow({
  point,
  onPress,
  onConfirm,
  onDiscard,
}: ReviewPointRowProps) {
  const { number, event, status } = point;
  const [units] = useSetting('units');
  const age = formatTimeAgo(event.timestampMs, useCurrentTime(60_000));
  const speed = formatSpeed(event.speedKmh / 3.6, units);
  const badge = BADGES[status];

  return (
    <Column>
      <BadgeListRow
        title={age}
        subtitle={`${point.kind === 'jolt' ? 'Jolt' : 'Bump'} of ${event.peakG.toFixed(1)} g at ${speed}`}
        leading={<PointNumber point={point} />}
        badge={badge}
        accessibilityHint="Shows this point on the map"
        onPress={onPress}
      />
      {!badge && (
        <Row style={styles.buttons}>
          <Button
            label="Confirm"
            accessibilityLabel={`Confirm point ${number}`}
            variant={point.kind === 'jolt' ? 'primary' : 'secondary'}
            size="small"
            isFlexible
            isLoading={status === 'sending'}
            onPress={onConfirm}
          />
          <Button
            label="Discard"
            accessibilityLabel={`Discard point ${number}`}
            variant="neutral"
            size="small"
            isFlexible
            isDisabled={status === 'sending'}
            onPress={onDiscard}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.l, paddingBottom: spacing.m },
});
