import { createContact } from './safety';
import { createAccount, type Account } from './server';

/** Creates a traveller whose contact is the account `watcher`. */
export async function createWatchedTraveller(
  watcher: Account,
  name = 'Sofia Rossi'
): Promise<Account & { contactId: string }> {
  const traveller = await createAccount(name);
  const { displayName, email } = watcher.user;
  const contact = await createContact(traveller, { name: displayName, email });
  return { ...traveller, contactId: contact.id };
}
