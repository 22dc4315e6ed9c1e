import type { AxiosError } from 'axios';
import type { Schemas } from './types';

/** A failed request. `status` is null if no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {}
  ) {
    super(message);
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500;
  }
}

export function toApiError(
  error: AxiosError<Partial<Schemas['ErrorResponse']> | undefined>
): ApiError {
  if (!error.response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error';
    return new ApiError(null, code, error.message);
  }
  // A proxy's error page has no JSON body.
  const { status, data } = error.response;
  return new ApiError(
    status,
    data?.code ?? 'proxy_error',
    data?.message ?? error.message,
    data?.fields
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
