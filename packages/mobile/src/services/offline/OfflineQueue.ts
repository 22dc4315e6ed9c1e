// The one queue of writes that must survive lost signal and app restarts.

import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { ApiError } from '../api/ApiError';
import type { HttpClient } from '../api/httpClient';
import type { KeyValueStorage } from '../device/storage';
import { Emitter } from '../emitter';
import { loadPersistedStore, type PersistedStore } from '../persistedStore';
import {
  getRetryDelayMs,
  LANES,
  queuedWriteSchema,
  shouldRetry,
  type Lane,
  type QueuedWrite,
  type WriteRequest,
} from './queuedWrite';

export type WriteOutcome<Response> =
  { status: 'sent'; response: Response } | { status: 'queued' };

interface Submitter {
  resolve(outcome: WriteOutcome<unknown>): void;
  reject(error: ApiError): void;
}

export class OfflineQueue {
  readonly sentWrites = new Emitter<{
    write: QueuedWrite;
    response: unknown;
  }>();
  /** Refusals that no `submitWrite` call is waiting for. */
  readonly droppedWrites = new Emitter<{
    write: QueuedWrite;
    error: ApiError;
  }>();

  private readonly sendingLanes = new Set<Lane>();
  private readonly failureCounts = new Map<Lane, number>();
  private readonly retryTimers = new Map<Lane, ReturnType<typeof setTimeout>>();
  private readonly submitters = new Map<string, Submitter>();

  private constructor(
    /** Holds the writes of every account that has used this phone. */
    readonly store: PersistedStore<{ writes: QueuedWrite[] }>,
    private readonly http: HttpClient,
    private readonly getUserId: () => string | undefined
  ) {}

  static async load(
    storage: KeyValueStorage,
    http: HttpClient,
    getUserId: () => string | undefined
  ): Promise<OfflineQueue> {
    const schema = z.object({ writes: z.array(queuedWriteSchema) });
    const store = await loadPersistedStore(storage, 'offlineQueue', schema, {
      writes: [],
    });
    return new OfflineQueue(store, http, getUserId);
  }

  /** The signed-in account's writes. The others wait for their own sign-in. */
  getPendingWrites(): QueuedWrite[] {
    const { writes } = this.store.getState();
    return writes.filter(write => write.userId === this.getUserId());
  }

  /**
   * Stores the write and tries to send it. Resolves as `queued` if it has to
   * wait for a retry, and rejects with the ApiError of an immediate refusal.
   */
  async submitWrite<Response>(
    request: WriteRequest
  ): Promise<WriteOutcome<Response>> {
    const userId = this.getUserId();
    if (!userId) {
      throw new Error(`cannot queue url=${request.url} while signed out`);
    }
    const write = {
      ...request,
      id: createUuid(),
      userId,
      queuedAtMs: Date.now(),
    };
    const outcome = new Promise<WriteOutcome<unknown>>((resolve, reject) =>
      this.submitters.set(write.id, { resolve, reject })
    );
    await this.saveWrites([...this.store.getState().writes, write]);
    this.cancelRetry(write.lane);
    this.sendNextWrite();
    return outcome as Promise<WriteOutcome<Response>>;
  }

  async removeWrites(
    predicate: (write: QueuedWrite) => boolean
  ): Promise<void> {
    const { writes } = this.store.getState();
    await this.saveWrites(writes.filter(write => !predicate(write)));
  }

  /** Ends every back-off, for when the connection has returned. */
  retryNow(): void {
    LANES.forEach(lane => this.cancelRetry(lane));
    this.failureCounts.clear();
    this.sendNextWrite();
  }

  // A full disk must not stop a panic: the write is still sent from memory.
  private async saveWrites(writes: QueuedWrite[]): Promise<void> {
    await this.store.saveState({ writes }).catch(console.error);
  }

  // A lane waits for the requests of higher lanes, never for lower ones.
  private sendNextWrite(): void {
    const writes = this.getPendingWrites();
    for (const lane of LANES) {
      if (this.sendingLanes.has(lane)) return;
      const write = writes.find(candidate => candidate.lane === lane);
      if (write && !this.retryTimers.has(lane)) {
        void this.sendWrite(write);
        return;
      }
    }
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    const { lane, method, url, body, hasSentAt } = write;
    const data = hasSentAt ? { ...body, sentAt: new Date() } : body;
    this.sendingLanes.add(lane);
    await this.http
      .request({ method, url, data })
      .then(
        response => this.completeWrite(write, response.data),
        (error: ApiError) =>
          shouldRetry(write, error)
            ? this.scheduleRetry(lane)
            : this.dropWrite(write, error)
      )
      .finally(() => {
        this.sendingLanes.delete(lane);
        this.sendNextWrite();
      });
  }

  private async completeWrite(write: QueuedWrite, response: unknown) {
    this.failureCounts.delete(write.lane);
    // Listeners store the response first, so no state shows neither of the two.
    this.sentWrites.emit({ write, response });
    await this.removeWrites(({ id }) => id === write.id);
    this.takeSubmitter(write)?.resolve({ status: 'sent', response });
  }

  private async dropWrite(write: QueuedWrite, error: ApiError) {
    await this.removeWrites(({ id }) => id === write.id);
    const submitter = this.takeSubmitter(write);
    if (submitter) submitter.reject(error);
    else this.droppedWrites.emit({ write, error });
  }

  private scheduleRetry(lane: Lane): void {
    const failureCount = (this.failureCounts.get(lane) ?? 0) + 1;
    this.failureCounts.set(lane, failureCount);
    const timer = setTimeout(() => {
      this.retryTimers.delete(lane);
      this.sendNextWrite();
    }, getRetryDelayMs(failureCount));
    this.retryTimers.set(lane, timer);
    for (const write of this.store.getState().writes) {
      if (LANES.indexOf(write.lane) >= LANES.indexOf(lane)) {
        this.takeSubmitter(write)?.resolve({ status: 'queued' });
      }
    }
  }

  private cancelRetry(lane: Lane): void {
    clearTimeout(this.retryTimers.get(lane));
    this.retryTimers.delete(lane);
  }

  private takeSubmitter(write: QueuedWrite): Submitter | undefined {
    const submitter = this.submitters.get(write.id);
    this.submitters.delete(write.id);
    return submitter;
  }
}
