import { expect, pressButton, test } from '../support/fixtures';
import { createAccount, setServerClockOffset } from '../support/server';
import { createWatchedTraveller } from '../support/watching';

const WALKING_PATH = [
  [7.41962, 43.73245],
  [7.42459, 43.73742],
];

test('a contact watches a 15-minute share move, and then end', async ({
  openPhone,
}) => {
  const watcher = await createAccount();
  const travellerPhone = await openPhone(await createWatchedTraveller(watcher));
  const watcherPhone = await openPhone(watcher);
  await watcherPhone.getByRole('tab', { name: 'Activity' }).click();

  await pressButton(travellerPhone, /^Share movement/);
  await travellerPhone.getByRole('radio', { name: '15 min' }).click();
  await pressButton(travellerPhone, 'Start sharing');
  await pressButton(watcherPhone, /^Sofia Rossi.*Sharing until/);
  await expect(watcherPhone.getByText('Live', { exact: true })).toBeVisible();

  await travellerPhone.evaluate(
    path => window.simulator.movement.followPath(path, 6),
    WALKING_PATH
  );
  await expect(watcherPhone.getByText('6 km/h')).toBeVisible();
  await expect(
    watcherPhone.getByText(/^Heading north-east · [1-9]0 m from you/)
  ).toBeVisible({ timeout: 30_000 });

  await setServerClockOffset(15 * 60);
  await expect(
    watcherPhone.getByText('Sofia Rossi is no longer sharing')
  ).toBeVisible({ timeout: 30_000 });
  await expect(
    watcherPhone.getByRole('img', { name: 'Sofia Rossi’s position' })
  ).toHaveCount(0);
});

test('a contact’s open app shows an SOS, and their answer reaches the traveller', async ({
  openPhone,
}) => {
  const watcher = await createAccount();
  const { api } = await createWatchedTraveller(watcher);
  const phone = await openPhone(watcher);
  await phone.getByRole('tab', { name: 'Settings' }).click();

  const { data: alert } = await api.post('/panic-alerts', {});
  await pressButton(phone, /^Sofia Rossi needs help/);
  await pressButton(phone, 'I’m on it');

  await expect(phone.getByText('You are on it')).toBeVisible();
  const { data } = await api.get(`/panic-alerts/${alert.id}`);
  expect(data.recipients).toMatchObject([
    { acknowledgedAt: expect.any(String), isWatching: true },
  ]);
});

test('a deleted contact loses the location at once', async ({ openPhone }) => {
  const watcher = await createAccount();
  const { api, contactId } = await createWatchedTraveller(watcher);
  await api.post('/panic-alerts', { lat: 43.73742, lng: 7.42459 });
  const phone = await openPhone(watcher);
  await pressButton(phone, /^Sofia Rossi needs help/);
  const pin = phone.getByRole('img', { name: 'Sofia Rossi’s position' });
  await expect(pin).toBeVisible();

  await api.delete(`/contacts/${contactId}`);

  await expect(phone.getByText('This is no longer available')).toBeVisible();
  await expect(pin).toHaveCount(0);
});
