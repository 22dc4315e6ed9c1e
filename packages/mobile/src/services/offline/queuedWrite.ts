// A request that is stored before it is sent, and the rules for retrying it.

import { z } from 'zod';
import { ApiError } from '../api/ApiError';

/** In order of priority. Writes in one lane are sent in the order queued. */
export const LANES = ['panic', 'safety', 'location', 'community'] as const;

const queuedWriteSchema = z.object({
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

/** An unreadable write is skipped, so that it cannot take the others with it. */
export const storedQueueSchema = z.object({
  writes: z
    .array(queuedWriteSchema.nullable().catch(null))
    .transform(writes => writes.filter(write => write !== null)),
});

const EVENT_START_URL_PATTERN = /^\/(panic-alerts|trips\/[^/]+\/start)(\?|$)/;
const SAFETY_RETRY_STATUSES = [401, 408, 429];
// Short enough that a write leaves within 30 s of an unnoticed reconnection.
const MAX_RETRY_DELAY_MS = 15_000;

/** Only a refusal by the server drops a write; every other failure is retried. */
export function isRefusal(
  write: QueuedWrite,
  error: unknown
): error is ApiError {
  if (!(error instanceof ApiError) || error.isTransient) return false;
  if (write.lane === 'community') return true;
  // A proxy can answer 403 or 404 while the server behind it restarts.
  if (error.code === 'proxy_error') return false;
  return !SAFETY_RETRY_STATUSES.some(status => status === error.status);
}

/** Whether the write starts a panic alert or a trip. A share is never queued. */
export function startsEvent({ url }: QueuedWrite): boolean {
  return EVENT_START_URL_PATTERN.test(url);
}

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
