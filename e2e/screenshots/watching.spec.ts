import { captureScreen } from '../support/capture';
import {
  captureLoadingAndError,
  captureWithText,
} from '../support/captureStates';
import { OSTENDE_AVENUE } from '../support/contactPage';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { fetchDrivePath } from '../support/routes';
import {
  createAccount,
  setServerClockOffset,
  type Account,
} from '../support/server';
import { createTripOnServer } from '../support/trips';
import { createWatchedTraveller } from '../support/watching';

const ORIGIN = { name: 'Place d’Armes', lat: 43.7333, lng: 7.42195 };
const DRIVE_SECONDS = 100;

/** Uploads a drive that starts now, and advances the server's clock to its end. */
async function uploadDrive({ api }: Account): Promise<void> {
  const positions = await fetchDrivePath(api, ORIGIN, OSTENDE_AVENUE);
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

  await captureLoadingAndError(
    phone,
    { name: 'watching', path: '/watches/*' },
    () => pressButton(phone, /^Sofia Rossi.*Sharing until/)
  );
  await expect(phone.getByText('28 km/h')).toBeVisible();
  await captureScreen(phone, 'watching-share');

  await setServerClockOffset(600);
  await setOnline(phone, false);
  await captureScreen(phone, 'watching-offline');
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

  await setServerClockOffset(25 * 60 * 60);
  await captureWithText(phone, 'The alert expired', 'watching-expired');
});

test('watching an overdue trip', async ({ openPhone }) => {
  const watcher = await createAccount();
  const traveller = await createWatchedTraveller(watcher);
  const { api } = traveller;
  const phone = await openPhone(watcher);
  const { data: drivers } = await api.get('/drivers');
  const tripId = await createTripOnServer(traveller, 1, {
    driverId: drivers.items[0].id,
  });
  const tripUrl = `/trips/${tripId}`;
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

  await pressButton(phone, 'Stop messages from Sofia');
  await captureScreen(phone, 'watching-opt-out-dialog');
  await pressButton(phone, 'Stop messages');
  await captureWithText(phone, 'Turn them back on', 'watching-opted-out');
});
