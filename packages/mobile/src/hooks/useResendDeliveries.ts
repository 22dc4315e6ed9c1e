import { useServices } from '../context/ServicesContext';
import { resendDelivery } from '../services/api/deliveries';
import { useAction } from './useAction';

/** Returns RecipientList's `onResend`. */
export function useResendDeliveries(): (deliveryIds: string[]) => void {
  const { http } = useServices();
  return useAction(
    (ids: string[]) => Promise.all(ids.map(id => resendDelivery(http, id))),
    ['panic-alerts', 'trips', 'share-sessions', 'activity']
  ).mutate;
}
