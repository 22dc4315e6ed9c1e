// Whether a recipient has seen an alert or a share, or has answered it.

import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import type { Recipient } from '../../domain/deliveries';
import { formatClockTime } from '../../domain/formatting';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

function getStatus({ acknowledgedAt, isWatching, seenAt }: Recipient) {
  if (acknowledgedAt) {
    return { label: '“I’m on it”', icon: Hand, color: 'success' } as const;
  }
  if (!seenAt) return null;
  const label = isWatching ? 'Watching now' : `Seen ${formatClockTime(seenAt)}`;
  return { label, icon: Eye, color: 'accent' } as const;
}

export function RecipientStatus({ recipient }: { recipient: Recipient }) {
  const status = getStatus(recipient);
  if (!status) {
    return (
      <AppText variant="detail" color="textSecondary">
        Not seen yet
      </AppText>
    );
  }
  return (
    <Row gap="xs">
      <Icon icon={status.icon} size={15} color={status.color} />
      <AppText variant="detail" weight="semiBold" color={status.color}>
        {status.label}
      </AppText>
    </Row>
  );
}
