import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { getErrorMessage } from '../services/api/errorMessages';
import { useRefetchResources } from './useRefetchResources';

/**
 * A write outside a form. A failure shows a toast. It is pending until the
 * `changedResources` have been refetched, which follows a failure too.
 */
export function useAction<Input = void, Result = unknown>(
  performAction: (input: Input) => Promise<Result>,
  changedResources: string[] = []
) {
  const { feedback } = useServices();
  const refetchResources = useRefetchResources(changedResources);
  return useMutation({
    mutationFn: (input: Input) => performAction(input),
    onError: error => feedback.showToast('warning', getErrorMessage(error)),
    onSettled: refetchResources,
  });
}
