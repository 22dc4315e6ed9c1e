import { captureScreen } from '../support/capture';
import { movePhone } from '../support/directions';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { createAccount } from '../support/server';
import { addTripContact, startTripOnServer } from '../support/trips';

test('home', async ({ openPhone }) => {
  const account = await createAccount();
  await addTripContact(account);
  const page = await openPhone(account);
  await expect(page.getByText('1 contact ready')).toBeVisible();
  await captureScreen(page, 'home');

  await page.mouse.click(120, 330, { button: 'right' });
  await expect(page.getByText('Report a hazard here')).toBeVisible();
  await captureScreen(page, 'home-long-press');
  await pressButton(page, 'Cancel');

  await movePhone(page, 43.7375, 7.4275);
  await pressButton(page, 'Show traffic');
  await expect(page.getByText('Traffic unavailable')).toBeVisible();
  await captureScreen(page, 'home-traffic-unavailable');

  await page.evaluate(() => window.simulator.hasTrafficData.set(true));
  await expect(page.getByText('Moderate')).toBeVisible();
  await captureScreen(page, 'home-traffic-legend');

  await setOnline(page, false);
  await captureScreen(page, 'home-offline');
});

test('home under several banners', async ({ openPhone }) => {
  const account = await createAccount();
  await addTripContact(account);
  await startTripOnServer(account, 30);
  const page = await openPhone(account);
  await expect(page.getByText(/^Check in by/)).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, 'home-banners');
});

test('home without the location permission', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await page.evaluate(() =>
    window.simulator.device.permissions.setStatus('location', 'requestable')
  );
  await captureScreen(page, 'home-no-permission');

  await pressButton(page, 'Turn on location');
  await captureScreen(page, 'location-explanation');
});
