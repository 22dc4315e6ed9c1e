import { useServices } from '../../../context/ServicesContext';
import { HAZARD_NAMES } from '../../../domain/hazardText';
import {
  buildHazardReportWrite,
  type HazardDetail,
  type HazardReport,
} from '../../../services/api/hazards';

/** Returns a function that reports a hazard and says what became of the report. */
export function useHazardReport() {
  const { feedback, offlineQueue } = useServices();

  return async ({ type, lat, lng, note }: HazardReport): Promise<void> => {
    const write = buildHazardReportWrite({ type, lat, lng, note });
    const outcome = await offlineQueue.submitWrite<HazardDetail>(write);
    if (outcome.status === 'queued') {
      feedback.showToast('neutral', 'Report saved. It isn’t sent yet.');
    } else if (outcome.response.id === write.body.id) {
      feedback.showToast('success', `${HAZARD_NAMES[type]} reported. Thanks!`);
    } else {
      feedback.showToast(
        'success',
        'Already on the map. Your confirmation was added.'
      );
    }
  };
}
