import { useServices } from '../../../context/ServicesContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import {
  fetchHistory,
  type HistoryResource,
} from '../../../services/api/history';

// The queries of the sections above the history.
const SECTION_QUERY_KEYS = [
  ['activity'],
  ['watches', 'open'],
  ['trips', 'reminders'],
];

/** One history list. Its `refetch` refreshes the rest of the tab too. */
export function useHistory(resource: HistoryResource) {
  const { http, queryClient } = useServices();
  const query = usePagedQuery([resource, 'history'], cursor =>
    fetchHistory(http, resource, cursor)
  );

  async function refetch() {
    const [result] = await Promise.all([
      query.refetch(),
      ...SECTION_QUERY_KEYS.map(queryKey =>
        queryClient.refetchQueries({ queryKey })
      ),
    ]);
    return result;
  }

  return { ...query, refetch };
}
