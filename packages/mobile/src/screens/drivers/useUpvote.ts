import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import {
  getDriverQuery,
  setDriverUpvote,
  type Driver,
  type DriverPage,
} from '../../services/api/drivers';
import { DRIVER_LISTS_KEY } from './useDriverQueries';

/** A refetch would sort the rows by the new score, under the user's finger. */
function replaceInLists(queryClient: QueryClient, driver: Driver): void {
  const replaceInPage = (page: DriverPage) => ({
    ...page,
    items: page.items.map(item => (item.id === driver.id ? driver : item)),
  });
  queryClient.setQueriesData<InfiniteData<DriverPage>>(
    { queryKey: DRIVER_LISTS_KEY },
    list => list && { ...list, pages: list.pages.map(replaceInPage) }
  );
}

/** Shows a toggle at once, and reverts it if the request fails. */
export function useUpvote(driver: Driver) {
  const { http, queryClient } = useServices();
  const action = useAction(async (isUpvoted: boolean) => {
    const savedDriver = await setDriverUpvote(http, driver.id, isUpvoted);
    const { queryKey } = getDriverQuery(http, driver.id);
    queryClient.setQueryData(queryKey, savedDriver);
    replaceInLists(queryClient, savedDriver);
  });
  const isUpvoted = action.isPending ? action.variables : driver.upvoted;

  return {
    isUpvoted,
    upvoteCount: driver.upvotes - Number(driver.upvoted) + Number(isUpvoted),
    toggleUpvote() {
      if (!action.isPending) action.mutate(!isUpvoted);
    },
  };
}
