import { addMinutes } from 'date-fns/addMinutes';
import { captureScreen } from '../support/capture';
import { OSTENDE_AVENUE } from '../support/contactPage';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { createContact } from '../support/safety';
import {
  createAccount,
  setServerClockOffset,
  type Account,
} from '../support/server';
import { createWatchedTraveller } from '../support/watching';

const ORIGIN = { name: 'Place d’Armes', lat: 43.7333, lng: 7.42195 };
const DESTINATION = { name: 'Larvotto Beach', lat: 43.7456, lng: 7.4348 };
const DRIVE_SECONDS = 100;

/** Uploads a drive that starts now, and advances the server's clock to its end. */
async function uploadDrive({ api }: Account): Promise<void> {
  const { data } = await api.post('/routes', {
    origin: ORIGIN,
    destination: OSTENDE_AVENUE,
    mode: 'drive',
  });
  const positions: number[][] = data.items[0].geometry;
  const startMs = Date.now();
  await setServerClockOffset(DRIVE_SECONDS);
  await api.post('/location-points', {
    points: positions.map(([lng, lat], index) => ({
      lat,
      lng,
      at: new Date(startMs + (index / positions.length) * DRIVE_SECONDS * 1000),
      speed: 7.8,
      heading: 80,
      batteryPercent: 64,
    })),
  });
}

async function createTrip({ api }: Account, departAt: Date, fields = {}) {
  const { data } = await api.post('/trips', {
    origin: ORIGIN,
    destination: DESTINATION,
    mode: 'drive',
    departAt,
    expectedArriveAt: addMinutes(departAt, 1),
    graceMinutes: 0,
    ...fields,
  });
  return `/trips/${data.id}`;
}

test('watching a share', async ({ openPhone }) => {
  const watcher = await createAccount();
  const traveller = await createWatchedTraveller(watcher);
  const phone = await openPhone(watcher);
  await phone.getByRole('tab', { name: 'Activity' }).click();
  const { data: share } = await traveller.api.post('/share-sessions', {
    viewerContactIds: [traveller.contactId],
    durationMinutes: 60,
  });
  await uploadDrive(traveller);

  await pressButton(phone, /^Sofia Rossi.*Sharing until/);
  await expect(phone.getByText('28 km/h')).toBeVisible();
  await captureScreen(phone, 'watching-share');

  await setServerClockOffset(600);
  await setOnline(phone, false);
  await setOnline(phone, true);
  await expect(phone.getByText('Stale', { exact: true })).toBeVisible();
  await captureScreen(phone, 'watching-stale');

  await traveller.api.post(`/share-sessions/${share.id}/stop`);
  await expect(phone.getByText(/is no longer sharing/)).toBeVisible();
  await captureScreen(phone, 'watching-ended');

  await traveller.api.delete(`/contacts/${traveller.contactId}`);
  await expect(phone.getByText(/no longer available/)).toBeVisible();
  await captureScreen(phone, 'watching-revoked');
});

test('watching an SOS', async ({ openPhone }) => {
  const watcher = await createAccount();
  const traveller = await createWatchedTraveller(
    watcher,
    'Marie-Hélène de La Rochefoucauld'
  );
  const phone = await openPhone(watcher);
  await traveller.api.post('/panic-alerts', {});
  await expect(phone.getByText(/needs help/)).toBeVisible();
  await captureScreen(phone, 'incoming-alert');

  await pressButton(phone, /needs help/);
  await expect(phone.getByText('No location yet')).toBeVisible();
  await captureScreen(phone, 'watching-no-location');

  await uploadDrive(traveller);
  await pressButton(phone, 'I’m on it');
  await expect(phone.getByText('You are on it')).toBeVisible();
  await captureScreen(phone, 'watching-sos');
});

test('watching an overdue trip', async ({ openPhone }) => {
  const watcher = await createAccount();
  const traveller = await createWatchedTraveller(watcher);
  const { api } = traveller;
  const phone = await openPhone(watcher);
  const { data: drivers } = await api.get('/drivers');
  const tripUrl = await createTrip(traveller, new Date(), {
    driverId: drivers.items[0].id,
  });
  await api.post(`${tripUrl}/start`);
  await uploadDrive(traveller);
  await expect
    .poll(async () => (await api.get(tripUrl)).data.status)
    .toBe('overdue');
  await setServerClockOffset(900);

  await pressButton(phone, /hasn’t checked in/);
  await expect(phone.getByText(/^Driver ·/)).toBeVisible();
  await captureScreen(phone, 'watching-overdue');

  await api.post(`${tripUrl}/check-in`);
  await expect(phone.getByText(/^Checked in at/)).toBeVisible();
  await captureScreen(phone, 'watching-safe');
});

test('the Activity tab', async ({ openPhone }) => {
  const account = await createAccount();
  const { api } = account;
  const phone = await openPhone(account);
  await phone.getByRole('tab', { name: 'Activity' }).click();
  await expect(phone.getByText('No past trips')).toBeVisible();
  await captureScreen(phone, 'activity-empty');

  const contact = await createContact(account, { name: 'Daniel Okafor' });
  const pastTripUrl = await createTrip(account, new Date());
  await api.post(`${pastTripUrl}/start`);
  await api.post(`${pastTripUrl}/check-in`);
  await api.post(`${await createTrip(account, new Date())}/cancel`);
  await createTrip(account, addMinutes(Date.now(), 24 * 60));
  await api.post('/share-sessions', {
    viewerContactIds: [contact.id],
    durationMinutes: 60,
  });
  const traveller = await createWatchedTraveller(account);
  await traveller.api.post('/share-sessions', {
    viewerContactIds: [traveller.contactId],
  });
  await expect(phone.getByText('People who chose you')).toBeVisible();
  await expect(phone.getByText(/Cancelled/)).toBeAttached();
  await captureScreen(phone, 'activity');
});

test('a past SOS', async ({ openPhone }) => {
  const account = await createAccount();
  await createContact(account);
  const { data: alert } = await account.api.post(
    '/panic-alerts',
    OSTENDE_AVENUE
  );
  await account.api.post(`/panic-alerts/${alert.id}/resolve`);
  const phone = await openPhone(account);
  await phone.getByRole('tab', { name: 'Activity' }).click();
  await phone.getByRole('radio', { name: 'SOS' }).click();
  await pressButton(phone, /^SOS at/);
  await expect(phone.getByText(/^Ended at/)).toBeVisible();
  await captureScreen(phone, 'past-sos');

  await pressButton(phone, 'Back to Activity');
  await setOnline(phone, false);
  await phone.getByRole('radio', { name: 'Received' }).click();
  await expect(phone.getByText('No connection')).toBeVisible();
  await captureScreen(phone, 'activity-offline');
});
