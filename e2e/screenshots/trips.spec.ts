import type { Page } from '@playwright/test';
import { captureScreen } from '../support/capture';
import {
  captureLoadingAndError,
  captureWithText,
} from '../support/captureStates';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { setPermissionStatus } from '../support/safety';
import { createAccount, setServerClockOffset } from '../support/server';
import {
  addTripContact,
  chooseTripTime,
  createTripOnServer,
  fetchLatestTrip,
  LARVOTTO_BEACH,
  planTripToLarvotto,
  startTripOnServer,
} from '../support/trips';

async function createTraveller() {
  const account = await createAccount();
  await addTripContact(account, { phone: '+33639980102' });
  await addTripContact(account, { name: 'Daniel Okafor' });
  return account;
}

async function openPlanToBeach(page: Page): Promise<void> {
  await page.evaluate(
    destination =>
      window.simulator.services.homeSheet.openSheet({
        kind: 'planTrip',
        destination,
      }),
    LARVOTTO_BEACH
  );
}

async function openTripDetail(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Activity' }).click();
  await page
    .getByRole('button', { name: /Larvotto/ })
    .last()
    .click();
}

test('planning and starting a trip', async ({ openPhone }) => {
  const page = await openPhone(await createTraveller());
  await captureLoadingAndError(
    page,
    { name: 'plan-trip', path: '/routes' },
    () => planTripToLarvotto(page)
  );
  await captureWithText(page, /If I miss my \d/, 'plan-trip');

  await pressButton(page, /^Alert Sofia/);
  await captureScreen(page, 'plan-trip-alerts');
  await captureLoadingAndError(
    page,
    { name: 'plan-trip-driver', path: '/drivers' },
    () => pressButton(page, /^Name your driver/)
  );
  await page.getByLabel('Search drivers').fill('Nobody');
  await captureWithText(page, 'No drivers found', 'plan-trip-driver-empty');
  await page.getByLabel('Search drivers').clear();
  await captureWithText(page, 'Marco Bellini', 'plan-trip-driver');
  await page.getByRole('radio', { name: /Marco Bellini/ }).click();
  await pressButton(page, 'Done');
  await captureScreen(page, 'plan-trip-with-driver');

  await pressButton(page, 'Start');
  await captureWithText(page, /^Check in by/, 'trip-navigation');
  await pressButton(page, /^Check in by/);
  await captureScreen(page, 'trip-active');
  await pressButton(page, 'Extend');
  await captureScreen(page, 'trip-extend');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel trip');
  await captureScreen(page, 'trip-cancel-dialog');
  await pressButton(page, 'Keep trip');
  await pressButton(page, 'Close');

  await setServerClockOffset(60 * 60);
  await captureWithText(page, 'Are you safe?', 'trip-navigation-overdue');
  await setOnline(page, false);
  await pressButton(page, 'Check in');
  await captureWithText(page, 'not delivered', 'trip-navigation-undelivered');
});

test('planning without contacts, permissions or a connection', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await setPermissionStatus(page, 'backgroundLocation', 'blocked');
  await pressButton(page, /^Plan trip/);
  await captureWithText(page, 'Choose who to alert', 'plan-trip-empty');

  await setPermissionStatus(page, 'backgroundLocation', 'granted');
  await setPermissionStatus(page, 'notifications', 'blocked');
  await page.getByText('Notifications are off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-trip-no-notifications');
  await setPermissionStatus(page, 'notifications', 'granted');
  await setPermissionStatus(page, 'backgroundLocation', 'blocked');

  await setOnline(page, false);
  await openPlanToBeach(page);
  await pressButton(page, 'Start');
  await captureWithText(page, 'Set when you expect', 'plan-trip-offline');

  await chooseTripTime(page, 'Arrive', 20);
  await pressButton(page, 'Start');
  await captureWithText(
    page,
    'No contact can be',
    'plan-trip-no-contacts-dialog'
  );
  await pressButton(page, 'Continue anyway');
  await captureWithText(page, 'aren’t on yet', 'trip-unconfirmed');

  await openPlanToBeach(page);
  await captureWithText(page, 'already on a trip', 'plan-trip-during-trip');
});

test('a missed check-in', async ({ openPhone }) => {
  const account = await createTraveller();
  await startTripOnServer(account, 10);
  const page = await openPhone(account);
  await captureWithText(page, /^Check in by/, 'trip-banner');
  await page.evaluate(
    place => window.simulator.movement.moveTo(place),
    LARVOTTO_BEACH
  );
  await captureWithText(page, 'Arrived?', 'trip-arrived');
  await page.evaluate(() =>
    window.simulator.movement.moveTo({ lat: 43.7374, lng: 7.4246 })
  );

  await setServerClockOffset(10 * 60);
  await captureWithText(page, 'Are you safe?', 'trip-overdue');
  await setOnline(page, false);
  await pressButton(page, 'Extend');
  await pressButton(page, '+15 min');
  await captureWithText(page, 'not delivered', 'trip-undelivered');

  await setServerClockOffset(16 * 60);
  await expect
    .poll(() => fetchLatestTrip(account))
    .toMatchObject({ status: 'alerted' });
  await setOnline(page, true);
  await expect(page.getByText(/wasn’t sent/)).toBeVisible();
  await expect(page.getByText(/wasn’t sent/)).toBeHidden();
  await captureWithText(page, 'E-mail sent', 'trip-alerted');
  await captureLoadingAndError(
    page,
    { name: 'trip-alerted', path: '/trips/*' },
    () =>
      page.evaluate(() => {
        void window.simulator.services.queryClient.resetQueries({
          queryKey: ['trips'],
        });
      })
  );

  await pressButton(page, 'Check in');
  await page.getByText(/telling your contacts/).click();
  await page.evaluate(() =>
    window.simulator.services.queryClient.removeQueries({ queryKey: ['trips'] })
  );
  await captureLoadingAndError(
    page,
    { name: 'trip-detail', path: '/trips/*' },
    () => openTripDetail(page)
  );
  await captureWithText(page, /^Checked in at/, 'trip-detail-past');
});

test('a later trip', async ({ openPhone }) => {
  const page = await openPhone(await createTraveller());
  await planTripToLarvotto(page);
  await chooseTripTime(page, 'Leave', 24 * 60);
  await captureWithText(page, /If I miss my \d/, 'plan-trip-later');
  await pressButton(page, 'Save trip');

  await openTripDetail(page);
  await expect(page.getByText(/^Trip saved/)).toBeHidden();
  await captureWithText(page, 'Start now', 'trip-detail-planned');

  await setOnline(page, false);
  await pressButton(page, 'Cancel trip');
  await pressButton(page, 'Yes, cancel it');
  await captureWithText(page, 'on this phone', 'trip-detail-cancel-queued');
});

test('a trip that is due to leave', async ({ openPhone }) => {
  const account = await createTraveller();
  await createTripOnServer(account, 10);
  const page = await openPhone(account);
  await captureWithText(page, 'Time to leave', 'trip-departure');

  await pressButton(page, 'Trip details');
  await pressButton(page, 'Cancel trip');
  await pressButton(page, 'Yes, cancel it');
  await captureWithText(page, 'Nobody was alerted', 'trip-detail-cancelled');
});
