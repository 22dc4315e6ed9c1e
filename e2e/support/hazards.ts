// Drives and hazards on the roads of the demo region.

import type { Page } from '@playwright/test';
import type { Coordinates } from '../../packages/mobile/src/domain/geometry';
import type { Schemas } from '../../packages/mobile/src/services/api/types';
import { expect } from './fixtures';
import { fetchDrivePath } from './routes';
import { createAccount, type Account } from './server';

/** Northbound on Boulevard Albert 1er, over the only demo hazard near it. */
export const BOULEVARD_PATH = [
  [7.422171, 43.732862],
  [7.421656, 43.733687],
  [7.421341, 43.734622],
  [7.421209, 43.735602],
];
export const BOULEVARD_POTHOLE = { lat: 43.734622, lng: 7.421341 };

const DRIVE_TIMEOUT_MS = 5 * 60_000;

export async function moveTo(page: Page, position: Coordinates): Promise<void> {
  await page.evaluate(
    value => window.simulator.movement.moveTo(value),
    position
  );
}

export async function startDriving(
  page: Page,
  path: number[][],
  timeScale = 1
): Promise<void> {
  await page.evaluate(
    ([positions, scale]) =>
      window.simulator.movement.followPath(positions, 30, scale),
    [path, timeScale] as const
  );
}

export async function waitUntilStopped(page: Page): Promise<void> {
  await page.waitForFunction(() => !window.simulator.movement.isMoving.get());
}

/** Drives at 30 km/h on a real road in the west, far from the boulevard. */
export async function startWesternDrive(
  page: Page,
  { api }: Account
): Promise<void> {
  const origin = { lat: 43.7322, lng: 7.4128 };
  const path = await fetchDrivePath(api, origin, { lat: 43.7372, lng: 7.4163 });
  await moveTo(page, origin);
  await startDriving(page, path);
  await page.waitForFunction(
    () => window.simulator.device.accelerometer.isWatching
  );
}

export async function emitJolt(page: Page, peakG: number): Promise<void> {
  await page.evaluate(
    value => window.simulator.device.accelerometer.emitJolt(value),
    peakG
  );
}

/** Parks, and moves the phone's clock past the end of the drive. */
export async function finishDrive(page: Page): Promise<void> {
  await page.evaluate(() => window.simulator.movement.stop());
  await page.clock.setSystemTime(Date.now() + DRIVE_TIMEOUT_MS);
}

/** Moves the phone onto a hazard, and presses the pin under its position. */
export async function pressHazardAt(
  page: Page,
  position: Coordinates
): Promise<void> {
  await moveTo(page, position);
  await expect(async () => {
    // While the position is still moving, a press can hit another pin.
    await page.evaluate(() => window.simulator.services.homeSheet.resetSheet());
    await page.getByLabel('Your position').click({ force: true });
    await expect(page.getByText(/(^| · )Here$/)).toBeVisible({ timeout: 3000 });
  }).toPass();
}

export async function createHazard(
  report: Schemas['HazardReportRequest']
): Promise<Schemas['HazardDetailResponse']> {
  const { api } = await createAccount();
  return (await api.post('/hazards', report)).data;
}
