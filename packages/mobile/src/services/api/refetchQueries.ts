import type { QueryClient } from '@tanstack/query-core';

/**
 * Refetches `resources` after a write. A request that is already running is
 * cancelled, since its response may predate the write.
 */
export function refetchQueries(
  queryClient: QueryClient,
  resources: string[]
): void {
  for (const resource of resources) {
    const filters = { queryKey: [resource] };
    void queryClient
      .cancelQueries(filters)
      .then(() => queryClient.invalidateQueries(filters));
  }
}
