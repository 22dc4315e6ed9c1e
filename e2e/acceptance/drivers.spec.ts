import type { Page } from '@playwright/test';
import { expect, pressButton, test } from '../support/fixtures';
import {
  choosePhoto,
  createDriver,
  createUniqueName,
  generatePhoto,
  openDriver,
} from '../support/marketplace';
import { createAccount } from '../support/server';

async function saveRating(page: Page, label: string): Promise<void> {
  await page.getByRole('radio', { name: label }).click();
  await pressButton(page, 'Save rating');
}

async function fillNewProfile(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'My driver profile');
  await page.getByLabel('Area', { exact: true }).fill('Larvotto');
  await page.getByLabel('Passenger seats').fill('4');
}

test('rating a driver again keeps one review and updates the score', async ({
  openPhone,
}) => {
  const { driver } = await createDriver();
  const traveller = await createAccount();
  const page = await openPhone(traveller);
  await openDriver(page, driver.displayName);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await pressButton(page, 'Save rating');
  await expect(
    page.getByRole('img', { name: '5 stars: 1 rating' })
  ).toBeVisible();

  await pressButton(page, /^Your rating.*Edit$/);
  await saveRating(page, '2 stars');

  await expect(
    page.getByRole('img', { name: '2 stars: 1 rating' })
  ).toBeVisible();
  const { data } = await traveller.api.get(`/drivers/${driver.id}`);
  expect(data.ratingCount).toBe(1);
  expect(data.score).toBeCloseTo((2 + 3 * 5) / (1 + 5));
});

test('a 12-megapixel photo is stored and shown in the list', async ({
  openPhone,
}) => {
  const account = await createAccount(createUniqueName('Paloma'));
  const page = await openPhone(account);
  await fillNewProfile(page);
  await choosePhoto(page, await generatePhoto(page));

  await pressButton(page, 'Create profile');

  await expect(page.getByText('Your driver profile is saved.')).toBeVisible();
  const { data } = await account.api.get('/me/driver-profile');
  await page.getByRole('tab', { name: 'Map' }).click();
  await openDriver(page, account.user.displayName);
  await expect(
    page.locator(`img[src$="${data.photoUrl}"]`).last()
  ).toHaveJSProperty('naturalWidth', 800);
});

test('a file that is no image, or too large, is refused and the input stays', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await fillNewProfile(page);

  await choosePhoto(page, Buffer.from('not an image'));
  await pressButton(page, 'Create profile');
  await expect(page.getByText(/That file isn’t a photo/)).toBeVisible();

  await choosePhoto(page, Buffer.alloc(16 * 1024 * 1024));
  await pressButton(page, 'Save profile');
  await expect(page.getByText(/That photo is too large/)).toBeVisible();
  await expect(page.getByLabel('Area', { exact: true })).toHaveValue(
    'Larvotto'
  );
});
