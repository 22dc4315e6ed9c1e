import testLogins from '../../packages/server/dev/test_logins.json';
import { captureScreen } from '../support/capture';
import { expect, pressButton, test } from '../support/fixtures';
import { createAccount, signInAccount } from '../support/server';

test('booking a tour', async ({ openPhone }) => {
  const page = await openPhone(await signInAccount(testLogins.traveller.email));
  await pressButton(page, 'Tours');
  await expect(page.getByText('More tours')).toBeVisible();
  await captureScreen(page, 'tours-list');

  await pressButton(page, 'My bookings');
  await expect(page.getByText('Requested', { exact: true })).toBeVisible();
  await captureScreen(page, 'bookings');

  await pressButton(page, 'Back');
  await pressButton(page, /^Cap Ferrat/);
  await expect(page.getByText('About this tour')).toBeVisible();
  await captureScreen(page, 'tour-detail');

  await pressButton(page, 'Book');
  await page.getByLabel('Party size').fill('31');
  await pressButton(page, 'Request booking');
  await captureScreen(page, 'tour-book-errors');
});

test('operating tours', async ({ openPhone }) => {
  const page = await openPhone(await signInAccount(testLogins.operator.email));
  await pressButton(page, 'Tours');
  await expect(page.getByText(/\d+ waiting/)).toBeVisible();
  await captureScreen(page, 'tours-list-operator');

  await pressButton(page, /^Booking requests/);
  await captureScreen(page, 'operator-inbox');

  await pressButton(page, 'Back');
  await pressButton(page, 'My tours');
  await expect(page.getByText('Your offers')).toBeVisible();
  await captureScreen(page, 'operator-tours');

  await pressButton(page, /^Èze/);
  await pressButton(page, 'Edit tour');
  await captureScreen(page, 'tour-editor');
});

test('no bookings and no tours', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await page.route('**/api/tours', route =>
    route.fulfill({ json: { items: [], nextCursor: null } })
  );
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'My bookings');
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await captureScreen(page, 'bookings-empty');

  await pressButton(page, 'Browse tours');
  await expect(page.getByText('No tours on offer')).toBeVisible();
  await captureScreen(page, 'tours-empty');

  await pressButton(page, 'Offer a tour');
  await expect(page.getByText('Start with a driver profile')).toBeVisible();
  await captureScreen(page, 'operator-no-profile');
});
