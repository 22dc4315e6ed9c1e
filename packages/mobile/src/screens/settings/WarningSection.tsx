// When and how the app warns of hazards.

import { Stepper } from '../../components/controls/Stepper';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { formatDistance } from '../../domain/formatting';
import { useSetting } from '../../hooks/useSetting';
import {
  MAX_ALERT_DISTANCE_METERS,
  MIN_ALERT_DISTANCE_METERS,
} from '../../stores/settings';
import { ControlRow } from './ControlRow';

export function WarningSection() {
  const [alertDistanceMeters, setAlertDistanceMeters] = useSetting(
    'alertDistanceMeters'
  );
  const [isVibrationOn, setIsVibrationOn] = useSetting('isVibrationOn');
  const [isVoiceOn, setIsVoiceOn] = useSetting('isVoiceOn');
  const [units] = useSetting('units');
  return (
    <Section title="Hazard warnings">
      <RowGroup>
        <ControlRow title="Alert distance">
          <Stepper
            label="alert distance"
            value={alertDistanceMeters}
            min={MIN_ALERT_DISTANCE_METERS}
            max={MAX_ALERT_DISTANCE_METERS}
            step={100}
            formatValue={meters => formatDistance(meters, units)}
            onChange={setAlertDistanceMeters}
          />
        </ControlRow>
        <SwitchRow
          title="Vibration"
          value={isVibrationOn}
          onChange={setIsVibrationOn}
        />
        <SwitchRow
          title="Voice"
          subtitle="Spoken warnings and directions"
          value={isVoiceOn}
          onChange={setIsVoiceOn}
        />
      </RowGroup>
    </Section>
  );
}
