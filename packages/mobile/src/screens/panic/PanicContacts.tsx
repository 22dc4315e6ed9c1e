// Each contact's deliveries, with the SMS composer wherever no SMS has gone out.

import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { RecipientList } from '../../components/safety/RecipientList';
import { AppText } from '../../components/text/AppText';
import { buildQueuedDeliveries, type Recipient } from '../../domain/deliveries';
import { useContacts } from '../../hooks/useContacts';
import { useResendDeliveries } from '../../hooks/useResendDeliveries';
import { TextContactButton } from './TextContactButton';
import type { PanicStatus } from './usePanicStatus';

export function PanicContacts({ status }: { status: PanicStatus }) {
  const { phase, alert, isUnsent, isOnline } = status;
  const navigation = useNavigation();
  const resendDeliveries = useResendDeliveries();
  const { data: contacts } = useContacts();
  const queued = buildQueuedDeliveries(contacts ?? [], 'panicAlert');
  const { recipients, deliveries } =
    alert ?? (phase === 'refused' ? { ...queued, deliveries: [] } : queued);

  if (!alert && !contacts) {
    return (
      <Notice
        icon={WifiOff}
        title="Your contacts haven’t loaded"
        message="They’re still alerted once your SOS is sent."
      />
    );
  }
  if (recipients.length === 0) {
    return (
      <Notice
        icon={UserRoundX}
        tone="warning"
        title="No contacts to alert"
        message="Add someone, then send your SOS again."
        action={{
          label: 'Add a contact',
          onPress: () => navigation.navigate('ContactEditor'),
        }}
      />
    );
  }

  function renderAction(recipient: Recipient) {
    const sms = deliveries.find(
      ({ contactId, channel }) =>
        contactId === recipient.contactId && channel === 'sms'
    );
    const isSmsUnderWay = sms?.state === 'queued' && sms.attemptCount === 0;
    const isCovered = sms?.state === 'sent' || (isSmsUnderWay && isOnline);
    if (isCovered && !isUnsent) return null;
    return <TextContactButton recipient={recipient} message="sos" />;
  }

  const seenCount = recipients.filter(({ seenAt }) => seenAt).length;
  const canText =
    isUnsent && contacts?.some(({ onPanic, phone }) => onPanic && phone);
  return (
    <Section
      title={canText ? 'Text your contacts now' : 'Contacts'}
      accessory={
        !isUnsent && (
          <AppText variant="detail" color="textSecondary">
            {seenCount} of {recipients.length}{' '}
            {seenCount === 1 ? 'has' : 'have'} seen it
          </AppText>
        )
      }
      footnote={
        canText
          ? 'A text can get through without mobile data. Waykeep can’t tell whether it was sent.'
          : undefined
      }
    >
      <RecipientList
        recipients={recipients}
        deliveries={deliveries}
        onResend={resendDeliveries}
        renderAction={renderAction}
      />
    </Section>
  );
}
