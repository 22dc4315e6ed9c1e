// Both ends of the trip with their times, the contacts to alert and the driver.

import { addMinutes } from 'date-fns/addMinutes';
import { StyleSheet } from 'react-native';
import { DateTimeField } from '../../../components/controls/DateTimeField';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { useIsCompactLayout } from '../../../components/layout/useIsCompactLayout';
import { TripContactsRow } from '../../../components/safety/TripContactsRow';
import { formatClockTime } from '../../../domain/formatting';
import { formatTimeWithDay } from '../../../domain/tripSchedule';
import { spacing } from '../../../theme/metrics';
import { EndpointsCard } from '../route/EndpointsCard';
import { ChosenDriverRow } from './ChosenDriverRow';
import type { EndpointSearch } from './useEndpointSearch';
import type { TripForm } from './useTripForm';

interface TripPlanCardProps {
  form: TripForm;
  search: EndpointSearch;
  onEditAlerts: () => void;
}

/** Where the arrival picker opens when no route suggests a time. */
const PICKER_OFFSET_MINUTES = 30;

export function TripPlanCard({
  form,
  search,
  onEditAlerts,
}: TripPlanCardProps) {
  const { origin, destination, deadline, driverId, nowMs } = form;
  const { departAt, arriveAt, leavesNow } = form.schedule;
  const hasSeparateTimes = useIsCompactLayout();

  const departureField = (
    <DateTimeField
      label="Leave"
      mode="datetime"
      value={departAt}
      text={leavesNow ? 'Now' : formatTimeWithDay(departAt, nowMs)}
      minimumDate={new Date(nowMs)}
      onChange={form.setDeparture}
    />
  );
  const arrivalField = (
    <DateTimeField
      label="Arrive"
      mode="datetime"
      value={arriveAt ?? addMinutes(departAt, PICKER_OFFSET_MINUTES)}
      text={arriveAt ? formatTimeWithDay(arriveAt, nowMs) : 'Set time'}
      isPlaceholder={!arriveAt}
      minimumDate={departAt}
      onChange={form.setArrival}
    />
  );

  return (
    <EndpointsCard
      origin={{
        name: origin?.name ?? 'Where from?',
        isPlaceholder: !origin,
        onPress: search.chooseOrigin,
        trailing: !hasSeparateTimes && departureField,
      }}
      destination={{
        name: destination?.name ?? 'Where to?',
        isPlaceholder: !destination,
        onPress: search.chooseDestination,
        trailing: !hasSeparateTimes && destination && arrivalField,
      }}
    >
      {hasSeparateTimes && (
        <>
          <Row wraps gap="xs" justify="space-between" style={styles.times}>
            {departureField}
            {destination && arrivalField}
          </Row>
          <Divider />
        </>
      )}
      <TripContactsRow
        contacts={form.contactSelection.selectedContacts}
        condition={
          deadline
            ? `If I miss my ${formatClockTime(deadline)} check-in`
            : 'If I miss my check-in'
        }
        onPress={onEditAlerts}
      />
      {driverId && (
        <>
          <Divider />
          <ChosenDriverRow driverId={driverId} onPress={onEditAlerts} />
        </>
      )}
    </EndpointsCard>
  );
}

const styles = StyleSheet.create({
  times: {
    paddingLeft: spacing.l,
    paddingRight: spacing.m,
    paddingVertical: spacing.xs,
  },
});
