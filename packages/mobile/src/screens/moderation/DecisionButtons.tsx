// Restore and Remove for an open case. Removing is final, so it asks first.

import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Row';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import {
  decideModerationCase,
  type ModerationCase,
  type ModerationDecision,
} from '../../services/api/moderation';

export function DecisionButtons({
  moderationCase: { id, targetType, hidden },
}: {
  moderationCase: ModerationCase;
}) {
  const { feedback, http } = useServices();
  const {
    mutate: sendDecision,
    isPending,
    variables,
  } = useAction(
    async (decision: ModerationDecision) => {
      await decideModerationCase(http, id, decision);
      feedback.showToast(
        'success',
        decision === 'remove' ? 'Removed.' : 'Everyone can see it.'
      );
    },
    ['moderation', 'hazards', 'drivers', 'tours']
  );

  async function handleRemove() {
    const isConfirmed = await feedback.askConfirmation({
      title: `Remove this ${targetType}?`,
      message: 'Users will never see it again. This can’t be undone.',
      confirmLabel: 'Remove for good',
      isDestructive: true,
    });
    if (isConfirmed) sendDecision('remove');
  }

  return (
    <Row>
      <Button
        label={hidden ? 'Restore' : 'Keep'}
        variant="secondary"
        size="small"
        isFlexible
        isDisabled={isPending}
        isLoading={isPending && variables === 'restore'}
        onPress={() => sendDecision('restore')}
      />
      <Button
        label="Remove"
        variant="destructive"
        size="small"
        isFlexible
        isDisabled={isPending}
        isLoading={isPending && variables === 'remove'}
        onPress={handleRemove}
      />
    </Row>
  );
}
