import testLogins from '../../packages/server/dev/test_logins.json';
import { captureScreen } from '../support/capture';
import {
  captureFailedSave,
  captureLoadingAndError,
} from '../support/captureStates';
import { expect, pressButton, test } from '../support/fixtures';
import {
  choosePhoto,
  createDriver,
  createUniqueName,
  generatePhoto,
  openDriver,
} from '../support/marketplace';
import { returnEmptyList } from '../support/requests';
import { createAccount, signInAccount } from '../support/server';

test('the driver list', async ({ openPhone }) => {
  const page = await openPhone(await signInAccount(testLogins.traveller.email));
  await captureLoadingAndError(
    page,
    { name: 'drivers', path: '/drivers', includesOffline: true },
    () => pressButton(page, 'Drivers')
  );
  await expect(page.getByText('Highest score first')).toBeVisible();
  await captureScreen(page, 'drivers-list');

  await pressButton(page, 'All areas');
  await expect(page.getByText('Choose an area')).toBeVisible();
  await captureScreen(page, 'drivers-areas');

  await page
    .getByText(/^Larvotto/)
    .last()
    .click();
  await page.getByRole('radio', { name: 'Bus' }).click();
  await expect(page.getByText('No drivers match')).toBeVisible();
  await captureScreen(page, 'drivers-no-match');

  await pressButton(page, 'Show all drivers');
  await returnEmptyList(page, '/drivers');
  await page.evaluate(() =>
    window.simulator.services.queryClient.invalidateQueries()
  );
  await expect(page.getByText('No drivers yet')).toBeVisible();
  await captureScreen(page, 'drivers-empty');
});

test('a driver', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await captureLoadingAndError(
    page,
    { name: 'driver', path: '/drivers/*' },
    () => openDriver(page, testLogins.operator.displayName)
  );
  const seeAllLink = page.getByRole('button', { name: 'See all' });
  await expect(seeAllLink).toBeVisible();
  await captureScreen(page, 'driver-detail');

  await page.getByText('Report this driver').scrollIntoViewIfNeeded();
  await captureScreen(page, 'driver-detail-end');

  await pressButton(page, 'Report this driver');
  await captureScreen(page, 'driver-report');

  await pressButton(page, 'Cancel');
  await seeAllLink.click();
  await captureScreen(page, 'driver-comments');

  await pressButton(page, /^Back to/);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await captureScreen(page, 'driver-review');

  await captureFailedSave(page, {
    name: 'driver-review-failed-save',
    path: '/drivers/*/review',
    buttonName: 'Save rating',
  });
});

test('a new driver with long texts', async ({ openPhone }) => {
  const displayName = createUniqueName('Maximiliana Wolkenstein-Rodenegg');
  const { account: operator } = await createDriver({
    displayName,
    area: 'Roquebrune-Cap-Martin and Saint-Jean-Cap-Ferrat',
    make: 'Mercedes-Benz Sprinter Travel 75 Long',
    colour: 'Metallic midnight blue',
    plate: 'WW-123456-ABCDEF',
  });
  const page = await openPhone(await createAccount());
  await openDriver(page, displayName);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await captureScreen(page, 'driver-long-text');

  await page.getByRole('radio', { name: '5 stars' }).click();
  await page
    .getByLabel('Comment (optional)')
    .fill('Patient with our luggage, and drove slowly on the bends.');
  await pressButton(page, 'Save rating');
  await page.getByText('Your rating is saved.').click();
  await page.getByText('Report this driver').scrollIntoViewIfNeeded();
  await captureScreen(page, 'driver-rated');

  await pressButton(page, 'Back');
  await captureScreen(page, 'drivers-long-text');

  await pressButton(page, new RegExp(`^${displayName}`));
  await operator.api.delete('/me/driver-profile');
  await page.evaluate(() =>
    window.simulator.services.queryClient.invalidateQueries()
  );
  await expect(page.getByText('This driver isn’t listed')).toBeVisible();
  await captureScreen(page, 'driver-unlisted');
});

test('my driver profile', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await captureLoadingAndError(
    page,
    { name: 'driver-profile', path: '/me/driver-profile' },
    async () => {
      await pressButton(page, 'Drivers');
      await pressButton(page, 'I’m a driver');
    }
  );
  await pressButton(page, 'Create profile');
  await expect(page.getByText('Enter where you drive.')).toBeVisible();
  await expect(page.getByLabel('Area', { exact: true })).toBeFocused();
  await captureScreen(page, 'driver-profile-errors');

  await page.getByLabel('Area', { exact: true }).fill('La Rousse');
  await page.getByLabel('Passenger seats').fill('4');
  await choosePhoto(page, await generatePhoto(page));
  await captureFailedSave(page, {
    name: 'driver-profile-failed-save',
    path: '/me/driver-profile',
    buttonName: 'Create profile',
  });

  await pressButton(page, 'Create profile');
  await pressButton(page, 'My profile');
  await expect(page.getByText('Your driver profile is saved.')).toBeHidden();
  await captureScreen(page, 'driver-profile');

  await pressButton(page, 'Delete driver profile');
  await captureScreen(page, 'driver-profile-delete');
});
