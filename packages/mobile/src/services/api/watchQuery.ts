import {
  QueryObserver,
  type QueryClient,
  type QueryKey,
} from '@tanstack/query-core';
import type { Unsubscribe } from '../emitter';

/**
 * Keeps a query active outside React, so that change events and reconnections
 * refetch it, and reports each new result.
 */
export function watchQuery<Data>(
  queryClient: QueryClient,
  query: { queryKey: QueryKey; queryFn: () => Promise<Data> },
  onData: (data: Data) => void
): Unsubscribe {
  let lastUpdateMs = 0;
  let lastData: Data | undefined;
  return new QueryObserver(queryClient, query).subscribe(result => {
    if (!result.isSuccess) return;
    if (result.data === lastData && result.dataUpdatedAt === lastUpdateMs) {
      return;
    }
    lastData = result.data;
    lastUpdateMs = result.dataUpdatedAt;
    onData(result.data);
  });
}
