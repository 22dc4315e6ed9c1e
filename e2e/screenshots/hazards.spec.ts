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

async function setAlertState(page: Page, state: object): Promise<void> {
  await page.evaluate(
    value => window.simulator.services.drive.store.setState(value),
    state
  );
}

test('a drive', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await page.waitForFunction(
    () => window.simulator.services.drive.hazardCache.getCache().hazards.length
  );
  await holdAtSpeed(page, 0);
  const title = page.getByText('Pothole ahead', { exact: true });
  await expect(title).toBeVisible();
  const warning = await page.evaluate(
    () => window.simulator.services.drive.store.getState().warning!
  );

  // These cards close on a timer, which would end before their capture.
  await expect(title).toBeHidden();
  await setAlertState(page, { warning });
  await captureScreen(page, 'hazard-warning');

  await setAlertState(page, {
    warning: { ...warning, type: 'hotspot', title: 'Crash hotspot ahead' },
  });
  await captureScreen(page, 'hazard-warning-hotspot');

  await setAlertState(page, { warning: null, passedHazard: warning });
  await captureScreen(page, 'hazard-passed');

  await pressButton(page, 'Dismiss');
  await holdAtSpeed(page, 0);
  await page.evaluate(() => window.simulator.movement.hasSignal.set(true));
  await pressButton(page, 'Report hazard');
  await captureScreen(page, 'report-hazard-driving');
});
