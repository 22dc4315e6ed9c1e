// Chooses who sees the user's movement, and for how long.

import { useMutation } from '@tanstack/react-query';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { InlineError } from '../../../components/feedback/InlineError';
import { Section } from '../../../components/layout/Section';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { useServices } from '../../../context/ServicesContext';
import { formatTravelTime } from '../../../domain/formatting';
import { usePermission } from '../../../hooks/usePermission';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { ContactChecklist } from '../ContactChecklist';
import { LocationPermissionNotice } from '../menu/LocationPermissionNotice';
import { useContactSelection } from '../useContactSelection';

const DEFAULT_DURATION_MINUTES = 60;

const DURATION_OPTIONS = [
  ...[15, 30, 60, 120, 240, 480].map(minutes => ({
    value: minutes,
    label: formatTravelTime(minutes * 60),
  })),
  { value: null, label: 'Until I stop' },
];

export function ShareSetupPanel({ onClose }: { onClose: () => void }) {
  const { sharing } = useServices();
  const { ensurePermission } = usePermission('location');
  const selection = useContactSelection('onShare');
  const [durationMinutes, setDurationMinutes] = useState<number | null>(
    DEFAULT_DURATION_MINUTES
  );
  const start = useMutation({ mutationFn: sharing.startShare });
  const viewerContactIds = selection.selectedContacts.map(({ id }) => id);

  async function handleStart() {
    if (await ensurePermission())
      start.mutate({ viewerContactIds, durationMinutes });
  }

  const durationText =
    durationMinutes === null
      ? 'until you stop'
      : `for ${formatTravelTime(durationMinutes * 60)}`;
  const footer = (
    <>
      <InlineError
        message={start.error ? getErrorMessage(start.error) : undefined}
      />
      <Button
        label="Start sharing"
        icon={Radio}
        isLoading={start.isPending}
        isDisabled={viewerContactIds.length === 0}
        onPress={handleStart}
      />
    </>
  );

  return (
    <SheetPanel
      title="Share movement"
      subtitle={`Your live position, ${durationText}`}
      onClose={onClose}
      footer={footer}
    >
      <LocationPermissionNotice />
      <Section title="Share with">
        <ContactChecklist
          selection={selection}
          switchedOffText="Sharing is off for them"
        />
      </Section>
      <Section title="For how long">
        <ChipGroup
          label="For how long"
          options={DURATION_OPTIONS}
          value={durationMinutes}
          onChange={setDurationMinutes}
        />
      </Section>
    </SheetPanel>
  );
}
