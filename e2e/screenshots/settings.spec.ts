import { captureScreen } from '../support/capture';
import { captureFailedSave } from '../support/captureStates';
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

  await pressButton(page, /^Background location/);
  await captureScreen(page, 'settings-permission-request');

  await pressButton(page, 'Not now');
  await page.getByText('Delete account').evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'settings-end');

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

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirmation');
  await captureFailedSave(page, {
    name: 'delete-account-failed',
    path: '/me',
    buttonName: 'Delete for good',
  });

  await pressButton(page, 'Back to Settings');
  await pressButton(page, /Maria-Alexandra/);
  await captureFailedSave(page, {
    name: 'profile-failed-save',
    path: '/me',
    buttonName: 'Save',
  });
});
