// A request that is stored before it is sent, and the rules for retrying it.

import { z } from 'zod';
import type { ApiError } from '../api/ApiError';

/** In order of priority. Writes in one lane are sent in the order queued. */
export const LANES = ['panic', 'safety', 'location', 'community'] as const;

export const queuedWriteSchema = z.object({
  id: z.string(),
  userId: z.string(),
  lane: z.enum(LANES),
  method: z.enum(['POST', 'PUT']),
  url: z.string(),
  body: z.record(z.string(), z.unknown()),
  /** The subject of "… wasn’t sent", such as "Your note". */
  description: z.string(),
  /** Adds the phone's time at each attempt to the body, as `sentAt`. */
  hasSentAt: z.boolean().optional(),
  queuedAtMs: z.number(),
});

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type Lane = QueuedWrite['lane'];
export type WriteRequest = Omit<QueuedWrite, 'id' | 'userId' | 'queuedAtMs'>;

const SAFETY_RETRY_STATUSES = [401, 408, 429];
// Short enough that a write leaves within 30 s of an unnoticed reconnection.
const MAX_RETRY_DELAY_MS = 15_000;

export function shouldRetry(write: QueuedWrite, error: ApiError): boolean {
  if (error.isTransient) return true;
  return (
    write.lane !== 'community' &&
    SAFETY_RETRY_STATUSES.some(status => status === error.status)
  );
}

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
