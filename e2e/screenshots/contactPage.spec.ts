import { captureScreen } from '../support/capture';
import {
  createTravellerWithContact,
  OSTENDE_AVENUE,
} from '../support/contactPage';
import { expect, pressButton, test } from '../support/fixtures';
import { fetchDrivePath } from '../support/routes';
import { setServerClockOffset, waitForServer } from '../support/server';

test.beforeEach(() => waitForServer());
test.afterEach(() => setServerClockOffset(0));

test('the page of an overdue trip', async ({ page }) => {
  const { api, waitForLink } = await createTravellerWithContact();
  const { data: drivers } = await api.get('/drivers');
  const origin = { name: 'Place d’Armes', lat: 43.7333, lng: 7.42195 };
  const { data: trip } = await api.post('/trips', {
    origin,
    destination: { name: 'Larvotto Beach', lat: 43.7456, lng: 7.4348 },
    mode: 'drive',
    departAt: new Date(),
    expectedArriveAt: new Date(Date.now() + 60_000),
    graceMinutes: 0,
    driverId: drivers.items[0].id,
  });
  await api.post(`/trips/${trip.id}/start`);
  const path = await fetchDrivePath(api, origin, OSTENDE_AVENUE);
  const startMs = Date.now();
  await setServerClockOffset(240);
  await api.post('/location-points', {
    points: path.map(([lng, lat], index) => ({
      lat,
      lng,
      at: new Date(startMs + index * 3000),
      batteryPercent: 12,
    })),
  });
  await expect
    .poll(async () => (await api.get(`/trips/${trip.id}`)).data.status)
    .toBe('overdue');
  await setServerClockOffset(900);

  await page.goto(await waitForLink());
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'contact-page-overdue');

  await api.post(`/trips/${trip.id}/check-in`);
  await expect(page.getByRole('heading')).toContainText('is safe');
  await captureScreen(page, 'contact-page-safe');

  await page.getByRole('link', { name: /Stop messages/ }).click();
  await captureScreen(page, 'contact-page-opt-out');

  await pressButton(page, 'Stop all messages');
  await captureScreen(page, 'contact-page-opted-out');
});

test('the page of an SOS without a location', async ({ page }) => {
  const { api, waitForLink } = await createTravellerWithContact();
  await api.post('/panic-alerts', {});
  const linkUrl = await waitForLink();

  await page.goto(linkUrl);
  await captureScreen(page, 'contact-page-no-location');

  await page.goto(linkUrl.slice(0, -1));
  await captureScreen(page, 'contact-page-unknown-link');
});

test('the page of an SOS', async ({ page }) => {
  const { api, waitForLink } = await createTravellerWithContact();
  await api.patch('/me', {
    displayName: 'Maria-Alexandra Wolfeschlegelsteinhausen',
  });
  await api.post('/panic-alerts', OSTENDE_AVENUE);
  await page.goto(await waitForLink());
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'contact-page-sos');

  await pressButton(page, 'I’m on it');
  await page.waitForLoadState('networkidle');
  await page.route('**/v/*', route => route.abort());
  await expect(page.getByText('No connection.')).toBeVisible();
  await captureScreen(page, 'contact-page-offline');
});

test('the page of a share', async ({ page }) => {
  const { api, contactId, waitForLink } = await createTravellerWithContact();
  const { data: share } = await api.post('/share-sessions', {
    viewerContactIds: [contactId],
    durationMinutes: 60,
  });
  await api.post('/location-points', {
    points: [{ ...OSTENDE_AVENUE, at: new Date(), batteryPercent: 64 }],
  });
  await page.goto(await waitForLink());
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'contact-page-share');

  await api.post(`/share-sessions/${share.id}/stop`);
  await expect(page.locator('#map')).toBeHidden();
  await captureScreen(page, 'contact-page-share-ended');
});
