import type { Page } from '@playwright/test';
import type { Schemas } from '../../packages/mobile/src/services/api/types';
import { captureScreen } from '../support/capture';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { createContact, holdSos } from '../support/safety';
import { createAccount, type Account } from '../support/server';

async function openWithContacts(
  openPhone: (account: Account) => Promise<Page>
) {
  const account = await createAccount();
  for (const name of ['Sofia Rossi', 'Daniel Okafor', 'Hélène Laurent']) {
    await createContact(account, { name });
  }
  const page = await openPhone(account);
  await expect(page.getByText('3 contacts ready')).toBeVisible();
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

test('the countdown', async ({ openPhone }) => {
  const page = await openWithContacts(openPhone);
  // Sets the state without the store's timer, so that the screen stays open.
  await page.evaluate(() => {
    const { panic } = window.simulator.services;
    panic.store.setState({ countdownEndsAtMs: Date.now() + 5000 });
    panic.showPanicScreen();
  });
  await captureScreen(page, 'panic-countdown');
});

test('an active SOS and its end', async ({ openPhone }) => {
  const page = await openWithContacts(openPhone);
  await stageMixedOutcomes(page);
  await holdSos(page);
  await expect(page.getByText('SMS failed')).toBeVisible();
  await captureScreen(page, 'panic-active');
  await page.getByText('Send SOS again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'panic-active-scrolled');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await pressButton(page, 'Back');
  await captureScreen(page, 'panic-banner');

  await pressButton(page, 'SOS is active');
  await pressButton(page, 'I’m safe');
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
  await holdSos(page);
  await expect(page.getByText('No contacts were alerted.')).toBeVisible();
  await captureScreen(page, 'panic-no-contacts');
});
