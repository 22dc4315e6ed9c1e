// The cache of server data. A query key starts with the resource's first path
// segment under /api, which is what the server's change events name.

import { QueryClient } from '@tanstack/query-core';
import { ApiError } from './ApiError';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails and its screen says so, instead of pausing.
      queries: {
        networkMode: 'always',
        staleTime: 30_000,
        retry: (failureCount, error) =>
          failureCount < 1 &&
          error instanceof ApiError &&
          error.isTransient &&
          error.code !== 'timeout',
      },
      mutations: { networkMode: 'always' },
    },
  });
}
