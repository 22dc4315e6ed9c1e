import type { Page } from '@playwright/test';
import { captureScreen } from '../support/capture';
import { expect, pressButton, test } from '../support/fixtures';
import { BOULEVARD_PATH } from '../support/hazards';
import { createAccount } from '../support/server';

/** Holds the phone at a point of the boulevard, at driving speed. */
async function holdAtSpeed(page: Page, pathIndex: number): Promise<void> {
  const [lng, lat] = BOULEVARD_PATH[pathIndex];
  await page.evaluate(
    position => {
      const { device, movement } = window.simulator;
      movement.hasSignal.set(false);
      device.locationProvider.emitFix({
        ...position,
        speedMetersPerSecond: 8,
        headingDegrees: 345,
      });
    },
    { lat, lng }
  );
}

test('a drive', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await page.waitForFunction(
    () => window.simulator.services.drive.hazardCache.getCache().hazards.length
  );
  await holdAtSpeed(page, 0);
  await expect(page.getByText('Pothole ahead', { exact: true })).toBeVisible();
  await captureScreen(page, 'hazard-warning');

  await page.evaluate(() => {
    const { store } = window.simulator.services.drive;
    const warning = store.getState().warning!;
    store.setState({
      warning: { ...warning, type: 'hotspot', title: 'Crash hotspot ahead' },
    });
  });
  await captureScreen(page, 'hazard-warning-hotspot');

  // Both of the following close on a timer, which would end before the capture.
  await page.evaluate(() => {
    const { store } = window.simulator.services.drive;
    store.setState(({ warning }) => ({
      warning: null,
      passedHazard: { ...warning!, type: 'pothole' },
    }));
  });
  await captureScreen(page, 'hazard-passed');

  await pressButton(page, 'Dismiss');
  await page.evaluate(() => window.simulator.movement.hasSignal.set(true));
  await pressButton(page, 'Report hazard');
  await captureScreen(page, 'report-hazard-driving');
});
