// The one HTTP client. Every failed request rejects with an ApiError.

import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import { toApiError } from './ApiError';

export type HttpClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 10_000;

interface HttpClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  getToken: () => string | null;
  onTokenRejected: () => void;
}

export function createHttpClient({
  apiUrl,
  adapter,
  getToken,
  onTokenRejected,
}: HttpClientOptions): HttpClient {
  const client = axios.create({
    baseURL: `${apiUrl}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    adapter,
  });

  // Synchronous, so that a request carries the token of the account that made it.
  client.interceptors.request.use(
    config => {
      const token = getToken();
      if (token) config.headers.Authorization = `Bearer ${token}`;
      return config;
    },
    null,
    { synchronous: true }
  );

  client.interceptors.response.use(null, error => {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;
    const apiError = toApiError(error);
    // A late refusal of an earlier token must not end the current sign-in.
    const hasCurrentToken =
      error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (apiError.status === 401 && hasCurrentToken) onTokenRejected();
    throw apiError;
  });

  return client;
}
