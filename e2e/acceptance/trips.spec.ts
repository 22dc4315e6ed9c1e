import type { Page } from '@playwright/test';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import {
  createAccount,
  readInbox,
  setServerClockOffset,
  waitForMessage,
  type Account,
} from '../support/server';
import {
  addTripContact,
  chooseTripTime,
  fetchLatestTrip,
  planTripToLarvotto,
  startTripOnServer,
} from '../support/trips';

/** Plans a trip that is due in 2 minutes, without grace. */
async function planShortTrip(page: Page): Promise<void> {
  await planTripToLarvotto(page);
  await chooseTripTime(page, 'Arrive', 2);
  await pressButton(page, /^Alert Sofia/);
  await page.getByRole('radio', { name: 'None' }).click();
  await pressButton(page, 'Done');
}

async function waitForTripStatus(account: Account, status: string) {
  await expect.poll(() => fetchLatestTrip(account)).toMatchObject({ status });
}

async function startTrip(page: Page): Promise<void> {
  await pressButton(page, 'Start');
  await expect(page.getByText(/^Check in by/)).toBeVisible();
}

/** Returns once the server has alerted for another trip that is due later. */
async function passAlertTime(): Promise<void> {
  const account = await createAccount();
  const contactEmail = await addTripContact(account);
  await startTripOnServer(account, 3);
  await setServerClockOffset(4 * 60);
  await waitForTripStatus(account, 'overdue');
  await setServerClockOffset(10 * 60);
  await waitForMessage(contactEmail, /Larvotto/);
}

test('an overdue trip asks “Are you safe?”, then sends the contact the last location', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const contactEmail = await addTripContact(account);
  const page = await openPhone(account);
  await planShortTrip(page);
  await startTrip(page);
  const { id } = await fetchLatestTrip(account);
  await expect
    .poll(async () => (await account.api.get(`/trips/${id}`)).data.lastLat)
    .toBeCloseTo(43.73245);

  await setServerClockOffset(2 * 60);
  await expect(
    page.getByRole('button', { name: /^Are you safe/ })
  ).toBeVisible();
  expect(
    await page.evaluate(() =>
      window.simulator.device.notifications.shownNotifications.get()
    )
  ).toMatchObject([{ title: 'Are you safe?' }]);
  expect(await readInbox(contactEmail)).toEqual([]);

  await setServerClockOffset(7 * 60);
  await waitForMessage(contactEmail, /43\.73245/);
  await pressButton(page, /You missed your check-in/);
  await expect(page.getByText('E-mail sent')).toBeVisible();

  await pressButton(page, 'Check in');
  await waitForMessage(contactEmail, /is safe/);
});

test('a check-in before the deadline sends the contact nothing', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const contactEmail = await addTripContact(account);
  const page = await openPhone(account);
  await planShortTrip(page);
  await startTrip(page);

  await pressButton(page, 'Check in');
  await expect(page.getByText(/^Checked in\./)).toBeVisible();
  await passAlertTime();

  expect((await fetchLatestTrip(account)).status).toBe('checkedIn');
  expect(await readInbox(contactEmail)).toEqual([]);
});

test('a Start and a check-in that were queued past the deadline alert nobody', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const contactEmail = await addTripContact(account);
  const page = await openPhone(account);
  await planShortTrip(page);
  await setOnline(page, false);
  await pressButton(page, 'Start');
  await expect(page.getByText('Check-in alerts aren’t on yet')).toBeVisible();
  await pressButton(page, 'Check in');
  await expect(page.getByText('Check-in not delivered')).toBeVisible();

  await setServerClockOffset(30 * 60);
  await page.reload();
  await waitForTripStatus(account, 'checkedIn');

  expect((await fetchLatestTrip(account)).alertedAt).toBeNull();
  expect(await readInbox(contactEmail)).toEqual([]);
});
