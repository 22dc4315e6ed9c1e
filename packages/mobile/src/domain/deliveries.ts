// The recipients of an alert or a share, and the state of each message to them.

import { z } from 'zod';
import { CHANNEL_LABELS, CHANNELS, type Contact } from './contacts';

const MAX_RETRY_COUNT = 3;

export const recipientSchema = z.object({
  contactId: z.string(),
  name: z.string(),
  linkUrl: z.string().nullable(),
  seenAt: z.string().nullable(),
  acknowledgedAt: z.string().nullable(),
  isWatching: z.boolean(),
});

export const deliverySchema = z.object({
  id: z.string(),
  contactId: z.string(),
  channel: z.enum(CHANNELS),
  kind: z.string(),
  state: z.enum(['queued', 'sent', 'failed', 'unavailable']),
  attemptCount: z.number(),
  failureReason: z.string().nullable(),
});

export type Recipient = z.infer<typeof recipientSchema>;
export type Delivery = z.infer<typeof deliverySchema>;

const FAILURE_EXPLANATIONS: Record<string, string | undefined> = {
  rejected: 'An address was refused. Check it in Contacts.',
  countryNotAllowed: 'SMS can’t go to their country.',
  optedOut: 'They asked not to get your messages.',
  smsLimitReached: 'You’ve reached the SMS limit for now.',
};

export function isRetrying({ state, attemptCount }: Delivery): boolean {
  return state === 'queued' && attemptCount > 0;
}

export function isAllClear({ kind }: Delivery): boolean {
  return kind === 'panicAllClear' || kind === 'tripAllClear';
}

export function getDeliveryLabel(delivery: Delivery): string {
  const { channel, state, attemptCount } = delivery;
  const channelLabel = CHANNEL_LABELS[channel];
  if (!isRetrying(delivery)) return `${channelLabel} ${state}`;
  return attemptCount <= MAX_RETRY_COUNT
    ? `${channelLabel} retry ${attemptCount} of ${MAX_RETRY_COUNT}`
    : `${channelLabel} retrying`;
}

/** Explains the first failure whose badge is not explanation enough. */
export function getFailureExplanation(
  deliveries: readonly Delivery[]
): string | undefined {
  return deliveries
    .map(({ failureReason }) => FAILURE_EXPLANATIONS[failureReason ?? ''])
    .find(Boolean);
}

/**
 * The messages that wait for a panic write that is still in the queue. Push is
 * left out, since only the server knows who has an account.
 */
export function buildQueuedDeliveries(
  allContacts: readonly Contact[],
  kind: 'panicAlert' | 'panicAllClear'
) {
  const contacts = allContacts.filter(contact => contact.onPanic);
  const recipients = contacts.map<Recipient>(({ id, name }) => ({
    contactId: id,
    name,
    linkUrl: null,
    seenAt: null,
    acknowledgedAt: null,
    isWatching: false,
  }));
  const deliveries = contacts.flatMap(({ id, channels }) =>
    (['sms', 'email'] as const)
      .filter(channel => !['off', 'noAddress'].includes(channels[channel]))
      .map<Delivery>(channel => {
        const isAvailable = channels[channel] === 'available';
        return {
          id: `${id}-${channel}`,
          contactId: id,
          channel,
          kind,
          state: isAvailable ? 'queued' : 'unavailable',
          attemptCount: 0,
          failureReason: isAvailable ? null : channels[channel],
        };
      })
  );
  return { recipients, deliveries };
}
