// The one queue of writes that must survive lost signal and app restarts.
// Delivery is at least once, so the server must accept a replay of each write.

import { v4 as createUuid } from 'uuid';
import type { ApiError } from '../api/ApiError';
import type { HttpClient } from '../api/httpClient';
import type { KeyValueStorage } from '../device/storage';
import { Emitter } from '../emitter';
import { loadPersistedStore, type PersistedStore } from '../persistedStore';
import {
  getRetryDelayMs,
  isRefusal,
  LANES,
  startsEvent,
  storedQueueSchema,
  type Lane,
  type QueuedWrite,
  type WriteRequest,
} from './queuedWrite';

export type WriteOutcome<Response> =
  { status: 'sent'; response: Response } | { status: 'queued' };

type WritePredicate = (write: QueuedWrite) => boolean;

interface Submitter {
  resolve(outcome: WriteOutcome<unknown>): void;
  reject(error: ApiError): void;
}

/** A listener's defect must not leave a finished write in the queue. */
function emitSafely<Value>(emitter: Emitter<Value>, value: Value): void {
  try {
    emitter.emit(value);
  } catch (error) {
    console.error(error);
  }
}

export class OfflineQueue {
  /** Reports only the signed-in account's writes. */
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
  /** Lanes whose back-off was cancelled after their current request began. */
  private readonly urgentLanes = new Set<Lane>();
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
    const store = await loadPersistedStore(
      storage,
      'offlineQueue',
      storedQueueSchema,
      { writes: [] }
    );
    return new OfflineQueue(store, http, getUserId);
  }

  /** The signed-in account's writes. The others wait for their own sign-in. */
  getPendingWrites(): QueuedWrite[] {
    return this.store.getState().writes.filter(write => this.isOwnWrite(write));
  }

  /**
   * Stores the write and tries to send it. Resolves as `queued` if it has to
   * wait for a retry, and rejects with the ApiError of an immediate refusal.
   */
  async submitWrite<Response>(
    request: WriteRequest
  ): Promise<WriteOutcome<Response>> {
    const write = this.buildWrite(request);
    const [outcome] = await Promise.all([
      new Promise<WriteOutcome<unknown>>((resolve, reject) =>
        this.submitters.set(write.id, { resolve, reject })
      ),
      this.addWrite(write),
    ]);
    return outcome as WriteOutcome<Response>;
  }

  /**
   * Like `submitWrite`, but only the emitters report the result. Pending writes
   * that match `isSuperseded` are removed in the same save.
   */
  enqueueWrite(request: WriteRequest, isSuperseded?: WritePredicate): void {
    void this.addWrite(this.buildWrite(request), isSuperseded);
  }

  /** For an account whose sign-in has just ended; it is sent at the next one. */
  enqueueAccountWrite(userId: string, request: WriteRequest): void {
    void this.addWrite(this.buildWrite(request, userId));
  }

  /** For a voluntary sign-out or an account deletion, before or after it. */
  async discardAccountWrites(userId: string): Promise<void> {
    await this.saveWrites(write => write.userId === userId);
  }

  /** Ends every back-off, for when the connection has returned. */
  retryNow(): void {
    LANES.forEach(lane => this.cancelRetry(lane));
    this.failureCounts.clear();
    this.sendNextWrite();
  }

  private isOwnWrite(write: QueuedWrite): boolean {
    return write.userId === this.getUserId();
  }

  private buildWrite(
    request: WriteRequest,
    userId = this.getUserId()
  ): QueuedWrite {
    if (!userId) {
      throw new Error(`cannot queue url=${request.url} while signed out`);
    }
    return { ...request, id: createUuid(), userId, queuedAtMs: Date.now() };
  }

  // The request does not wait for the save, so slow storage cannot delay a panic.
  private addWrite(write: QueuedWrite, isSuperseded?: WritePredicate) {
    const savePromise = this.saveWrites(
      other => this.isOwnWrite(other) && isSuperseded?.(other) === true,
      [write]
    );
    this.cancelRetry(write.lane);
    this.sendNextWrite();
    return savePromise;
  }

  // A full disk must not stop a panic: the write is still sent from memory.
  private async saveWrites(
    isRemoved: WritePredicate,
    addedWrites: QueuedWrite[] = []
  ): Promise<void> {
    const { writes } = this.store.getState();
    this.releaseSubmitters(isRemoved);
    const keptWrites = writes.filter(write => !isRemoved(write));
    await this.store
      .saveState({ writes: [...keptWrites, ...addedWrites] })
      .catch(console.error);
  }

  // A lane waits for the requests of higher lanes, never for lower ones.
  private sendNextWrite(): void {
    const writes = this.getPendingWrites();
    for (const lane of LANES) {
      if (this.sendingLanes.has(lane)) return;
      // The server discards points of an event that it does not know yet.
      if (lane === 'location' && writes.some(startsEvent)) continue;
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
    this.urgentLanes.delete(lane);
    try {
      const response = await this.http.request({ method, url, data });
      // After a sign-out the write stays: its replay gives the account the result.
      if (this.isOwnWrite(write)) this.completeWrite(write, response.data);
    } catch (error) {
      if (isRefusal(write, error)) this.dropWrite(write, error);
      else if (this.isOwnWrite(write)) this.scheduleRetry(lane);
    }
    this.sendingLanes.delete(lane);
    this.releaseSubmitters(other => !this.isOwnWrite(other));
    this.sendNextWrite();
  }

  private completeWrite(write: QueuedWrite, response: unknown): void {
    this.failureCounts.delete(write.lane);
    this.takeSubmitter(write)?.resolve({ status: 'sent', response });
    // Listeners store the response first, so no state shows neither of the two.
    emitSafely(this.sentWrites, { write, response });
    void this.saveWrites(({ id }) => id === write.id);
  }

  private dropWrite(write: QueuedWrite, error: ApiError): void {
    this.failureCounts.delete(write.lane);
    const submitter = this.takeSubmitter(write);
    void this.saveWrites(({ id }) => id === write.id);
    if (submitter) {
      submitter.reject(error);
    } else if (this.isOwnWrite(write) || !this.getUserId()) {
      emitSafely(this.droppedWrites, { write, error });
    }
  }

  private scheduleRetry(lane: Lane): void {
    this.releaseSubmitters(
      write => LANES.indexOf(write.lane) >= LANES.indexOf(lane)
    );
    if (this.urgentLanes.has(lane)) return;
    const failureCount = (this.failureCounts.get(lane) ?? 0) + 1;
    this.failureCounts.set(lane, failureCount);
    const timer = setTimeout(() => {
      this.retryTimers.delete(lane);
      this.sendNextWrite();
    }, getRetryDelayMs(failureCount));
    this.retryTimers.set(lane, timer);
  }

  private cancelRetry(lane: Lane): void {
    this.urgentLanes.add(lane);
    clearTimeout(this.retryTimers.get(lane));
    this.retryTimers.delete(lane);
  }

  /** Resolves the matching `submitWrite` calls as `queued`. */
  private releaseSubmitters(predicate: WritePredicate): void {
    for (const write of this.store.getState().writes.filter(predicate)) {
      this.takeSubmitter(write)?.resolve({ status: 'queued' });
    }
  }

  private takeSubmitter(write: QueuedWrite): Submitter | undefined {
    const submitter = this.submitters.get(write.id);
    this.submitters.delete(write.id);
    return submitter;
  }
}
