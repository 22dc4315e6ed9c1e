// A hazard's detail. Without signal it shows what the phone has cached.

import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { TextLink } from '../../../components/controls/TextLink';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { HazardIcon } from '../../../components/hazards/HazardIcon';
import { Row } from '../../../components/layout/Row';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { useServices } from '../../../context/ServicesContext';
import { HAZARD_NAMES } from '../../../domain/hazardText';
import { useReportContent } from '../../../hooks/useReportContent';
import { hasErrorCode } from '../../../services/api/ApiError';
import type { SheetProps } from '../../../stores/homeSheet';
import { HazardFigures } from './HazardFigures';
import { HazardNotes } from './HazardNotes';
import { HazardVoteButtons } from './HazardVoteButtons';
import { NoteComposer } from './NoteComposer';
import { SelectedHazardPin } from './SelectedHazardPin';
import { useHazardCache } from './useHazardCache';
import { usePlaceSubtitle } from './usePlaceSubtitle';

export function HazardSheet({ hazardId, onClose }: SheetProps<'hazard'>) {
  const { hazardCache } = useServices().drive;
  const reportContent = useReportContent();
  const query = useQuery({
    queryKey: ['hazards', hazardId],
    queryFn: () => hazardCache.refreshHazard(hazardId),
    staleTime: 0,
  });
  const { hazards } = useHazardCache();
  const hazard = query.data ?? hazards.find(({ id }) => id === hazardId);
  const subtitle = usePlaceSubtitle(hazard, query.data?.street);

  if (hasErrorCode(query.error, 'hazard_not_found')) {
    return (
      <SheetPanel title="Hazard" onClose={onClose}>
        <EmptyState
          icon={MapPinOff}
          tone="neutral"
          title="No longer on the map"
          message="This hazard was removed, or is hidden until a moderator reviews it."
          action={{ label: 'Back to the map', onPress: onClose }}
        />
      </SheetPanel>
    );
  }
  if (!hazard) {
    return (
      <SheetPanel title="Hazard" onClose={onClose}>
        <QueryContent query={query} skeletonRowCount={3}>
          {() => null}
        </QueryContent>
      </SheetPanel>
    );
  }

  const status = query.data?.status ?? 'active';
  const isActive = status === 'active';
  return (
    <>
      <SelectedHazardPin type={hazard.type} coordinates={hazard} />
      <SheetPanel
        title={HAZARD_NAMES[hazard.type]}
        subtitle={subtitle}
        leading={<HazardIcon type={hazard.type} hasTile />}
        footer={isActive && <NoteComposer hazardId={hazardId} />}
        onClose={onClose}
      >
        <HazardFigures hazard={hazard} />
        {isActive && (
          <HazardVoteButtons
            hazardId={hazardId}
            savedVote={query.data?.myVote ?? null}
          />
        )}
        {status === 'expired' && (
          <Notice
            icon={CircleCheck}
            tone="success"
            title="No longer on the map"
            message="Others marked it gone, or nobody confirmed it for 60 days."
          />
        )}
        {status === 'hidden' && (
          <Notice
            icon={EyeOff}
            tone="warning"
            title="Hidden after reports"
            message="Only moderators can see this hazard."
          />
        )}
        <HazardNotes hazardId={hazardId} hazardQuery={query} />
        {isActive && (
          <Row>
            <TextLink
              icon={Flag}
              label="Report a problem"
              onPress={() => reportContent('hazard', hazardId)}
            />
          </Row>
        )}
      </SheetPanel>
    </>
  );
}
