import type { AxiosError } from 'axios';
import { buildWrite } from '../../../dev/testing/QueueHarness';
import { toApiError } from '../api/ApiError';
import { isRefusal } from './queuedWrite';

const checkInWrite = {
  ...buildWrite('safety'),
  id: 'write-1',
  userId: 'alice',
  queuedAtMs: 0,
};

function buildNotFoundError(data: unknown) {
  return toApiError({ response: { status: 404, data } } as AxiosError<never>);
}

test('a 404 from the server refuses a safety write', () => {
  const error = buildNotFoundError({ code: 'not_found' });

  expect(isRefusal(checkInWrite, error)).toBe(true);
});

test('a 404 page from a proxy does not refuse a safety write', () => {
  const error = buildNotFoundError('404 page not found');

  expect(isRefusal(checkInWrite, error)).toBe(false);
});
