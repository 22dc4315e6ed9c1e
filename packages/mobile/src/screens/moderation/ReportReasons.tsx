// Why users reported an item, with equal reasons counted together.

import Flag from 'lucide-react-native/icons/flag';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { formatCount } from '../../domain/formatting';
import { formatTimeAgo } from '../../domain/hazardText';
import type { ModerationCase } from '../../services/api/moderation';

interface ReportReasonsProps {
  moderationCase: ModerationCase;
  nowMs: number;
}

export function ReportReasons({ moderationCase, nowMs }: ReportReasonsProps) {
  const { reports, reportCount, createdAt } = moderationCase;
  const countsByReason = new Map<string, number>();
  for (const { reason } of reports) {
    countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1);
  }

  return (
    <Section
      title={formatCount(reportCount, 'report')}
      accessory={
        <AppText variant="detail" color="textSecondary">
          {formatTimeAgo(createdAt, nowMs)}
        </AppText>
      }
      footnote={
        reportCount > reports.length
          ? `Reasons of the latest ${reports.length}.`
          : undefined
      }
    >
      {[...countsByReason].map(([reason, count]) => (
        <Row key={reason}>
          <Icon icon={Flag} size={15} color="textSecondary" />
          <AppText variant="compact" weight="regular">
            {count > 1 ? `${reason} (${count})` : reason}
          </AppText>
        </Row>
      ))}
    </Section>
  );
}
