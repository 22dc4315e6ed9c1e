// Trusted contacts, and which channels can reach them.

import { z } from 'zod';

export const MAX_CONTACT_COUNT = 10;

export const CHANNELS = ['push', 'sms', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export const CHANNEL_LABELS: Record<Channel, string> = {
  push: 'Push',
  sms: 'SMS',
  email: 'E-mail',
};

const channelStatusSchema = z.enum([
  'available',
  'off',
  'noAddress',
  'notConfigured',
  'countryNotAllowed',
  'optedOut',
]);

export const contactSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  onPanic: z.boolean(),
  onTrip: z.boolean(),
  onShare: z.boolean(),
  viaPush: z.boolean(),
  viaSms: z.boolean(),
  viaEmail: z.boolean(),
  channels: z.record(z.enum(CHANNELS), channelStatusSchema),
  isReady: z.boolean(),
  createdAt: z.string(),
});

export type Contact = z.infer<typeof contactSchema>;

/** Returns null for a contact whom SMS or e-mail can reach. */
export function getUnreachableReason({
  isReady,
  channels: { sms, email },
}: Contact): string | null {
  if (isReady) return null;
  if (sms === 'optedOut' || email === 'optedOut') {
    return 'They asked not to get your messages.';
  }
  const remedy = email === 'off' ? 'Turn on e-mail.' : 'Add an e-mail address.';
  if (email === 'notConfigured') return 'Waykeep can’t send e-mail right now.';
  if (sms === 'notConfigured') return `SMS isn’t available. ${remedy}`;
  if (sms === 'countryNotAllowed') {
    return `SMS can’t go to their country. ${remedy}`;
  }
  return 'Turn on SMS or e-mail.';
}

/** The contacts whom an SOS would reach. */
export function getPanicReadyContacts(contacts: readonly Contact[]): Contact[] {
  return contacts.filter(contact => contact.onPanic && contact.isReady);
}
