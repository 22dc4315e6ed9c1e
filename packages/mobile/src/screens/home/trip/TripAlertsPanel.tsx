// What happens after a missed check-in: who is alerted, when, and about which driver.

import CarFront from 'lucide-react-native/icons/car-front';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { ScrollingChipGroup } from '../../../components/controls/ScrollingChipGroup';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Section } from '../../../components/layout/Section';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { IconCircle } from '../../../components/text/IconCircle';
import { formatClockTime, formatTravelTime } from '../../../domain/formatting';
import { ANSWER_TIMEOUT_MINUTES } from '../../../domain/trip';
import { ContactChecklist } from '../ContactChecklist';
import { ChosenDriverRow } from './ChosenDriverRow';
import type { TripForm } from './useTripForm';

interface TripAlertsPanelProps {
  form: TripForm;
  onChooseDriver: () => void;
  onClose: () => void;
}

const GRACE_OPTIONS = [0, 10, 30, 60].map(minutes => ({
  value: minutes,
  label: minutes === 0 ? 'None' : formatTravelTime(minutes * 60),
}));

export function TripAlertsPanel({
  form,
  onChooseDriver,
  onClose,
}: TripAlertsPanelProps) {
  const promptTime = form.deadline
    ? `at ${formatClockTime(form.deadline)}`
    : 'when it runs out';
  return (
    <SheetPanel
      size="full"
      title="Check-in alerts"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Section title="Who to alert">
        <ContactChecklist
          selection={form.contactSelection}
          switchedOffText="Trip alerts are off for them"
        />
      </Section>
      <Section
        title="Grace after arrival"
        footnote={`Waykeep asks “Are you safe?” ${promptTime}. Without an answer in ${ANSWER_TIMEOUT_MINUTES} minutes, your contacts get your last location, even if your phone is off.`}
      >
        <ScrollingChipGroup
          label="Grace after arrival"
          options={GRACE_OPTIONS}
          value={form.graceMinutes}
          onChange={form.setGraceMinutes}
        />
      </Section>
      <Section title="Driver">
        <RowGroup>
          {form.driverId ? (
            <ChosenDriverRow
              driverId={form.driverId}
              onPress={onChooseDriver}
            />
          ) : (
            <ListRow
              leading={<IconCircle icon={CarFront} size={32} />}
              title="Name your driver"
              subtitle="Optional. An alert includes the vehicle and plate."
              onPress={onChooseDriver}
            />
          )}
        </RowGroup>
      </Section>
    </SheetPanel>
  );
}
