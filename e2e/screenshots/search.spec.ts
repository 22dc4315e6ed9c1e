import { captureScreen } from '../support/capture';
import { searchPlace } from '../support/directions';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/requests';
import { createAccount } from '../support/server';

test('search', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  const field = page.getByRole('textbox', { name: 'Where to?' });
  await searchPlace(page, '');
  await captureScreen(page, 'search-first-use');

  const releaseRequests = await holdRequests(page, '/places');
  await field.fill('zzqqxx');
  await captureScreen(page, 'search-loading');
  releaseRequests();
  await expect(page.getByText('No places found')).toBeVisible();
  await captureScreen(page, 'search-no-result');

  const restoreRequests = await failRequests(page, '/places');
  await field.fill('port');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'search-error');
  restoreRequests();

  await setOnline(page, false);
  await field.fill('gare');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'search-offline');
  await setOnline(page, true);

  await field.fill('casino');
  const result = page.getByRole('button', { name: /^Casino/ }).first();
  await expect(result).toBeVisible();
  await captureScreen(page, 'search-results');

  await result.click();
  await pressButton(page, /^From: /);
  await captureScreen(page, 'search-recent');

  await pressButton(page, 'Choose on the map');
  await expect(page.getByText('Finding the street…')).toBeHidden();
  await captureScreen(page, 'point-picker');

  await page.route('**/api/places/reverse?*', route =>
    route.fulfill({ status: 422, json: { code: 'outside_covered_area' } })
  );
  await page.mouse.dblclick(120, 200);
  await expect(page.getByText('Outside the covered area')).toBeVisible();
  await captureScreen(page, 'point-picker-outside-area');
});
