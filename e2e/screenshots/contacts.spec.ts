import { captureScreen } from '../support/capture';
import { expect, pressButton, test } from '../support/fixtures';
import { createContact } from '../support/safety';
import { createAccount } from '../support/server';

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

  await pressButton(page, /Daniel Okafor/);
  await captureScreen(page, 'contact-editor');

  await pressButton(page, 'Delete contact');
  await captureScreen(page, 'contact-delete');
});

test('contacts that cannot be loaded', async ({ openPhone }) => {
  const { token, user } = await createAccount();
  const page = await openPhone();
  await page.route('**/api/contacts', route => route.abort());
  await page.evaluate(
    authSession => window.simulator.services.session.startSession(authSession),
    { token, user }
  );
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'contacts-error');
});
