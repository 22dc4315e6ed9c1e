import { expect, pressButton, test } from '../support/fixtures';
import {
  createAccount,
  createEmailAddress,
  readSignInCode,
} from '../support/server';

test('a contact added to an empty account is listed, and deleting it empties the list', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await page.getByRole('tab', { name: 'Contacts' }).click();

  await pressButton(page, 'Add contact');
  await page.getByLabel('Name').fill('Sofia Rossi');
  await page.getByLabel('E-mail').fill(' Sofia@Example.com ');
  await pressButton(page, 'Save');
  await expect(page.getByText('sofia@example.com')).toBeVisible();

  await pressButton(page, /Sofia Rossi/);
  await pressButton(page, 'Delete contact');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No contacts yet')).toBeVisible();
});

test('a newcomer signs in by e-mailed code, gives a name and sets up a contact', async ({
  openPhone,
}) => {
  const email = createEmailAddress();
  const page = await openPhone();

  await page.getByLabel('E-mail').fill(email);
  await pressButton(page, 'Send code');
  await page
    .getByLabel('Code', { exact: true })
    .fill(await readSignInCode(email));
  await page.getByLabel('Your name').fill('Camille Laurent');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Add contact');
  await page.getByLabel('Name', { exact: true }).fill('Daniel Okafor');
  await page.getByLabel('Phone', { exact: true }).fill('06 12 34 56 78');
  await pressButton(page, 'Save');
  await expect(page.getByText('+377612345678')).toBeVisible();
  await pressButton(page, 'Done');

  await expect(page.getByText('1 contact ready')).toBeVisible();
});
