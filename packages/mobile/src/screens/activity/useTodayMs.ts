import { useCurrentTime } from '../../hooks/useCurrentTime';

/** The current time for text that only changes with the date, such as "yesterday". */
export function useTodayMs(): number {
  return useCurrentTime(60_000);
}
