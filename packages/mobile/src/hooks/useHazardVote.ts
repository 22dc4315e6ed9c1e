import { useServices } from '../context/ServicesContext';
import { buildVoteWrite, type HazardVote } from '../services/api/hazards';
import { useAction } from './useAction';

/** Answers "Still there" or "Gone" for a hazard, and says whether it was sent. */
export function useHazardVote(hazardId: string) {
  const { feedback, offlineQueue } = useServices();
  return useAction(async (vote: HazardVote) => {
    const { status } = await offlineQueue.submitWrite(
      buildVoteWrite(hazardId, vote)
    );
    if (status === 'queued') {
      feedback.showToast('neutral', 'Answer saved. It isn’t sent yet.');
    } else {
      feedback.showToast('success', 'Thanks for letting others know.');
    }
  });
}
