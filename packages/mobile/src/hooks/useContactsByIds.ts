import type { Contact } from '../domain/contacts';
import { useContacts } from './useContacts';

/** Leaves out contacts that were deleted since. */
export function useContactsByIds(contactIds: readonly string[]): Contact[] {
  const { data: contacts = [] } = useContacts();
  return contacts.filter(({ id }) => contactIds.includes(id));
}
