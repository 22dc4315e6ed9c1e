// Renders a query's data, or its loading or error state while it has none.

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
    refetch: () => Promise<unknown>;
  };
  skeletonRowCount?: number;
  /** Replaces the default rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({
  query,
  skeletonRowCount,
  skeleton = <SkeletonRows rowCount={skeletonRowCount} />,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    );
  }
  return skeleton;
}
