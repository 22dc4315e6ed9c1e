// What a contact can do during a share.

import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { useStore } from 'zustand';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/layout/Row';
import { CallTravellerButton } from './CallTravellerButton';
import { useShowDirections } from './useShowDirections';
import type { TrackProps } from './useTrackStore';

export function ShareActions({ watch, trackStore }: TrackProps) {
  const hasLocation = useStore(trackStore, track => track.lastPoint !== null);
  const showDirections = useShowDirections(watch);

  function handleDirectionsPress() {
    const { lastPoint } = trackStore.getState();
    if (lastPoint) showDirections(lastPoint);
  }

  return (
    <Row>
      <CallTravellerButton watch={watch} />
      <Button
        label="Directions"
        icon={CornerUpRight}
        variant="secondary"
        isFlexible
        isDisabled={!hasLocation}
        onPress={handleDirectionsPress}
      />
    </Row>
  );
}
