import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '../services/api/types';

function mergePages<P extends Page<unknown>>({ pages }: InfiniteData<P>): P {
  return { ...pages[0], items: pages.flatMap(page => page.items) };
}

/** A cursor-paginated list. Its data is the first page, with every loaded item. */
export function usePagedQuery<P extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<P>
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: mergePages<P>,
  });
}
