// Why a field or a form was refused. Renders nothing without a message.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { useAnnouncement } from './useAnnouncement';

export function InlineError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" align="flex-start">
      <Icon icon={CircleAlert} size={17} color="warning" />
      <AppText variant="detail" weight="medium" color="warning">
        {message}
      </AppText>
    </Row>
  );
}
