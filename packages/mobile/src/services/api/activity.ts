import type { HttpClient } from './httpClient';
import { getClockOffsetMs } from './serverClock';
import type { Schemas } from './types';

export type Activity = Schemas['ActivityResponse'];

/** The user's open panic alert, trip and share, and who can see them. */
export function getActivityQuery(http: HttpClient) {
  return {
    queryKey: ['activity'],
    queryFn: async () => {
      const response = await http.get<Activity>('/activity');
      return { ...response.data, clockOffsetMs: getClockOffsetMs(response) };
    },
  };
}
