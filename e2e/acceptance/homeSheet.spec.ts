import { previewRouteToBeach } from '../support/directions';
import { expect, pressButton, test } from '../support/fixtures';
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
