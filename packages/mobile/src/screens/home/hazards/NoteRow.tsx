// A note with its age. Notes never show their author.

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { IconButton } from '../../../components/controls/IconButton';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { IconCircle } from '../../../components/text/IconCircle';
import { formatTimeAgo } from '../../../domain/hazardText';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useReportContent } from '../../../hooks/useReportContent';
import type { HazardNote } from '../../../services/api/hazards';

export function NoteRow({ note }: { note: HazardNote }) {
  const reportContent = useReportContent();
  const age = formatTimeAgo(note.createdAt, useCurrentTime(60_000));
  return (
    <Row gap="m" align="flex-start">
      <IconCircle
        icon={note.hidden ? EyeOff : MessageSquareText}
        tone={note.hidden ? 'warning' : 'neutral'}
        size={36}
      />
      <Column isFlexible>
        <AppText variant="compact" weight="regular">
          {note.text}
        </AppText>
        <AppText
          variant="detail"
          color={note.hidden ? 'warning' : 'textSecondary'}
        >
          {note.hidden ? `${age} · Hidden from other users` : age}
        </AppText>
      </Column>
      {!note.hidden && (
        <IconButton
          icon={Ellipsis}
          label={`Report the note: ${note.text}`}
          variant="plain"
          onPress={() => reportContent('note', note.id)}
        />
      )}
    </Row>
  );
}
