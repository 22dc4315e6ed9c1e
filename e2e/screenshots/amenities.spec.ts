import { captureScreen } from '../support/capture';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/requests';
import { createAccount } from '../support/server';

test('amenities', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  const chooseOption = (name: string) =>
    page.getByRole('radio', { name }).click();

  const releaseRequests = await holdRequests(page, '/amenities');
  await pressButton(page, 'Amenities');
  await captureScreen(page, 'amenities-loading');
  releaseRequests();
  await expect(page.getByRole('listitem').first()).toBeVisible();
  await captureScreen(page, 'amenities');

  await chooseOption('Hospital');
  await chooseOption('Bus');
  await expect(page.getByText(/without timetables/)).toBeVisible();
  await captureScreen(page, 'amenities-bus');

  await page.route('**/api/amenities?*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } })
  );
  await chooseOption('Clinic');
  await expect(page.getByText('No clinics nearby')).toBeVisible();
  await captureScreen(page, 'amenities-empty');

  await failRequests(page, '/amenities');
  await chooseOption('Beach');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'amenities-error');

  await setOnline(page, false);
  await chooseOption('Pharmacy');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'amenities-offline');

  await setOnline(page, true);
  await page.evaluate(() =>
    window.simulator.device.permissions.setStatus('location', 'blocked')
  );
  await captureScreen(page, 'amenities-no-permission');
});
