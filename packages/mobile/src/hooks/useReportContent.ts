import { useServices } from '../context/ServicesContext';
import { getErrorMessage } from '../services/api/errorMessages';
import {
  buildContentReportWrite,
  type ReportTargetType,
} from '../services/api/moderation';

const OFFENSIVE = 'Offensive or abusive';
const SPAM = 'Spam or advertising';
const MISLEADING = 'False or misleading';
const PERSONAL = 'Shares personal information';
const OTHER = 'Something else';

const REASONS: Record<ReportTargetType, string[]> = {
  hazard: ['It was never there', 'Wrong place or type', OTHER],
  note: [OFFENSIVE, SPAM, MISLEADING, PERSONAL],
  driver: ['Unsafe driving or conduct', 'Fake profile', OFFENSIVE, OTHER],
  review: [OFFENSIVE, SPAM, MISLEADING, PERSONAL],
  tour: ['Scam or unsafe', MISLEADING, OFFENSIVE, OTHER],
};

/**
 * Returns a function that asks for a reason and reports an item to the
 * moderators. It shows the outcome itself, and never rejects.
 */
export function useReportContent() {
  const { feedback, offlineQueue, queryClient } = useServices();

  return async (
    targetType: ReportTargetType,
    targetId: string
  ): Promise<void> => {
    const reason = await feedback.showDialog({
      title: `Report this ${targetType}?`,
      message: 'Choose a reason. Nobody sees who sent the report.',
      layout: 'list',
      options: REASONS[targetType].map(label => ({ label, value: label })),
    });
    if (reason === null) return;
    try {
      const { status } = await offlineQueue.submitWrite(
        buildContentReportWrite({ targetType, targetId, reason })
      );
      if (status === 'queued') {
        feedback.showToast('neutral', 'Report saved. It isn’t sent yet.');
        return;
      }
      feedback.showToast('success', 'Reported. A moderator will review it.');
      // The report may have hidden the item, in any list that shows it.
      void queryClient.invalidateQueries();
    } catch (error) {
      feedback.showToast('warning', getErrorMessage(error));
    }
  };
}
