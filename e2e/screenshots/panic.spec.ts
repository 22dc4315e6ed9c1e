import type { Page } from '@playwright/test';
import type { Schemas } from '../../packages/mobile/src/services/api/types';
import { captureScreen } from '../support/capture';
import { captureWithText } from '../support/captureStates';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { holdRequests } from '../support/requests';
import { createContact, holdSos } from '../support/safety';
import {
  createAccount,
  setServerClockOffset,
  type Account,
} from '../support/server';

const CONTACT_NAMES = ['Sofia Rossi', 'Daniel Okafor', 'Hélène Laurent'];

async function openWithContacts(
  openPhone: (account: Account) => Promise<Page>,
  names = CONTACT_NAMES
) {
  const account = await createAccount();
  for (const name of names) {
    await createContact(account, { name });
  }
  const page = await openPhone(account);
  await expect(page.getByText(`${names.length} contacts ready`)).toBeVisible();
  return page;
}

/** Gives each contact another outcome in the alert that the app fetches. */
function stageMixedOutcomes(page: Page) {
  return page.route('**/api/panic-alerts/*', async route => {
    const response = await route.fetch();
    const alert: Schemas['PanicAlertResponse'] = await response.json();
    const [first, second, third] = alert.recipients;
    first.seenAt = first.acknowledgedAt = second.seenAt = alert.startedAt;
    for (const delivery of alert.deliveries) {
      if (delivery.contactId !== third.contactId) continue;
      delivery.state = delivery.channel === 'sms' ? 'failed' : 'queued';
      delivery.attemptCount = 2;
    }
    await route.fulfill({ response, json: alert });
  });
}

/** Sets the state without the store's timer, so that the screen stays open. */
function showCountdown(page: Page) {
  return page.evaluate(() => {
    const { panic } = window.simulator.services;
    panic.store.setState({ countdownEndsAtMs: Date.now() + 5000 });
    panic.showPanicScreen();
  });
}

test('an SOS from its countdown to its end', async ({ openPhone }) => {
  const page = await openWithContacts(openPhone);
  await showCountdown(page);
  await captureScreen(page, 'panic-countdown');

  await stageMixedOutcomes(page);
  await pressButton(page, 'Send now');
  await expect(page.getByText('SMS failed')).toBeVisible();
  await captureScreen(page, 'panic-active');
  await page.getByText('Send SOS again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'panic-active-scrolled');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await pressButton(page, 'Back');
  await captureScreen(page, 'panic-banner');

  await pressButton(page, 'SOS is active');
  await pressButton(page, 'I’m safe');
  await captureScreen(page, 'panic-end-dialog');
  await pressButton(page, 'Yes, I’m safe');
  await expect(page.getByText('Glad you’re safe')).toBeVisible();
  await captureScreen(page, 'panic-resolved');
});

test('an offline SOS', async ({ openPhone }) => {
  const page = await openWithContacts(openPhone);
  await setOnline(page, false);
  await holdSos(page);
  await captureScreen(page, 'panic-offline');

  await pressButton(page, 'I’m safe');
  await pressButton(page, 'Yes, I’m safe');
  await captureScreen(page, 'panic-resolved-offline');
  await pressButton(page, 'Done');
  await captureScreen(page, 'panic-banner-unsent');
});

test('an SOS to many contacts that is delayed, refused and then expires', async ({
  openPhone,
}) => {
  const page = await openWithContacts(openPhone, [
    'Marie-Hélène de La Rochefoucauld-Montmorency',
    'Oluwadamilola Adeyemi',
    ...CONTACT_NAMES,
  ]);
  await setOnline(page, false);
  await showCountdown(page);
  await captureScreen(page, 'panic-countdown-offline');
  await setOnline(page, true);

  await page.route('**/api/panic-alerts', route =>
    route.fulfill({ status: 403, json: { code: 'forbidden' } })
  );
  const releaseRequests = await holdRequests(page, '/panic-alerts');
  await pressButton(page, 'Send now');
  await captureWithText(page, 'We keep trying', 'panic-delayed');
  releaseRequests();
  await captureWithText(page, /^SOS not sent$/, 'panic-refused');

  await page.unrouteAll();
  await pressButton(page, 'Send SOS again');
  await expect(page.getByText('E-mail sent')).toHaveCount(5);
  await page.evaluate(() => {
    const { movement, services } = window.simulator;
    movement.hasSignal.set(false);
    services.location.store.setState(({ fix }) => ({
      fix: { ...fix!, timestampMs: Date.now() - 10 * 60_000 },
    }));
  });
  await captureWithText(page, 'Last known location', 'panic-stale-location');
  await page.evaluate(() =>
    window.simulator.services.location.store.setState({ fix: null })
  );
  await captureWithText(page, 'Finding your location', 'panic-no-location');

  await setServerClockOffset(25 * 60 * 60);
  await captureWithText(page, 'after 24 hours', 'panic-expired');
});

test('an SOS without contacts or the location permission', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await page.evaluate(() => {
    const { device, services } = window.simulator;
    device.permissions.setStatus('location', 'requestable');
    services.location.store.setState({ fix: null });
  });
  await showCountdown(page);
  await captureScreen(page, 'panic-countdown-no-contacts');

  await pressButton(page, 'Send now');
  await expect(page.getByText('No contacts were alerted.')).toBeVisible();
  await captureScreen(page, 'panic-no-contacts');
});

test('an SOS before the contacts have loaded', async ({ openPhone }) => {
  const account = await createAccount();
  await createContact(account);
  const page = await openPhone();
  await holdRequests(page, '/contacts');
  await page.evaluate(
    authSession => window.simulator.services.session.startSession(authSession),
    { token: account.token, user: account.user }
  );
  await showCountdown(page);
  await captureScreen(page, 'panic-countdown-contacts-loading');

  await setOnline(page, false);
  await pressButton(page, 'Send now');
  await captureScreen(page, 'panic-offline-contacts-loading');
});
