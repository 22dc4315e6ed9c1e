// One row of a RecipientList.

import Ban from 'lucide-react-native/icons/ban';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHANNELS } from '../../domain/contacts';
import {
  getFailureExplanation,
  isAllClear,
  type Delivery,
  type Recipient,
} from '../../domain/deliveries';
import { spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Avatar } from '../text/Avatar';
import { Badge } from '../text/Badge';
import { DeliveryBadge } from './DeliveryBadge';
import { RecipientStatus } from './RecipientStatus';

interface RecipientRowProps {
  recipient: Recipient;
  deliveries: Delivery[];
  onResend: (deliveryIds: string[]) => void;
  action?: ReactNode;
}

export function RecipientRow({
  recipient,
  deliveries,
  onResend,
  action,
}: RecipientRowProps) {
  const sortedDeliveries = CHANNELS.flatMap(channel =>
    deliveries.filter(delivery => delivery.channel === channel)
  );
  const failedIds = deliveries
    .filter(({ state }) => state === 'failed')
    .map(({ id }) => id);
  const explanation = getFailureExplanation(deliveries);
  const isAnySent = deliveries.some(({ state }) => state === 'sent');
  // "Seen" refers to the alert, and would be read as "seen the all-clear".
  const hasStatus =
    (isAnySent || recipient.seenAt !== null) && !deliveries.some(isAllClear);

  return (
    <Column gap="s" style={styles.row}>
      <Row>
        <Avatar name={recipient.name} size={28} />
        <View style={styles.heading}>
          <AppText
            variant="row"
            numberOfLines={2}
            maxFontSizeMultiplier={1.75}
            style={styles.name}
          >
            {recipient.name}
          </AppText>
          {hasStatus && <RecipientStatus recipient={recipient} />}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      <Row wraps gap="xs">
        {sortedDeliveries.map(delivery => (
          <DeliveryBadge key={delivery.id} delivery={delivery} />
        ))}
        {deliveries.length === 0 && (
          <Badge label="No message sent" tone="warning" icon={Ban} />
        )}
      </Row>
      {explanation && (
        <AppText variant="detail" color="textSecondary">
          {explanation}
        </AppText>
      )}
      {failedIds.length > 0 && (
        <Button
          label="Send again"
          accessibilityLabel={`Send again to ${recipient.name}`}
          icon={RefreshCw}
          variant="secondary"
          size="small"
          onPress={() => onResend(failedIds)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.l, paddingVertical: spacing.m },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  name: { maxWidth: '100%' },
  action: { marginVertical: -spacing.xs },
});
