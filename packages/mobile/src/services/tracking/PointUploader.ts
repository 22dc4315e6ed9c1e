// Turns fixes into batches in the offline queue. Fixes drive it, because timers
// can pause in the background.

import {
  limitTrail,
  simplifyTrail,
  TRAIL_TOLERANCE_METERS,
} from '../../domain/trail';
import {
  buildLocationWrite,
  getQueuedPoints,
  isLocationWrite,
  MAX_BATCH_POINT_COUNT,
  type LocationPoint,
} from '../api/locationPoints';
import type { OfflineQueue } from '../offline/OfflineQueue';

// While a batch is unsent, new points join it this often. Each time rewrites it.
const BACKLOG_SAVE_INTERVAL_MS = 60_000;
// Fixes arrive a little early or late; without this, 5 s would often be 6 s.
const FIX_JITTER_MS = 250;

export class PointUploader {
  private bufferedPoints: LocationPoint[] = [];
  private lastQueuedPoint: LocationPoint | null = null;
  private lastQueuedAtMs = -Infinity;

  constructor(private readonly queue: OfflineQueue) {}

  addPoint(
    point: LocationPoint,
    uploadIntervalMs: number,
    nowMs: number
  ): void {
    this.bufferedPoints.push(point);
    const hasBacklog = this.queue.getPendingWrites().some(isLocationWrite);
    const intervalMs = hasBacklog ? BACKLOG_SAVE_INTERVAL_MS : uploadIntervalMs;
    // The absolute value covers a clock that was set back.
    const elapsedMs = Math.abs(nowMs - this.lastQueuedAtMs);
    if (elapsedMs < intervalMs - FIX_JITTER_MS) return;
    this.lastQueuedAtMs = nowMs;
    this.queueBatch();
  }

  /** Makes the next fix upload at once, so that a new event gets a position. */
  uploadNextFix(): void {
    this.lastQueuedAtMs = -Infinity;
  }

  discardPoints(): void {
    this.bufferedPoints = [];
    this.lastQueuedPoint = null;
  }

  // The queue holds one batch at most, so a long time offline is one request.
  private queueBatch(): void {
    const backlog = this.queue
      .getPendingWrites()
      .filter(isLocationWrite)
      .flatMap(getQueuedPoints);
    const points = limitTrail(
      [...backlog, ...this.takeSimplifiedPoints()],
      MAX_BATCH_POINT_COUNT
    );
    this.queue.enqueueWrite(buildLocationWrite(points), isLocationWrite);
  }

  private takeSimplifiedPoints(): LocationPoint[] {
    // The line continues from the previous batch, whose point is not repeated.
    const previousPoints = this.lastQueuedPoint ? [this.lastQueuedPoint] : [];
    const points = simplifyTrail(
      [...previousPoints, ...this.bufferedPoints],
      TRAIL_TOLERANCE_METERS
    ).slice(previousPoints.length);
    this.lastQueuedPoint = points[points.length - 1];
    this.bufferedPoints = [];
    return points;
  }
}
