// Responds to axios requests with handlers, as JSON, without a network.

import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { match } from 'path-to-regexp';
import type { Page } from '../../../src/services/api/types';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface FakeRequest<Body = unknown> {
  method: HttpMethod;
  url: string;
  pathParams: Record<string, string>;
  query: Record<string, string | undefined>;
  body: Body;
  token: string | undefined;
}

/** Thrown by a handler to respond with an error. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly field?: string
  ) {
    super(`status=${status} code=${code}`);
  }
}

interface HttpRoute {
  method: HttpMethod;
  matchPath: ReturnType<typeof match<Record<string, string>>>;
  handleRequest: (request: FakeRequest) => unknown;
}

export function toPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function getRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
  errorCode = 'not_found'
): Item {
  const record = records.find(candidate => candidate.id === id);
  if (!record) throw new FakeHttpError(404, errorCode);
  return record;
}

/** Adds `record`, or replaces the one with its id. */
export function upsertRecord<Item extends { id: string }>(
  records: Item[],
  record: Item
): void {
  const index = records.findIndex(({ id }) => id === record.id);
  records[index < 0 ? records.length : index] = record;
}

export class FakeRouter {
  readonly requests: FakeRequest[] = [];
  /** The clock of the Date header minus the phone's. */
  clockOffsetMs = 0;
  private readonly routes: HttpRoute[] = [];

  /** `path` is like `/contacts/:id`. A later route overrides an earlier one. */
  addRoute<Body = unknown, Response = unknown>(
    method: HttpMethod,
    path: string,
    handleRequest: (request: FakeRequest<Body>) => Response | Promise<Response>
  ): void {
    this.routes.unshift({
      method,
      matchPath: match(path),
      handleRequest: handleRequest as HttpRoute['handleRequest'],
    });
  }

  /** Makes a route fail until the returned function is called. */
  failRoute(
    method: HttpMethod,
    path: string,
    error: FakeHttpError
  ): () => void {
    this.addRoute(method, path, () => Promise.reject(error));
    const [route] = this.routes;
    return () => this.routes.splice(this.routes.indexOf(route), 1);
  }

  getRequests(method: HttpMethod, path: string): FakeRequest[] {
    return this.requests.filter(
      request => request.method === method && match(path)(request.url)
    );
  }

  readonly adapter: AxiosAdapter = async config => {
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      const data = await Promise.race([
        this.dispatchRequest(config),
        rejectOnTimeout(config),
      ]);
      const date = new Date(Date.now() + this.clockOffsetMs).toUTCString();
      return { ...response, headers: { date }, data: JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      const { status, code, message, field } = error;
      const data = { code, message, fields: field && { [field]: message } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status,
        data,
      });
    }
  };

  private async dispatchRequest(
    config: InternalAxiosRequestConfig
  ): Promise<unknown> {
    const method = config.method?.toUpperCase() as HttpMethod;
    const [url, search] = (config.url ?? '').split('?');
    for (const route of this.routes) {
      const pathMatch = route.method === method && route.matchPath(url);
      if (!pathMatch) continue;
      const request = {
        method,
        url,
        pathParams: pathMatch.params,
        query: {
          ...Object.fromEntries(new URLSearchParams(search)),
          ...config.params,
        },
        body:
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data,
        token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      };
      this.requests.push(request);
      return route.handleRequest(request);
    }
    throw new FakeHttpError(404, 'not_found');
  }
}

function rejectOnTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  const error = new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
  return new Promise((_, reject) =>
    setTimeout(() => reject(error), config.timeout)
  );
}
