import type { Contact } from '../../domain/contacts';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type ContactFields = Schemas['ContactCreateRequest'];

/** One page holds all of an account's contacts. */
export function getContactsQuery(http: HttpClient) {
  return {
    queryKey: ['contacts'],
    queryFn: async (): Promise<Contact[]> =>
      (await http.get<Schemas['ContactPage']>('/contacts')).data.items,
  };
}

export async function createContact(
  http: HttpClient,
  fields: ContactFields
): Promise<Contact> {
  return (await http.post('/contacts', fields)).data;
}

export async function updateContact(
  http: HttpClient,
  id: string,
  changes: Schemas['ContactUpdateRequest']
): Promise<Contact> {
  return (await http.patch(`/contacts/${id}`, changes)).data;
}

export async function deleteContact(
  http: HttpClient,
  id: string
): Promise<void> {
  await http.delete(`/contacts/${id}`);
}
