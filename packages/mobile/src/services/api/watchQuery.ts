import {
  QueryObserver,
  type QueryClient,
  type QueryKey,
  type QueryObserverResult,
} from '@tanstack/query-core';
import type { Unsubscribe } from '../emitter';

/**
 * Keeps a query active outside React, so that change events and reconnections
 * refetch it, and reports the cached result, if any, and each new one.
 */
export function watchQuery<Data>(
  queryClient: QueryClient,
  query: { queryKey: QueryKey; queryFn: () => Promise<Data> },
  onData: (data: Data) => void
): Unsubscribe {
  let lastUpdateMs = 0;
  let lastData: Data | undefined;
  function handleResult(result: QueryObserverResult<Data>): void {
    if (!result.isSuccess) return;
    if (result.data === lastData && result.dataUpdatedAt === lastUpdateMs) {
      return;
    }
    lastData = result.data;
    lastUpdateMs = result.dataUpdatedAt;
    onData(result.data);
  }

  const observer = new QueryObserver(queryClient, query);
  const unsubscribe = observer.subscribe(handleResult);
  // An observer reports only changes, and another store may have fetched first.
  handleResult(observer.getCurrentResult());
  return unsubscribe;
}
