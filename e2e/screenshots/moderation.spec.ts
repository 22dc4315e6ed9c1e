import type { Page } from '@playwright/test';
import testLogins from '../../packages/server/dev/test_logins.json';
import { captureScreen } from '../support/capture';
import { captureLoadingAndError } from '../support/captureStates';
import { expect, pressButton, test } from '../support/fixtures';
import { createHazard } from '../support/hazards';
import { returnEmptyList } from '../support/requests';
import { createAccount, signInAccount } from '../support/server';

async function openQueue(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Moderation queue');
}

test('the queue and the record of decisions', async ({ openPhone }) => {
  const moderator = await signInAccount(testLogins.moderator.email);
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
  await captureLoadingAndError(
    page,
    { name: 'moderation', path: '/moderation/queue' },
    () => openQueue(page)
  );
  await expect(
    page.getByText('Driver profile', { exact: true }).first()
  ).toBeVisible();
  await captureScreen(page, 'moderation-queue');

  await page
    .getByText('Hazard note')
    .first()
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'moderation-note');

  await page.getByRole('button', { name: 'Remove' }).first().click();
  await captureScreen(page, 'moderation-remove');

  await pressButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Keep' }).first().click();
  await page.getByText('Everyone can see it.').click();
  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(page.getByText(/Decided by/).first()).toBeVisible();
  await captureScreen(page, 'moderation-decisions');
});

test('the empty queue and record', async ({ openPhone }) => {
  const page = await openPhone(await signInAccount(testLogins.moderator.email));
  await returnEmptyList(page, '/moderation/*');
  await openQueue(page);
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreen(page, 'moderation-empty');

  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(page.getByText('No decisions yet')).toBeVisible();
  await captureScreen(page, 'moderation-no-decisions');
});
