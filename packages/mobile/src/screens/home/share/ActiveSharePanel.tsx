// The active share: its time, who is watching, each contact's messages and Stop.

import { useQuery } from '@tanstack/react-query';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Fuel from 'lucide-react-native/icons/fuel';
import Link from 'lucide-react-native/icons/link';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radio from 'lucide-react-native/icons/radio';
import Timer from 'lucide-react-native/icons/timer';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { FigureRow } from '../../../components/layout/FigureRow';
import { Row } from '../../../components/layout/Row';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { RecipientList } from '../../../components/safety/RecipientList';
import { Badge } from '../../../components/text/Badge';
import { useServices } from '../../../context/ServicesContext';
import type { Recipient } from '../../../domain/deliveries';
import { formatTimeWithDay } from '../../../domain/tripSchedule';
import { useAction } from '../../../hooks/useAction';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useResendDeliveries } from '../../../hooks/useResendDeliveries';
import { getShareQuery } from '../../../services/api/shares';
import type { ActiveShare } from '../../../stores/sharing';
import { LocationPermissionNotice } from '../menu/LocationPermissionNotice';
import { SheetQueryContent } from '../SheetQueryContent';
import { ShareTrail } from './ShareTrail';
import { useShareStatus } from './useShareStatus';

interface ActiveSharePanelProps {
  share: ActiveShare;
  onClose: () => void;
}

// No event announces that a contact has stopped watching.
const REFETCH_INTERVAL_MS = 30_000;

const PAUSE_NOTICES = {
  noConnection: {
    icon: CloudOff,
    title: 'No connection',
    message: 'Your contacts see your last position until you reconnect.',
  },
  noFix: {
    icon: LocateOff,
    title: 'Looking for your position',
    message: 'Your contacts see the last one that your phone found.',
  },
};

export function ActiveSharePanel({ share, onClose }: ActiveSharePanelProps) {
  const { homeSheet, http, sharing } = useServices();
  const { copyText } = useExternalActions();
  const { nowMs, pauseReason, timeLeft } = useShareStatus(share);
  const query = useQuery({
    ...getShareQuery(http, share.id),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const resendDeliveries = useResendDeliveries();
  const stop = useAction(sharing.stopShare);
  const recipients =
    pauseReason === 'noConnection' ? undefined : query.data?.recipients;
  const watchingText = recipients
    ? `${recipients.filter(({ isWatching }) => isWatching).length} of ${recipients.length}`
    : 'Unknown';

  function handleStop() {
    stop.mutate();
    onClose();
  }

  function renderCopyButton({ name, linkUrl }: Recipient) {
    if (!linkUrl) return null;
    return (
      <IconButton
        icon={Link}
        label={`Copy link for ${name}`}
        variant="secondary"
        size={36}
        onPress={() => copyText(linkUrl, `Link for ${name} copied`)}
      />
    );
  }

  const footer = (
    <Row>
      <Button
        label="Amenities"
        icon={Fuel}
        variant="secondary"
        isFlexible
        onPress={() => homeSheet.openSheet({ kind: 'amenities' })}
      />
      <Button
        label="Stop"
        accessibilityLabel="Stop sharing"
        icon={CircleStop}
        variant="destructive"
        isFlexible
        onPress={handleStop}
      />
    </Row>
  );

  return (
    <>
      <ShareTrail points={query.data?.points} />
      <SheetPanel
        title="You’re sharing"
        subtitle={
          share.endsAt
            ? `Until ${formatTimeWithDay(share.endsAt, nowMs)}`
            : 'Until you stop'
        }
        trailing={
          pauseReason ? (
            <Badge label="Not updating" tone="warning" />
          ) : (
            <Badge label="Live" tone="success" icon={Radio} />
          )
        }
        onClose={onClose}
        footer={footer}
      >
        <LocationPermissionNotice />
        {pauseReason && pauseReason !== 'noPermission' && (
          <Notice tone="warning" {...PAUSE_NOTICES[pauseReason]} />
        )}
        <RowGroup>
          <FigureRow
            figures={[
              {
                value: timeLeft ?? 'No limit',
                label: 'Time left',
                icon: Timer,
              },
              { value: watchingText, label: 'Watching', icon: Eye },
            ]}
          />
        </RowGroup>
        <SheetQueryContent
          query={query}
          errorTitle="Couldn’t check who got your link"
        >
          {details => (
            <RecipientList
              recipients={details.recipients}
              deliveries={details.deliveries}
              onResend={resendDeliveries}
              renderAction={renderCopyButton}
            />
          )}
        </SheetQueryContent>
      </SheetPanel>
    </>
  );
}
