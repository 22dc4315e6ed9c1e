import { captureScreen } from '../support/capture';
import {
  captureFailedSave,
  captureLoadingAndError,
} from '../support/captureStates';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { createContact } from '../support/safety';
import { createAccount } from '../support/server';

const CONTACT_NAMES = 'Ana Ben Chloé Dev Emma Femi Gil Hana Ivo Jo'.split(' ');

test('the contacts setup and a new contact', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await captureScreen(page, 'contacts-empty');

  await page.evaluate(() =>
    window.simulator.services.screenRequests.showScreen({
      screen: 'ContactsSetup',
    })
  );
  await captureScreen(page, 'contacts-setup');

  await pressButton(page, 'Add contact');
  await pressButton(page, 'Save');
  await captureScreen(page, 'contact-editor-errors');

  await page.getByLabel('Name', { exact: true }).fill('Sofia Rossi');
  await page.getByLabel('Phone', { exact: true }).fill('+33 6 39 98 01 02');
  await captureFailedSave(page, {
    name: 'contact-failed-save',
    path: '/contacts',
    buttonName: 'Save',
  });

  await pressButton(page, 'Back to Contacts');
  await captureScreen(page, 'contact-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen(page, 'contacts-setup-filled');
});

test('the contact list and editor', async ({ openPhone }) => {
  const account = await createAccount();
  await createContact(account);
  await createContact(account, {
    name: 'Marie-Hélène Laurent de la Fontaine',
    email: 'marie-helene.laurent.de.la.fontaine@example.com',
    onPanic: false,
  });
  await createContact(account, {
    name: 'Daniel Okafor',
    email: null,
    viaSms: false,
  });
  const page = await openPhone(account);
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByText('Daniel Okafor')).toBeVisible();
  await captureScreen(page, 'contacts');

  await setOnline(page, false);
  await captureScreen(page, 'contacts-cached');

  await setOnline(page, true);
  await pressButton(page, /Daniel Okafor/);
  await captureScreen(page, 'contact-editor');

  await page.getByText('Delete contact').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contact-editor-end');

  await pressButton(page, 'Delete contact');
  await captureScreen(page, 'contact-delete');
});

test('a full list of contacts, and its load', async ({ openPhone }) => {
  const account = await createAccount();
  for (const name of CONTACT_NAMES) await createContact(account, { name });
  const { token, user } = account;
  const page = await openPhone();
  await captureLoadingAndError(
    page,
    { name: 'contacts', path: '/contacts', includesOffline: true },
    async () => {
      await page.evaluate(
        authSession =>
          window.simulator.services.session.startSession(authSession),
        { token, user }
      );
      await page.getByRole('tab', { name: 'Contacts' }).click();
    }
  );
  await captureScreen(page, 'contacts-full');
});
