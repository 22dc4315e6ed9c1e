import { createAccount, createEmailAddress, waitForMessage } from './server';

export const OSTENDE_AVENUE = { lat: 43.73742, lng: 7.42459 };

/** Creates a traveller with one e-mail contact. */
export async function createTravellerWithContact() {
  const traveller = await createAccount();
  const email = createEmailAddress();
  const { data: contact } = await traveller.api.post('/contacts', {
    name: 'Sofia Rossi',
    email,
  });

  async function waitForLink(): Promise<string> {
    const { body } = await waitForMessage(email, /\/v\//);
    return /http\S+\/v\/\w+/.exec(body)![0];
  }

  return { api: traveller.api, contactId: contact.id, waitForLink };
}
