import { captureWithText, waitForText } from '../support/captureStates';
import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/fixtures';
import { createDriver, createTour, openDriver } from '../support/marketplace';
import { createAccount } from '../support/server';

async function reportThreeTimes(targetType: string, targetId: string) {
  for (let index = 0; index < 3; index++) {
    const { api } = await createAccount();
    await api.post('/reports', { targetType, targetId, reason: 'Misleading' });
  }
}

test('a hidden profile', async ({ openPhone }) => {
  const { account, driver } = await createDriver();
  await reportThreeTimes('driver', driver.id);
  const page = await openPhone(account);
  await pressButton(page, 'Drivers');
  await pressButton(page, 'My profile');
  await captureWithText(
    page,
    'Your profile is hidden',
    'driver-profile-hidden'
  );
});

test('a hidden tour', async ({ openPhone }) => {
  const { account } = await createDriver();
  const tour = await createTour(account);
  await reportThreeTimes('tour', tour.id);
  const page = await openPhone(account);
  await pressButton(page, 'Tours');
  await pressButton(page, 'My tours');
  await pressButton(page, new RegExp(tour.title));
  await captureWithText(page, 'Your tour is hidden', 'tour-hidden');
});

test('a hidden review', async ({ openPhone }) => {
  const { driver } = await createDriver();
  const author = await createAccount();
  const { data } = await author.api.put(`/drivers/${driver.id}/review`, {
    stars: 1,
    comment: 'Never showed up.',
  });
  await reportThreeTimes('review', data.myReview.id);
  const page = await openPhone(author);
  await openDriver(page, driver.displayName);
  await waitForText(page, 'Your review is hidden');
  await page.getByText('Your review is hidden').scrollIntoViewIfNeeded();
  await captureScreen(page, 'driver-review-hidden');
});
