// The text that users see for each of the server's error codes.

import { ApiError } from '../ApiError';
import { accountErrorMessages } from './accounts';
import { contactErrorMessages } from './contacts';
import { driverErrorMessages } from './drivers';
import { hazardErrorMessages } from './hazards';
import { routeErrorMessages } from './routes';
import { shareErrorMessages } from './shares';
import { tourErrorMessages } from './tours';
import { tripErrorMessages } from './trips';

const GENERAL_MESSAGE = 'Something went wrong. Try again in a moment.';

const MESSAGES_BY_CODE: Record<string, string | undefined> = {
  network_error: 'Can’t reach Waykeep. Check your connection and try again.',
  timeout: 'Waykeep is taking too long to answer. Try again.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  forbidden: 'Your account isn’t allowed to do that.',
  not_found: 'This is no longer available.',
  event_ended: 'This alert has already ended.',
  invalid_input: 'Check what you entered and try again.',
  request_too_large: 'That’s too large to send.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  ...accountErrorMessages,
  ...contactErrorMessages,
  ...driverErrorMessages,
  ...hazardErrorMessages,
  ...routeErrorMessages,
  ...shareErrorMessages,
  ...tourErrorMessages,
  ...tripErrorMessages,
};

export function getErrorMessage(error: unknown): string {
  return (
    (error instanceof ApiError && MESSAGES_BY_CODE[error.code]) ||
    GENERAL_MESSAGE
  );
}
