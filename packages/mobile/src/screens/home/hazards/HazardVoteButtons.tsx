// "Still there" and "It’s gone", with the user's own answer.

import CircleOff from 'lucide-react-native/icons/circle-off';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { Button } from '../../../components/controls/Button';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { useHazardVote } from '../../../hooks/useHazardVote';
import { usePendingWrites } from '../../../hooks/usePendingWrites';
import { isVoteWrite, type HazardVote } from '../../../services/api/hazards';

interface HazardVoteButtonsProps {
  hazardId: string;
  savedVote: HazardVote | null;
}

const ANSWERS = { confirm: 'it’s still there', gone: 'it’s gone' };

export function HazardVoteButtons({
  hazardId,
  savedVote,
}: HazardVoteButtonsProps) {
  const { mutate: sendVote, isPending, variables } = useHazardVote(hazardId);
  const queuedVote = usePendingWrites(write => isVoteWrite(write, hazardId)).at(
    -1
  )?.body.vote as HazardVote | undefined;
  const isQueued = queuedVote !== undefined && !isPending;
  const vote = isQueued ? queuedVote : savedVote;

  return (
    <Column gap="s">
      <Row>
        <Button
          label="Still there"
          icon={ThumbsUp}
          variant={vote === 'gone' ? 'neutral' : 'primary'}
          isFlexible
          isDisabled={isPending}
          isLoading={isPending && variables === 'confirm'}
          onPress={() => sendVote('confirm')}
        />
        <Button
          label="It’s gone"
          icon={CircleOff}
          variant={vote === 'gone' ? 'primary' : 'neutral'}
          isFlexible
          isDisabled={isPending}
          isLoading={isPending && variables === 'gone'}
          onPress={() => sendVote('gone')}
        />
      </Row>
      {vote && (
        <AppText
          variant="detail"
          color={isQueued ? 'warning' : 'textSecondary'}
        >
          {isQueued
            ? `Not sent yet: ${ANSWERS[vote]}.`
            : `You said ${ANSWERS[vote]}.`}
        </AppText>
      )}
    </Column>
  );
}
