// Who an alert or a share went to, with each channel's state and their response.

import type { ReactNode } from 'react';
import type { Delivery, Recipient } from '../../domain/deliveries';
import { RowGroup } from '../layout/RowGroup';
import { RecipientRow } from './RecipientRow';

interface RecipientListProps {
  recipients: readonly Recipient[];
  deliveries: readonly Delivery[];
  /** Receives the failed deliveries of one recipient. */
  onResend: (deliveryIds: string[]) => void;
  /** A compact button at the end of the row. */
  renderAction?: (recipient: Recipient) => ReactNode;
}

export function RecipientList({
  recipients,
  deliveries,
  onResend,
  renderAction,
}: RecipientListProps) {
  return (
    <RowGroup>
      {recipients.map(recipient => (
        <RecipientRow
          key={recipient.contactId}
          recipient={recipient}
          deliveries={deliveries.filter(
            ({ contactId }) => contactId === recipient.contactId
          )}
          onResend={onResend}
          action={renderAction?.(recipient)}
        />
      ))}
    </RowGroup>
  );
}
