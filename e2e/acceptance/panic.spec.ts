import type { Page } from '@playwright/test';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { createContact, holdSos } from '../support/safety';
import {
  createAccount,
  readInbox,
  waitForMessage,
  type Account,
} from '../support/server';

async function setUp(openPhone: (account: Account) => Promise<Page>) {
  const account = await createAccount();
  const contact = await createContact(account);
  const page = await openPhone(account);
  await expect(page.getByText('1 contact ready')).toBeVisible();
  await expect(page.getByLabel('Your position')).toBeVisible();
  return { page, contact };
}

async function confirmSafe(page: Page) {
  await pressButton(page, 'I’m safe');
  await pressButton(page, 'Yes, I’m safe');
}

test('an offline SOS shows as queued, and is sent within 30 s of reconnecting', async ({
  openPhone,
}) => {
  const { page, contact } = await setUp(openPhone);
  await setOnline(page, false);

  await pressButton(page, 'SOS');
  await expect(page.getByText('SMS queued')).toBeVisible({ timeout: 15_000 });
  await expect(page.getByText('E-mail queued')).toBeVisible();
  expect(await readInbox(contact.email)).toEqual([]);

  await setOnline(page, true);
  await expect(page.getByText(/^(SMS|E-mail) sent$/)).toHaveCount(2, {
    timeout: 30_000,
  });
});

test('holding SOS reaches the contact by e-mail and SMS, and "I’m safe" tells them', async ({
  openPhone,
}) => {
  const { page, contact } = await setUp(openPhone);

  await holdSos(page);
  await waitForMessage(contact.email, /Camille Laurent[^]*43\.73/);
  await waitForMessage(contact.phone, /Camille Laurent[^]*\/v\//);
  await expect(page.getByText(/^(SMS|E-mail) sent$/)).toHaveCount(2);

  await confirmSafe(page);
  await expect(page.getByText('Glad you’re safe')).toBeVisible();
  await waitForMessage(contact.email, /is safe/);
  await waitForMessage(contact.phone, /is safe/);
});

test('an SOS resolved before reconnecting gives the contact one message', async ({
  openPhone,
}) => {
  const { page, contact } = await setUp(openPhone);
  await setOnline(page, false);
  await holdSos(page);
  await confirmSafe(page);

  await setOnline(page, true);

  await expect(page.getByText('E-mail sent')).toBeVisible();
  expect(await readInbox(contact.email)).toMatchObject([
    {
      body: expect.stringMatching(/SOS/),
      subject: expect.stringMatching(/safe/),
    },
  ]);
});
