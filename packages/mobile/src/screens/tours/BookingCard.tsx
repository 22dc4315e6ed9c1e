// What both sides see of a booking: its status, date, party, pickup and phone.

import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ListRow, type ListRowProps } from '../../components/controls/ListRow';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { RowGroup } from '../../components/layout/RowGroup';
import { AppText } from '../../components/text/AppText';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import {
  describeBookingStatus,
  formatPartySize,
  formatTourDate,
} from '../../domain/tour';
import { useExternalActions } from '../../hooks/useExternalActions';
import type { Booking } from '../../services/api/bookings';
import { spacing } from '../../theme/metrics';

function Fact({ icon, children }: { icon: LucideIcon; children: ReactNode }) {
  return (
    <Row style={styles.fact}>
      <Icon icon={icon} size={16} color="textSecondary" />
      <AppText variant="compact">{children}</AppText>
    </Row>
  );
}

interface BookingCardProps extends PropsWithChildren {
  booking: Booking;
  heading: ListRowProps;
  /** Follows the party size. */
  seatsNote?: string;
  /** The other side's number, which the server gives once the booking is accepted. */
  phoneNumber: string | null;
}

export function BookingCard({
  booking,
  heading,
  seatsNote,
  phoneNumber,
  children,
}: BookingCardProps) {
  const { callPhoneNumber } = useExternalActions();
  return (
    <RowGroup>
      <ListRow {...heading} />
      <Column gap="m" style={styles.body}>
        <Column gap="s">
          <Row justify="space-between" style={styles.statusRow}>
            <Fact icon={Calendar}>{formatTourDate(booking.date)}</Fact>
            <Badge {...describeBookingStatus(booking)} />
          </Row>
          <Fact icon={Users}>
            {formatPartySize(booking.partySize)}
            {seatsNote ? (
              <AppText variant="detail" color="textSecondary">
                {` · ${seatsNote}`}
              </AppText>
            ) : null}
          </Fact>
          <Fact icon={MapPin}>{booking.pickup}</Fact>
        </Column>
        {phoneNumber ? (
          <Button
            label={`Call ${phoneNumber}`}
            icon={Phone}
            variant="secondary"
            size="small"
            onPress={() => callPhoneNumber(phoneNumber)}
          />
        ) : null}
        {booking.status === 'accepted' && !phoneNumber && (
          <Fact icon={Phone}>No phone number given</Fact>
        )}
        {children}
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.l, paddingTop: spacing.m },
  // Where both do not fit, the status goes above the facts.
  statusRow: { flexWrap: 'wrap-reverse' },
  fact: { maxWidth: '100%' },
});
