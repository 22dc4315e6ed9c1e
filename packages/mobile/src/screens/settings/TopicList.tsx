// Short explanations, each under its heading and icon.

import type { LucideIcon } from 'lucide-react-native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { IconCircle } from '../../components/text/IconCircle';

export interface Topic {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function TopicList({ topics }: { topics: Topic[] }) {
  return topics.map(({ icon, title, text }) => (
    <Row key={title} gap="m" align="flex-start">
      <IconCircle icon={icon} />
      <Column isFlexible gap="xs">
        <AppText role="heading" variant="row">
          {title}
        </AppText>
        <AppText variant="compact" weight="regular" color="textSecondary">
          {text}
        </AppText>
      </Column>
    </Row>
  ));
}
