import type { AxiosResponse } from 'axios';

/**
 * Returns the server's clock minus the phone's, or 0 without a Date header.
 * The header has whole seconds, so the result errs on the low side.
 */
export function getClockOffsetMs({ headers }: AxiosResponse): number {
  const serverTimeMs = Date.parse(headers.date);
  return Number.isNaN(serverTimeMs) ? 0 : serverTimeMs - Date.now();
}
