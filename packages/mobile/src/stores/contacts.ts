import type { CoreServices } from './coreServices';

export type Contacts = Awaited<ReturnType<typeof loadContacts>>;

export async function loadContacts(_core: CoreServices) {
  return {};
}
