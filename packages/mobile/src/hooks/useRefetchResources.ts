import { useServices } from '../context/ServicesContext';

/** Returns a function that refetches every query of `resources`. */
export function useRefetchResources(resources: string[]) {
  const { queryClient } = useServices();
  return () =>
    Promise.all(
      resources.map(resource =>
        queryClient.invalidateQueries({ queryKey: [resource] })
      )
    );
}
