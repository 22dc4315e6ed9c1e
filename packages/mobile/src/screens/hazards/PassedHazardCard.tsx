// Asks in one tap whether the hazard that the user just passed is still there.

import X from 'lucide-react-native/icons/x';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { HazardIcon } from '../../components/hazards/HazardIcon';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { HAZARD_NAMES } from '../../domain/hazardText';
import type { WarningTarget } from '../../domain/hazardWarningsIndex';
import { useHazardVote } from '../../hooks/useHazardVote';
import type { HazardVote } from '../../services/api/hazards';
import { DriveCard } from './DriveCard';

interface PassedHazardCardProps {
  hazard: WarningTarget;
  onClose: () => void;
}

export function PassedHazardCard({ hazard, onClose }: PassedHazardCardProps) {
  const { mutate: sendVote } = useHazardVote(hazard.id);
  const question = `${HAZARD_NAMES[hazard.type]} still there?`;
  useAnnouncement(question);

  function handleVote(vote: HazardVote) {
    sendVote(vote);
    onClose();
  }

  return (
    <DriveCard>
      <Row gap="m">
        <HazardIcon type={hazard.type} size={36} />
        <Column isFlexible>
          <AppText variant="row" maxFontSizeMultiplier={1.3}>
            {question}
          </AppText>
        </Column>
        <IconButton icon={X} label="Dismiss" size={32} onPress={onClose} />
      </Row>
      <Row>
        <Button
          label="Still there"
          size="large"
          isFlexible
          onPress={() => handleVote('confirm')}
        />
        <Button
          label="Gone"
          variant="neutral"
          size="large"
          isFlexible
          onPress={() => handleVote('gone')}
        />
      </Row>
    </DriveCard>
  );
}
