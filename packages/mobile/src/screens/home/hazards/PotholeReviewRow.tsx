// The home sheet's way into the Pothole prompt, which it also opens after a drive.

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '../../../components/controls/ListRow';
import { HazardIcon } from '../../../components/hazards/HazardIcon';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useServices } from '../../../context/ServicesContext';
import { formatCount, formatList } from '../../../domain/formatting';

/** Opens the prompt only from the resting home screen, so it interrupts nothing. */
function useAutomaticPrompt(): void {
  const { drive, feedback, tracking } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDue = useStore(drive.potholes.promptStore, state => state.isDue);
  const hasDialog = useStore(feedback.store, state => state.dialog !== null);
  const isInPanic = useStore(
    tracking.store,
    ({ demands }) => demands.panic || demands.panicCountdown
  );
  const shouldOpen = isDue && isFocused && !hasDialog && !isInPanic;

  useEffect(() => {
    if (shouldOpen) navigation.navigate('PotholePrompt');
  }, [navigation, shouldOpen]);
}

export function PotholeReviewRow() {
  const { potholes, statusStore } = useServices().drive;
  const navigation = useNavigation();
  const { jolts, bumps } = useStore(potholes.reviewStore, potholes.getFindings);
  const isDriving = useStore(statusStore, status => status.isDriving);
  useAutomaticPrompt();

  if (isDriving || jolts.length + bumps.length === 0) return null;
  const counts = [
    ...(jolts.length > 0 ? [formatCount(jolts.length, 'hard jolt')] : []),
    ...(bumps.length > 0 ? [formatCount(bumps.length, 'smaller bump')] : []),
  ];
  return (
    <RowGroup>
      <ListRow
        title="Were these potholes?"
        subtitle={`${formatList(counts)} to review`}
        leading={<HazardIcon type="pothole" size={40} hasTile />}
        onPress={() => navigation.navigate('PotholePrompt')}
      />
    </RowGroup>
  );
}
