// One reported item: its content and context, the reasons, and the decision.

import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { Badge } from '../../components/text/Badge';
import { formatTimeAgo } from '../../domain/hazardText';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { ModerationCase } from '../../services/api/moderation';
import { DecisionButtons } from './DecisionButtons';
import { ReportedItem } from './ReportedItem';
import { ReportReasons } from './ReportReasons';

const TARGET_NAMES = {
  hazard: 'Hazard',
  note: 'Hazard note',
  driver: 'Driver profile',
  review: 'Driver review',
  tour: 'Tour',
};

function renderStatus({ decision, hidden }: ModerationCase) {
  if (decision === 'remove') {
    return <Badge label="Removed" tone="danger" icon={Trash} />;
  }
  if (decision === 'restore') {
    return <Badge label="Kept" tone="success" icon={Check} />;
  }
  return hidden ? (
    <Badge label="Hidden" tone="warning" icon={EyeOff} />
  ) : (
    <Badge label="Still visible" icon={Eye} />
  );
}

export function ModerationCaseCard({
  moderationCase,
}: {
  moderationCase: ModerationCase;
}) {
  const { targetType, decidedAt, moderatorName } = moderationCase;
  const nowMs = useCurrentTime(60_000);
  return (
    <Card>
      <Row justify="space-between" wraps>
        <AppText role="heading" variant="row">
          {TARGET_NAMES[targetType]}
        </AppText>
        {renderStatus(moderationCase)}
      </Row>
      <ReportedItem moderationCase={moderationCase} />
      <Divider />
      <ReportReasons moderationCase={moderationCase} nowMs={nowMs} />
      {decidedAt ? (
        <>
          <Divider />
          <AppText variant="detail" color="textSecondary">
            Decided by {moderatorName || 'a former moderator'} ·{' '}
            {formatTimeAgo(decidedAt, nowMs)}
          </AppText>
        </>
      ) : (
        <DecisionButtons moderationCase={moderationCase} />
      )}
    </Card>
  );
}
