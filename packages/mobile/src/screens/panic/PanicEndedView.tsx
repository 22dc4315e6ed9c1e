// After an SOS: whether the contacts have been told that the user is safe.

import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { NoticeProps } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { RecipientList } from '../../components/safety/RecipientList';
import { useServices } from '../../context/ServicesContext';
import { buildQueuedDeliveries } from '../../domain/deliveries';
import { useContacts } from '../../hooks/useContacts';
import { useResendDeliveries } from '../../hooks/useResendDeliveries';
import { TextContactButton } from './TextContactButton';
import { usePanicStatus, type PanicStatus } from './usePanicStatus';

function getSummary({ phase, alert, isDelayed }: PanicStatus): NoticeProps {
  if (phase === 'expired') {
    return {
      icon: Clock,
      tone: 'neutral',
      title: 'Your SOS ended after 24 hours',
      message:
        'Your contacts weren’t told that you’re safe. Let them know, or send a new SOS.',
    };
  }
  if (phase === 'resolved') {
    return {
      icon: ShieldCheck,
      tone: 'success',
      title: 'Glad you’re safe',
      message: 'Your SOS has ended, and it no longer shares your location.',
    };
  }
  if (!isDelayed) return { icon: Clock, title: 'Ending your SOS' };
  return {
    icon: Clock,
    tone: 'warning',
    title: '“I’m safe” isn’t sent yet',
    message: alert
      ? 'Your contacts still think you need help. They’re told as soon as Waykeep can be reached.'
      : 'Once Waykeep can be reached, your contacts get one message: you needed help and are safe now.',
  };
}

export function PanicEndedView() {
  const navigation = useNavigation();
  const { panic } = useServices();
  const status = usePanicStatus();
  const resendDeliveries = useResendDeliveries();
  const { data: contacts = [] } = useContacts();
  const { phase, alert, isDelayed } = status;
  // Until the server has "I'm safe", the alert's deliveries are those of the SOS.
  const { recipients, deliveries } =
    phase === 'resolved' && alert
      ? alert
      : buildQueuedDeliveries(contacts, 'panicAllClear');

  function handleDonePress() {
    // The screen closes itself once there is no alert.
    if (phase === 'resolving') navigation.goBack();
    else panic.dismissEndedAlert();
  }

  return (
    <Screen footer={<Button label="Done" onPress={handleDonePress} />}>
      <EmptyState {...getSummary(status)} />
      {phase !== 'expired' && recipients.length > 0 && (
        <Section title="“I’m safe” message">
          <RecipientList
            recipients={recipients}
            deliveries={deliveries}
            onResend={resendDeliveries}
            renderAction={recipient =>
              isDelayed && (
                <TextContactButton recipient={recipient} message="safe" />
              )
            }
          />
        </Section>
      )}
    </Screen>
  );
}
