// A note of the user's that the server does not have yet.

import Clock from 'lucide-react-native/icons/clock';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { IconCircle } from '../../../components/text/IconCircle';

export function QueuedNoteRow({ text }: { text: string }) {
  return (
    <Row gap="m" align="flex-start">
      <IconCircle icon={Clock} tone="warning" size={36} />
      <Column isFlexible>
        <AppText variant="compact" weight="regular">
          {text}
        </AppText>
        <AppText variant="detail" color="warning">
          Not sent yet
        </AppText>
      </Column>
    </Row>
  );
}
