import testLogins from '../../packages/server/dev/test_logins.json';
import { captureScreen } from '../support/capture';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import {
  choosePhoto,
  createDriver,
  createUniqueName,
  generatePhoto,
  openDriver,
} from '../support/marketplace';
import { createAccount, signInAccount } from '../support/server';

test('the driver list', async ({ openPhone }) => {
  const page = await openPhone(await signInAccount(testLogins.traveller.email));
  await setOnline(page, false);
  await pressButton(page, 'Drivers');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'drivers-offline');

  await setOnline(page, true);
  await expect(page.getByText('Highest score first')).toBeVisible();
  await captureScreen(page, 'drivers-list');

  await pressButton(page, 'All areas');
  await expect(page.getByText('Choose an area')).toBeVisible();
  await captureScreen(page, 'drivers-areas');

  await pressButton(page, /^Larvotto/);
  await page.getByRole('radio', { name: 'Bus' }).click();
  await expect(page.getByText('No drivers match')).toBeVisible();
  await captureScreen(page, 'drivers-no-match');
});

test('a driver', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await openDriver(page, testLogins.operator.displayName);
  const seeAllLink = page.getByRole('button', { name: 'See all' });
  await expect(seeAllLink).toBeVisible();
  await captureScreen(page, 'driver-detail');

  await page.getByText('Report this driver').scrollIntoViewIfNeeded();
  await captureScreen(page, 'driver-detail-end');

  await seeAllLink.click();
  await captureScreen(page, 'driver-comments');

  await pressButton(page, /^Back to/);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await captureScreen(page, 'driver-review');
});

test('a new driver with long texts', async ({ openPhone }) => {
  const displayName = createUniqueName('Maximiliana Wolkenstein-Rodenegg');
  await createDriver({
    displayName,
    area: 'Roquebrune-Cap-Martin and Saint-Jean-Cap-Ferrat',
    make: 'Mercedes-Benz Sprinter Travel 75 Long',
    colour: 'Metallic midnight blue',
    plate: 'WW-123456-ABCDEF',
  });
  const page = await openPhone(await createAccount());
  await openDriver(page, displayName);
  await expect(page.getByText('No comments yet.')).toBeVisible();
  await captureScreen(page, 'driver-long-text');
});

test('my driver profile', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await pressButton(page, 'Drivers');
  await pressButton(page, 'I’m a driver');
  await pressButton(page, 'Create profile');
  await expect(page.getByText('Enter where you drive.')).toBeVisible();
  await captureScreen(page, 'driver-profile-errors');

  await page.getByLabel('Area', { exact: true }).fill('La Rousse');
  await page.getByLabel('Passenger seats').fill('4');
  await choosePhoto(page, await generatePhoto(page));
  await pressButton(page, 'Create profile');
  await pressButton(page, 'My profile');
  await expect(page.getByText('Your driver profile is saved.')).toBeHidden();
  await captureScreen(page, 'driver-profile');
});

test('a profile hidden after three reports', async ({ openPhone }) => {
  const { account, driver } = await createDriver();
  for (let index = 0; index < 3; index++) {
    const reporter = await createAccount();
    await reporter.api.post('/reports', {
      targetType: 'driver',
      targetId: driver.id,
      reason: 'Fake profile',
    });
  }
  const page = await openPhone(account);
  await pressButton(page, 'Drivers');
  await pressButton(page, 'My profile');
  await expect(page.getByText('Your profile is hidden')).toBeVisible();
  await captureScreen(page, 'driver-profile-hidden');
});
