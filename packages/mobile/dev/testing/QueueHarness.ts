// An OfflineQueue on fake storage, with a server whose responses a test sets.

import { createHttpClient } from '../../src/services/api/httpClient';
import { OfflineQueue } from '../../src/services/offline/OfflineQueue';
import type {
  Lane,
  WriteRequest,
} from '../../src/services/offline/queuedWrite';
import { connectThroughFakeNetwork } from '../fakes/network';
import { FakeHttpError } from '../fakes/server/FakeRouter';
import { FakeServer } from '../fakes/server/FakeServer';
import { FakeKeyValueStorage } from '../fakes/storage';
import { FakeConnectivity } from '../fakes/system';

/** `lostResponse` applies the write, and then the request times out. */
export type RequestOutcome = 'accept' | 'timeout' | 'lostResponse' | number;

export function buildWrite(lane: Lane, name: string = lane): WriteRequest {
  return { lane, method: 'POST', url: `/${name}`, body: {}, description: name };
}

export class QueueHarness {
  readonly storage = new FakeKeyValueStorage();
  readonly connectivity = new FakeConnectivity();
  readonly server = new FakeServer();
  /** The writes that the server applied, replays included. */
  readonly appliedWrites: { name: string; token?: string }[] = [];
  /** The signed-in account. Its id is also its token. */
  userId: string | undefined = 'alice';
  latencyMs = 0;
  getOutcome: (name: string) => RequestOutcome = () => 'accept';
  queue!: OfflineQueue;

  constructor() {
    this.server.addRoute('POST', '/*segments', async ({ url, token }) => {
      const name = url.slice(1);
      const outcome = this.getOutcome(name);
      if (outcome === 'accept' || outcome === 'lostResponse') {
        this.appliedWrites.push({ name, token });
      }
      if (this.latencyMs > 0) {
        await new Promise(resolve => setTimeout(resolve, this.latencyMs));
      }
      if (typeof outcome === 'number')
        throw new FakeHttpError(outcome, 'error');
      return outcome === 'accept' ? { name } : new Promise(() => {});
    });
  }

  get appliedNames(): string[] {
    return this.appliedWrites.map(({ name }) => name);
  }

  /** Ends the previous queue's timers and requests, as a killed process does. */
  async launchQueue(): Promise<OfflineQueue> {
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
    const { connectivity, server } = this;
    const http = createHttpClient({
      apiUrl: '',
      adapter: connectThroughFakeNetwork(connectivity, server.adapter, server)
        .httpAdapter,
      getToken: () => this.userId ?? null,
      onTokenRejected: () => this.switchAccount(undefined),
    });
    this.queue = await OfflineQueue.load(this.storage, http, () => this.userId);
    this.queue.retryNow();
    return this.queue;
  }

  switchAccount(userId: string | undefined): void {
    this.userId = userId;
    if (userId) this.queue.retryNow();
  }

  async reconnect(): Promise<void> {
    this.connectivity.isOnline.set(true);
    this.queue.retryNow();
    await jest.advanceTimersByTimeAsync(0);
  }
}
