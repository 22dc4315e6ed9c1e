// Answers axios requests from handlers, as JSON, without a network.

import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { match } from 'path-to-regexp';
import type { Page } from '../../../src/services/api/types';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface FakeRequest<Body = unknown> {
  method: Method;
  url: string;
  pathParams: Record<string, string>;
  query: Record<string, string | undefined>;
  body: Body;
  token: string | undefined;
}

/** Thrown by a handler to answer with an error. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly field?: string
  ) {
    super(`status=${status} code=${code}`);
  }
}

interface Route {
  method: Method;
  matchPath: ReturnType<typeof match<Record<string, string>>>;
  handleRequest: (request: FakeRequest) => unknown;
}

export function toPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function getRecord<Item extends { id: string }>(
  records: Item[],
  id: string
): Item {
  const record = records.find(candidate => candidate.id === id);
  if (!record) throw new FakeHttpError(404, 'not_found');
  return record;
}

export class FakeRouter {
  readonly requests: FakeRequest[] = [];
  /** The clock of the Date header minus the phone's. */
  clockOffsetMs = 0;
  private readonly routes: Route[] = [];

  /** `path` is like `/contacts/:id`. A later route overrides an earlier one. */
  addRoute<Body = unknown, Response = unknown>(
    method: Method,
    path: string,
    handleRequest: (request: FakeRequest<Body>) => Response | Promise<Response>
  ): void {
    this.routes.unshift({
      method,
      matchPath: match(path),
      handleRequest: handleRequest as Route['handleRequest'],
    });
  }

  /** Makes a route fail until the returned function is called. */
  failRoute(method: Method, path: string, error: FakeHttpError): () => void {
    this.addRoute(method, path, () => Promise.reject(error));
    const [route] = this.routes;
    return () => this.routes.splice(this.routes.indexOf(route), 1);
  }

  getRequests(method: Method, path: string): FakeRequest[] {
    return this.requests.filter(
      request => request.method === method && match(path)(request.url)
    );
  }

  readonly adapter: AxiosAdapter = async config => {
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      const data = await Promise.race([
        this.dispatch(config),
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

  private async dispatch(config: InternalAxiosRequestConfig): Promise<unknown> {
    const method = config.method?.toUpperCase() as Method;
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
