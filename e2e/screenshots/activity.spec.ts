import type { Page } from '@playwright/test';
import { addHours } from 'date-fns/addHours';
import {
  captureLoadingAndError,
  captureWithText,
  waitForText,
} from '../support/captureStates';
import { OSTENDE_AVENUE } from '../support/contactPage';
import { pressButton, setOnline, test } from '../support/fixtures';
import { createContact } from '../support/safety';
import { createAccount, type Account } from '../support/server';
import { createTripOnServer, LARVOTTO_BEACH } from '../support/trips';
import { createWatchedTraveller } from '../support/watching';

const LONG_PLACE_NAME = 'Centre Hospitalier Princesse Grace, Pavillon Louis II';

const openActivity = (page: Page) =>
  page.getByRole('tab', { name: 'Activity' }).click();

const showHistory = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();

/** Returns the share's URL. */
async function startShare(
  { api }: Account,
  contactId: string
): Promise<string> {
  const { data } = await api.post('/share-sessions', {
    viewerContactIds: [contactId],
    durationMinutes: 60,
  });
  return `/share-sessions/${data.id}`;
}

test('the Activity tab without history', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await captureLoadingAndError(page, { name: 'activity', path: '/trips' }, () =>
    openActivity(page)
  );
  await captureWithText(page, 'No past trips', 'activity-empty');

  for (const [history, text, name] of [
    ['Shares', 'No past shares', 'activity-shares-empty'],
    ['SOS', 'No past SOS', 'activity-sos-empty'],
    ['Received', 'Nothing here yet', 'activity-received-empty'],
  ]) {
    await showHistory(page, history);
    await captureWithText(page, text, name);
  }

  await setOnline(page, false);
  await page.evaluate(() => {
    void window.simulator.services.queryClient.resetQueries({
      queryKey: ['watches', 'history'],
    });
    void window.simulator.services.queryClient.refetchQueries({
      queryKey: ['activity'],
    });
  });
  await captureWithText(page, 'No connection', 'activity-offline');
});

test('the Activity tab with history', async ({ openPhone }) => {
  const account = await createAccount();
  const { api } = account;
  const contact = await createContact(account, { name: 'Daniel Okafor' });
  const traveller = await createWatchedTraveller(account);
  const pastTripId = await createTripOnServer(account, 10);
  await api.post(`/trips/${pastTripId}/start`);
  await api.post(`/trips/${pastTripId}/check-in`);
  const cancelledTripId = await createTripOnServer(account, 10, {
    destination: { ...LARVOTTO_BEACH, name: LONG_PLACE_NAME },
  });
  await api.post(`/trips/${cancelledTripId}/cancel`);
  await api.post(`${await startShare(account, contact.id)}/stop`);
  await traveller.api.post(
    `${await startShare(traveller, traveller.contactId)}/stop`
  );
  const { data: alert } = await api.post('/panic-alerts', OSTENDE_AVENUE);
  await api.post(`/panic-alerts/${alert.id}/resolve`);

  const page = await openPhone(account);
  await openActivity(page);
  await captureWithText(page, 'Cancelled', 'activity-trips');
  await pressButton(page, /^Centre Hospitalier/);
  await captureWithText(page, 'Nobody was alerted', 'trip-detail-long-text');
  await pressButton(page, 'Back to Activity');

  await showHistory(page, 'Shares');
  await captureWithText(page, 'Shared with Daniel', 'activity-shares');
  await pressButton(page, /^Shared with Daniel/);
  await captureWithText(page, /^Ended at/, 'past-share');
  await pressButton(page, 'Back to Activity');

  await showHistory(page, 'SOS');
  await captureWithText(page, 'You said you were safe', 'activity-sos');
  await captureLoadingAndError(
    page,
    { name: 'past-sos', path: '/panic-alerts/*' },
    () => pressButton(page, /^SOS at/)
  );
  await captureWithText(page, /^Ended at/, 'past-sos');
  await pressButton(page, 'Back to Activity');

  await showHistory(page, 'Received');
  await captureWithText(page, 'The share ended', 'activity-received');

  await showHistory(page, 'Trips');
  await createTripOnServer(account, 10, {
    departAt: addHours(Date.now(), 24).toISOString(),
    expectedArriveAt: addHours(Date.now(), 25).toISOString(),
  });
  await startShare(account, contact.id);
  await startShare(traveller, traveller.contactId);
  await waitForText(page, 'Through your share');
  await captureWithText(page, 'People who chose you', 'activity');
});
