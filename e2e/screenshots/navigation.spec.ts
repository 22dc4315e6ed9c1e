import { captureScreen } from '../support/capture';
import {
  followNavigationRoute,
  movePhone,
  previewRouteToBeach,
  searchPlace,
} from '../support/directions';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { createAccount } from '../support/server';

test('search', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  const field = page.getByRole('textbox', { name: 'Where to?' });
  await searchPlace(page, '');
  await captureScreen(page, 'search-first-use');

  await field.fill('zzqqxx');
  await expect(page.getByText('No places found')).toBeVisible();
  await captureScreen(page, 'search-no-result');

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
});

test('route preview', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await previewRouteToBeach(page);
  await page.getByRole('radio', { name: /^Fewer hazards/ }).click();
  await captureScreen(page, 'route-preview');

  await pressButton(page, /^Directions/);
  await captureScreen(page, 'route-steps');
  await pressButton(page, /^Directions/);

  await page.getByRole('tab', { name: /^Walk/ }).click();
  await captureScreen(page, 'route-walk');
});

test('route preview without a route', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await previewRouteToBeach(page);

  await movePhone(page, 48.8566, 2.3522);
  await expect(page.getByText('Outside the covered area')).toBeVisible();
  await captureScreen(page, 'route-outside-area');

  await page.route('**/api/routes', () => {});
  await movePhone(page, 43.7275, 7.4165);
  await expect(page.getByText('Finding routes…')).toBeVisible();
  await captureScreen(page, 'route-loading');

  await page.evaluate(() =>
    window.simulator.device.permissions.setStatus('location', 'blocked')
  );
  await captureScreen(page, 'route-no-permission');
});

test('amenities', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await pressButton(page, 'Amenities');
  await expect(page.getByRole('listitem').first()).toBeVisible();
  await captureScreen(page, 'amenities');

  await setOnline(page, false);
  await page.getByRole('radio', { name: 'Pharmacy' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'amenities-offline');
});

test('navigation', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await previewRouteToBeach(page);
  await pressButton(page, 'Start');
  await followNavigationRoute(page, 30, 5);
  await page.waitForFunction(() => {
    const { movement, services } = window.simulator;
    const { progress } = services.guidance.store.getState();
    if (progress!.travelledMeters > 300) movement.stop();
    return !movement.isMoving.get();
  });
  await captureScreen(page, 'navigation');

  const summary = page.getByRole('button', { name: /^\d+ min/ });
  await summary.click();
  await captureScreen(page, 'navigation-steps');
  await summary.click();

  await page.evaluate(() => window.simulator.movement.hasSignal.set(false));
  await expect(page.getByText('Searching for GPS')).toBeVisible({
    timeout: 20_000,
  });
  await captureScreen(page, 'navigation-no-gps');
});

test('the simulator’s car display', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await previewRouteToBeach(page);
  await pressButton(page, 'Start');
  await page.setViewportSize({ width: 1000, height: 1100 });
  await page.addStyleTag({
    content: '#simulator-panel { display: grid }',
  });

  await page.getByLabel('Car connected').check();
  await pressButton(page, 'Follow the navigation route');

  await expect(page.locator('.car-maneuver')).toContainText('onto');
  await page.screenshot({ path: 'screenshots/car-display.png' });
});

test('navigation off the route, and the arrival', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await previewRouteToBeach(page);
  await pressButton(page, 'Start');

  await setOnline(page, false);
  await movePhone(page, 43.7335, 7.4184);
  await expect(page.getByText('Off the route')).toBeVisible();
  await captureScreen(page, 'navigation-off-route');

  await page.evaluate(() => {
    const { movement, services } = window.simulator;
    const [lng, lat] = services.guidance.store
      .getState()
      .session!.route.geometry.at(-1)!;
    movement.moveTo({ lat, lng });
  });
  await setOnline(page, true);
  await expect(page.getByText('You’ve arrived')).toBeVisible();
  await captureScreen(page, 'navigation-arrived');
});
