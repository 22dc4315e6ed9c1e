// The user's contacts, kept on the phone so that an SOS can name them offline.

import { z } from 'zod';
import { contactSchema, type Contact } from '../domain/contacts';
import { getContactsQuery } from '../services/api/contacts';
import { watchQuery } from '../services/api/watchQuery';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';

export type Contacts = Awaited<ReturnType<typeof loadContacts>>;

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

  return { getContacts };
}
