// The user's contacts, kept on the phone so that an SOS can name them offline.

import { z } from 'zod';
import { contactSchema, type Contact } from '../domain/contacts';
import {
  createContact,
  deleteContact,
  getContactsQuery,
  updateContact,
  type ContactFields,
} from '../services/api/contacts';
import { watchQuery } from '../services/api/watchQuery';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';

export async function loadContacts(core: CoreServices) {
  const { http, queryClient, session } = core;
  const store = await loadAccountStore(
    core,
    'contacts',
    z.array(contactSchema)
  );
  const query = getContactsQuery(http);

  session.runWhileSignedIn(() => {
    const storedContacts = store.getState().value;
    if (storedContacts) {
      queryClient.setQueryData(query.queryKey, storedContacts, {
        updatedAt: 0,
      });
    }
    return watchQuery(queryClient, query, value => store.setState({ value }));
  });

  /** Empty until the contacts have loaded once on this phone. */
  function getContacts(): Contact[] {
    return store.getState().value ?? [];
  }

  // The list shows a change even if the refetch that follows it fails.
  async function applyChange(change: (contacts: Contact[]) => Contact[]) {
    await queryClient.cancelQueries(query);
    queryClient.setQueryData<Contact[]>(
      query.queryKey,
      contacts => contacts && change(contacts)
    );
    void queryClient.invalidateQueries(query);
  }

  async function addContact(fields: ContactFields): Promise<void> {
    const contact = await createContact(http, fields);
    await applyChange(contacts => [
      ...contacts.filter(({ id }) => id !== contact.id),
      contact,
    ]);
  }

  async function changeContact(id: string, fields: ContactFields) {
    const contact = await updateContact(http, id, fields);
    await applyChange(contacts =>
      contacts.map(other => (other.id === id ? contact : other))
    );
  }

  async function removeContact(id: string): Promise<void> {
    await deleteContact(http, id);
    await applyChange(contacts => contacts.filter(other => other.id !== id));
  }

  return { getContacts, addContact, changeContact, removeContact };
}
