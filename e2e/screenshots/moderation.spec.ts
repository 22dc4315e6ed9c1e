import type { Page } from '@playwright/test';
import { captureScreen } from '../support/capture';
import { expect, pressButton, test } from '../support/fixtures';
import { createHazard } from '../support/hazards';
import { createAccount, signInAccount } from '../support/server';

const MODERATOR_EMAIL = 'nadia@example.com';

async function openQueue(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Moderation queue');
}

test('the queue and the record of decisions', async ({ openPhone }) => {
  const moderator = await signInAccount(MODERATOR_EMAIL);
  const { api } = await createAccount();
  const { notes } = await createHazard({
    type: 'other',
    lat: 43.7278,
    lng: 7.4209,
    note: 'Best tyres in town, call now!',
  });
  const { data: drivers } = await api.get('/drivers');
  for (const [targetType, targetId, reason] of [
    ['note', notes[0].id, 'Spam or advertising'],
    ['driver', drivers.items[0].id, 'Fake profile'],
  ]) {
    await api.post('/reports', { targetType, targetId, reason });
  }
  const page = await openPhone(moderator);
  await openQueue(page);
  await expect(
    page.getByText('Driver profile', { exact: true }).first()
  ).toBeVisible();
  await captureScreen(page, 'moderation-queue');

  await page.getByRole('button', { name: 'Keep' }).first().click();
  await page.getByText('Everyone can see it.').click();
  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(page.getByText(/Decided by/).first()).toBeVisible();
  await captureScreen(page, 'moderation-decisions');
});

test('the empty queue, and a failure', async ({ openPhone }) => {
  const page = await openPhone(await signInAccount(MODERATOR_EMAIL));
  await page.route('**/api/moderation/queue*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } })
  );
  await page.route('**/api/moderation/decisions*', route => route.abort());
  await openQueue(page);
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreen(page, 'moderation-empty');

  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'moderation-error');
});
