import type { Page } from '@playwright/test';
import { captureScreen } from '../support/capture';
import {
  followNavigationRoute,
  movePhone,
  previewRouteToBeach,
} from '../support/directions';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { holdRequests } from '../support/requests';
import { createAccount, setServerClockOffset } from '../support/server';
import { addTripContact, startTripOnServer } from '../support/trips';

/** Navigates to the beach, and stops where the boulevard's pothole is announced. */
async function navigateUntilWarning(page: Page): Promise<void> {
  await previewRouteToBeach(page);
  await pressButton(page, 'Start');
  await followNavigationRoute(page, 30, 5);
  await page.waitForFunction(() => {
    const { movement, services } = window.simulator;
    const { progress } = services.guidance.store.getState();
    if (progress!.travelledMeters > 300) movement.stop();
    return !movement.isMoving.get();
  });
  await expect(page.getByText('Pothole ahead', { exact: true })).toBeVisible();
}

test('navigation', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await navigateUntilWarning(page);
  await captureScreen(page, 'navigation');

  const summary = page.getByRole('button', { name: /^\d+ min/ });
  await summary.click();
  await captureScreen(page, 'navigation-steps');
  await summary.click();

  await pressButton(page, 'Amenities');
  await expect(page.getByRole('listitem').first()).toBeVisible();
  await captureScreen(page, 'navigation-amenities');
  await pressButton(page, 'Close');

  await page.evaluate(() => window.simulator.movement.hasSignal.set(false));
  await expect(page.getByText('Searching for GPS')).toBeVisible();
  await captureScreen(page, 'navigation-no-gps');

  await pressButton(page, 'Mute voice');
  await page.mouse.dblclick(150, 560);
  await page.evaluate(() =>
    window.simulator.device.permissions.setStatus('location', 'blocked')
  );
  await expect(page.getByRole('button', { name: 'Recentre' })).toBeVisible();
  await captureScreen(page, 'navigation-no-permission');
});

test('navigation during a trip', async ({ openPhone }) => {
  const account = await createAccount();
  await addTripContact(account);
  await startTripOnServer(account, 20);
  const page = await openPhone(account);
  await navigateUntilWarning(page);
  await captureScreen(page, 'navigation-trip');

  const summary = page.getByRole('button', { name: /^\d+ min/ });
  await summary.click();
  await captureScreen(page, 'navigation-trip-steps');
  await summary.click();

  await setServerClockOffset(20 * 60);
  await expect(
    page.getByRole('button', { name: /^Are you safe/ })
  ).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, 'navigation-trip-overdue');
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

  const releaseRequests = await holdRequests(page, '/routes');
  await setOnline(page, true);
  await movePhone(page, 43.7345, 7.4174);
  await expect(page.getByText('Rerouting…')).toBeVisible();
  await captureScreen(page, 'navigation-rerouting');
  releaseRequests();
  await expect(page.getByText('Rerouting…')).toBeHidden();

  await page.evaluate(() => {
    const { movement, services } = window.simulator;
    const [lng, lat] = services.guidance.store
      .getState()
      .session!.route.geometry.at(-1)!;
    movement.moveTo({ lat, lng });
  });
  await expect(page.getByText('You’ve arrived')).toBeVisible();
  await captureScreen(page, 'navigation-arrived');
});
