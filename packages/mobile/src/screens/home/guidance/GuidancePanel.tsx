// The sheet during guidance: what remains, the trip's check-in, and the way out.

import Fuel from 'lucide-react-native/icons/fuel';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { Row } from '../../../components/layout/Row';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { useServices } from '../../../context/ServicesContext';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import type { GuidanceSession } from '../../../stores/guidanceSession';
import { RouteStepList } from '../route/RouteStepList';
import { TripButtons } from '../trip/TripButtons';
import { TripStatusButton } from '../trip/TripStatusButton';
import { DRIVING_BUTTON_SIZE } from './NavigationButtons';
import { RemainingSummary } from './RemainingSummary';
import { useGuidance } from './useGuidance';

export function GuidancePanel({ session }: { session: GuidanceSession }) {
  const { feedback, guidance, homeSheet } = useServices();
  const trip = useActiveTrip();
  const [showsSteps, setShowsSteps] = useState(false);
  const nextStepIndex = useGuidance(state => state.progress?.nextStepIndex);

  // Android's Back is easy to trigger by accident with the phone in a mount.
  async function handleBack() {
    if (showsSteps) return setShowsSteps(false);
    const isConfirmed = await feedback.askConfirmation({
      title: 'End navigation?',
      confirmLabel: 'End navigation',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) guidance.stopGuidance();
  }

  const summaryRow = (
    <Row>
      <RemainingSummary
        isExpanded={showsSteps}
        onPress={() => setShowsSteps(!showsSteps)}
      />
      <IconButton
        icon={Fuel}
        label="Amenities"
        size={DRIVING_BUTTON_SIZE}
        color="text"
        onPress={() => homeSheet.openSheet({ kind: 'amenities' })}
      />
      <IconButton
        icon={X}
        label="End navigation"
        size={DRIVING_BUTTON_SIZE}
        color="text"
        onPress={guidance.stopGuidance}
      />
    </Row>
  );

  return (
    <SheetPanel
      // The footer is out of view at the half detent.
      size={showsSteps && !trip ? 'half' : 'content'}
      header={summaryRow}
      footer={trip && <TripButtons trip={trip} />}
      onClose={handleBack}
    >
      <TripStatusButton />
      {showsSteps && (
        <RouteStepList
          steps={session.route.steps.slice(nextStepIndex)}
          destinationName={session.destination.name}
        />
      )}
    </SheetPanel>
  );
}
