// Check in and Extend, or what is left to do while an answer is not delivered.

import Check from 'lucide-react-native/icons/check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/layout/Row';
import { useServices } from '../../../context/ServicesContext';
import { isEnding, type ActiveTrip } from '../../../domain/trip';
import { buildReassuranceSms } from '../../../domain/tripMessages';
import { useContactsByIds } from '../../../hooks/useContactsByIds';
import { useExternalActions } from '../../../hooks/useExternalActions';

const EXTENSION_OPTIONS = ([15, 30, 60] as const).map(minutes => ({
  label: `+${minutes} min`,
  value: minutes,
}));

const BUTTON_LAYOUT = { size: 'large', isFlexible: true } as const;

export function TripButtons({ trip }: { trip: ActiveTrip }) {
  const { feedback, offlineQueue, trips } = useServices();
  const { composeSms } = useExternalActions();
  const { pendingAnswer, isSending } = trip;
  const isUndelivered = pendingAnswer !== null && !isSending;
  const smsOptions = useContactsByIds(trip.contactIds).flatMap(
    ({ name, phone }) => (phone ? [{ label: name, value: phone }] : [])
  );
  const offersSms = isUndelivered && smsOptions.length > 0;

  async function handleExtend() {
    const minutes = await feedback.showDialog({
      title: 'Need more time?',
      options: EXTENSION_OPTIONS,
    });
    if (minutes) await trips.extendTrip(minutes);
  }

  async function handleText() {
    const phone =
      smsOptions.length === 1
        ? smsOptions[0].value
        : await feedback.showDialog({
            title: 'Text that you’re safe',
            options: smsOptions,
          });
    if (phone) await composeSms(phone, buildReassuranceSms(trip));
  }

  return (
    <Row>
      {isUndelivered && isEnding(trip) ? (
        <Button
          {...BUTTON_LAYOUT}
          label="Retry"
          icon={RefreshCw}
          variant="neutral"
          onPress={() => offlineQueue.retryNow()}
        />
      ) : (
        <Button
          {...BUTTON_LAYOUT}
          label="Check in"
          icon={Check}
          isLoading={pendingAnswer === 'check-in'}
          isDisabled={pendingAnswer === 'cancel'}
          onPress={trips.checkIn}
        />
      )}
      {offersSms && (
        <Button
          {...BUTTON_LAYOUT}
          label="Text"
          accessibilityLabel="Text a contact"
          icon={MessageSquare}
          variant={isEnding(trip) ? 'primary' : 'neutral'}
          onPress={handleText}
        />
      )}
      {!isUndelivered && trip.phase !== 'alerted' && (
        <Button
          {...BUTTON_LAYOUT}
          label="Extend"
          icon={ClockPlus}
          variant="neutral"
          isLoading={pendingAnswer === 'extend'}
          isDisabled={isEnding(trip)}
          onPress={handleExtend}
        />
      )}
    </Row>
  );
}
