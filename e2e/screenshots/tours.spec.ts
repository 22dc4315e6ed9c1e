import testLogins from '../../packages/server/dev/test_logins.json';
import { captureScreen } from '../support/capture';
import {
  captureFailedSave,
  captureLoadingAndError,
} from '../support/captureStates';
import { expect, pressButton, test } from '../support/fixtures';
import {
  createDriver,
  createTour,
  getFutureDate,
} from '../support/marketplace';
import { returnEmptyList } from '../support/requests';
import { createAccount, signInAccount } from '../support/server';

test('booking a tour', async ({ openPhone }) => {
  const page = await openPhone(await signInAccount(testLogins.traveller.email));
  await captureLoadingAndError(
    page,
    { name: 'tours', path: '/tours', includesOffline: true },
    () => pressButton(page, 'Tours')
  );
  await expect(page.getByText('More tours')).toBeVisible();
  await captureScreen(page, 'tours-list');

  await captureLoadingAndError(
    page,
    { name: 'bookings', path: '/bookings' },
    () => pressButton(page, 'My bookings')
  );
  await expect(page.getByText('Requested', { exact: true })).toBeVisible();
  await captureScreen(page, 'bookings');

  await page
    .getByRole('button', { name: /^Cancel booking/ })
    .first()
    .click();
  await captureScreen(page, 'booking-cancel');

  await pressButton(page, 'Keep booking');
  await pressButton(page, 'Back');
  await captureLoadingAndError(page, { name: 'tour', path: '/tours/*' }, () =>
    pressButton(page, /^Cap Ferrat/)
  );
  await expect(page.getByText('About this tour')).toBeVisible();
  await captureScreen(page, 'tour-detail');

  await pressButton(page, 'Book');
  await captureScreen(page, 'tour-book');

  await page.getByLabel('Party size').fill('31');
  await pressButton(page, 'Request booking');
  await captureScreen(page, 'tour-book-errors');

  await page.getByLabel('Party size').fill('2');
  await page.getByLabel('Pickup point').fill('Port Hercule');
  await captureFailedSave(page, {
    name: 'tour-book-failed-save',
    path: '/bookings',
    buttonName: 'Request booking',
  });
});

test('operating tours', async ({ openPhone }) => {
  const page = await openPhone(await signInAccount(testLogins.operator.email));
  await pressButton(page, 'Tours');
  await expect(page.getByText(/\d+ waiting/)).toBeVisible();
  await captureScreen(page, 'tours-list-operator');

  await pressButton(page, /^Booking requests/);
  await captureScreen(page, 'operator-inbox');

  await page.getByRole('radio', { name: 'Accepted' }).click();
  await expect(
    page.getByRole('button', { name: /^Call/ }).first()
  ).toBeVisible();
  await captureScreen(page, 'operator-inbox-accepted');

  await pressButton(page, 'Back');
  await captureLoadingAndError(
    page,
    { name: 'operator-tours', path: '/tours/mine' },
    () => pressButton(page, 'My tours')
  );
  await expect(page.getByText('Your offers')).toBeVisible();
  await captureScreen(page, 'operator-tours');

  await pressButton(page, /^Èze/);
  await pressButton(page, 'Withdraw tour');
  await captureScreen(page, 'tour-withdraw');

  await pressButton(page, 'Keep tour');
  await pressButton(page, 'Edit tour');
  await captureScreen(page, 'tour-editor');

  await captureFailedSave(page, {
    name: 'tour-editor-failed-save',
    path: '/tours/*',
    buttonName: 'Save tour',
  });
});

test('a new operator', async ({ openPhone }) => {
  const { account } = await createDriver();
  const page = await openPhone(account);
  await captureLoadingAndError(
    page,
    { name: 'operator-inbox', path: '/bookings/inbox' },
    async () => {
      await pressButton(page, 'Tours');
      await pressButton(page, 'Booking requests');
    }
  );
  await captureScreen(page, 'operator-inbox-empty');

  await pressButton(page, 'Back');
  await pressButton(page, 'My tours');
  await expect(page.getByText('No tours yet')).toBeVisible();
  await captureScreen(page, 'operator-tours-empty');

  await pressButton(page, 'New tour');
  await pressButton(page, 'Publish tour');
  await captureScreen(page, 'tour-editor-errors');
});

test('a tour with long texts, until it is withdrawn', async ({ openPhone }) => {
  const { account: operator } = await createDriver({
    displayName: 'Maximiliana Wolkenstein-Rodenegg',
  });
  const date = getFutureDate(7);
  const tour = await createTour(operator, {
    title:
      'Roquebrune-Cap-Martin, Sainte-Agnès and the perched villages above Menton',
    priceText: '€45 for adults, €20 for children under twelve',
    area: 'Roquebrune-Cap-Martin and Saint-Jean-Cap-Ferrat',
    seats: 8,
    dates: [date, getFutureDate(8), getFutureDate(9)],
  });
  const traveller = await createAccount('Marie-Hélène Laurent de la Fontaine');
  const booking = {
    tourId: tour.id,
    date,
    partySize: 5,
    pickup: 'The side entrance of the Hôtel Hermitage, Square Beaumarchais',
  };
  const otherTraveller = await createAccount();
  const { data: firstBooking } = await otherTraveller.api.post(
    '/bookings',
    booking
  );
  await traveller.api.post('/bookings', booking);
  await operator.api.post(`/bookings/${firstBooking.id}/accept`);

  const operatorPage = await openPhone(operator);
  await pressButton(operatorPage, 'Tours');
  await pressButton(operatorPage, /^Booking requests/);
  await expect(operatorPage.getByText(/^Not enough seats/)).toBeVisible();
  await captureScreen(operatorPage, 'operator-inbox-no-seats');

  await pressButton(operatorPage, 'Back');
  await pressButton(operatorPage, /^Roquebrune/);

  const page = await openPhone(traveller);
  await pressButton(page, 'Tours');
  await expect(page.getByText('More tours')).toBeVisible();
  await captureScreen(page, 'tours-long-text');

  await operator.api.delete(`/tours/${tour.id}`);
  await pressButton(page, 'My bookings');
  await expect(page.getByText(booking.pickup)).toBeVisible();
  await captureScreen(page, 'bookings-long-text');

  await operatorPage.evaluate(() =>
    window.simulator.services.queryClient.invalidateQueries()
  );
  await expect(operatorPage.getByText('This tour was withdrawn')).toBeVisible();
  await captureScreen(operatorPage, 'tour-withdrawn');
});

test('no bookings and no tours', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await returnEmptyList(page, '/tours');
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
