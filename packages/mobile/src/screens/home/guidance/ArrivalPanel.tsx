// The end of guidance. An active trip still offers its check-in.

import Flag from 'lucide-react-native/icons/flag';
import { Button } from '../../../components/controls/Button';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { FollowingCamera } from '../../../components/map/FollowingCamera';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { IconCircle } from '../../../components/text/IconCircle';
import { useServices } from '../../../context/ServicesContext';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import type { NamedPlace } from '../../../stores/homeSheet';
import { TripButtons } from '../trip/TripButtons';
import { TripStatusButton } from '../trip/TripStatusButton';

const ARRIVAL_ZOOM = 16.5;
const TITLE = 'You’ve arrived';

export function ArrivalPanel({ destination }: { destination: NamedPlace }) {
  const { guidance } = useServices();
  const trip = useActiveTrip();
  useAnnouncement(TITLE);
  return (
    <>
      <FollowingCamera center={destination} zoom={ARRIVAL_ZOOM} />
      <SheetPanel
        title={TITLE}
        subtitle={destination.name}
        leading={<IconCircle icon={Flag} tone="success" size={48} />}
        onClose={guidance.stopGuidance}
        footer={
          trip ? (
            <TripButtons trip={trip} />
          ) : (
            <Button label="Done" size="large" onPress={guidance.stopGuidance} />
          )
        }
      >
        <TripStatusButton />
      </SheetPanel>
    </>
  );
}
