// The one hazard card of a drive: the warning, or the question after passing.

import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { PassedHazardCard } from './PassedHazardCard';
import { WarningCard } from './WarningCard';

export function HazardWarningBanner() {
  const { drive } = useServices();
  const warning = useStore(drive.store, state => state.warning);
  const passedHazard = useStore(drive.store, state => state.passedHazard);

  if (warning) return <WarningCard key={warning.key} warning={warning} />;
  return (
    passedHazard && (
      <PassedHazardCard
        key={passedHazard.key}
        hazard={passedHazard}
        onClose={drive.dismissPassedHazard}
      />
    )
  );
}
