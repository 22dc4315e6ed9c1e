import { captureScreen } from '../support/capture';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { createAccount } from '../support/server';

test('home', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await expect(page.getByLabel('Your position')).toBeVisible();
  await captureScreen(page, 'home');

  await setOnline(page, false);
  await captureScreen(page, 'home-offline');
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
