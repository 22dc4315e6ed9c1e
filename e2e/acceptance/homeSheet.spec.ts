import { previewRouteToBeach } from '../support/directions';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { createAccount } from '../support/server';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('the sheet is open again after a visit to another screen', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await pressButton(page, 'Tours');
  await expect(page.getByText('More tours')).toBeVisible();

  await pressButton(page, 'Back to Map');

  await expect(page.getByRole('button', { name: 'Quiz' })).toBeInViewport({
    ratio: 1,
  });
});

test('SOS stays above the sheet after a search', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await previewRouteToBeach(page);

  await pressButton(page, 'SOS');

  await expect(page.getByText('Sending SOS')).toBeVisible();
});

test('a banner makes way for SOS above a full-height sheet', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await pressButton(page, 'Where to?');

  await setOnline(page, false);

  const banner = page.getByRole('status').filter({ hasText: 'You’re offline' });
  await expect(async () => {
    const bannerBox = (await banner.boundingBox())!;
    const sosBox = (await page
      .getByLabel('SOS', { exact: true })
      .boundingBox())!;
    expect(bannerBox.x + bannerBox.width).toBeLessThan(sosBox.x);
  }).toPass();
});
