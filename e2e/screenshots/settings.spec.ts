import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/fixtures';
import { createAccount } from '../support/server';

test('settings', async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount('Maria-Alexandra Wolfeschlegelsteinhausen')
  );
  await page.evaluate(() =>
    window.simulator.device.permissions.setStatus(
      'backgroundLocation',
      'blocked'
    )
  );
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings');

  await page.getByText('Open system settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-permissions');

  for (const [row, name] of [
    [/Maria-Alexandra/, 'profile'],
    ['Privacy', 'privacy'],
    ['Licences and map data', 'licences'],
    ['Delete account', 'delete-account'],
  ] as const) {
    await pressButton(page, row);
    await captureScreen(page, name);
    await pressButton(page, 'Back to Settings');
  }

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out');
});
