import type { Page } from '@playwright/test';
import { captureScreen } from '../support/capture';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import {
  BOULEVARD_PATH,
  BOULEVARD_POTHOLE,
  createHazard,
  emitJolt,
  finishDrive,
  moveTo,
  pressHazardAt,
  startWesternDrive,
} from '../support/hazards';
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

test('the map, traffic and a hotspot', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await moveTo(page, { lat: 43.7375, lng: 7.4275 });
  await pressButton(page, 'Show traffic');
  await captureScreen(page, 'hazard-map-traffic-unavailable');

  await page.evaluate(() => {
    const { drive, homeSheet } = window.simulator.services;
    const [{ id }] = drive.hazardCache.getCache().hotspots;
    homeSheet.openSheet({ kind: 'hotspot', hotspotId: id });
  });
  await expect(page.getByText(/crashes in 90 days/)).toBeVisible();
  await captureScreen(page, 'hotspot');
});

test('hazard detail', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await pressHazardAt(page, BOULEVARD_POTHOLE);
  await moveTo(page, { lat: 43.733687, lng: 7.421656 });
  await captureScreen(page, 'hazard-detail');

  await pressButton(page, 'Report a problem');
  await captureScreen(page, 'hazard-report-reasons');
  await pressButton(page, 'Cancel');

  await setOnline(page, false);
  await page.getByLabel('Add a note').fill('Getting deeper every day.');
  await pressButton(page, 'Send note');
  await pressButton(page, 'Still there');
  await page.getByText('Answer saved').click();
  await captureScreen(page, 'hazard-detail-queued');
});

test('hazard detail with long notes, offline and removed', async ({
  openPhone,
}) => {
  const position = { lat: 43.7272, lng: 7.4192 };
  const note = 'Roadworks have closed the right lane. '.repeat(7);
  const { id } = await createHazard({ ...position, type: 'other', note });
  const page = await openPhone(await createAccount());
  await pressHazardAt(page, position);
  await page.getByLabel('Add a note').fill(note);
  await captureScreen(page, 'hazard-detail-long-text');
  await pressButton(page, 'Close');

  await setOnline(page, false);
  await pressHazardAt(page, BOULEVARD_POTHOLE);
  await expect(page.getByText(/Notes couldn’t be loaded/)).toBeVisible();
  await captureScreen(page, 'hazard-detail-offline');

  await page.route(`**/api/hazards/${id}`, route =>
    route.fulfill({ status: 404, json: { code: 'hazard_not_found' } })
  );
  await setOnline(page, true);
  await page.evaluate(
    hazardId =>
      window.simulator.services.homeSheet.openSheet({
        kind: 'hazard',
        hazardId,
      }),
    id
  );
  await expect(page.getByText('No longer on the map')).toBeVisible();
  await captureScreen(page, 'hazard-detail-removed');
});

test('Report hazard', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await expect(page.getByLabel('Your position')).toBeVisible();
  await pressButton(page, 'Report hazard');
  await captureScreen(page, 'report-hazard');

  await page.route('**/api/hazards', route =>
    route.fulfill({ status: 429, json: { code: 'hazard_limit_reached' } })
  );
  await page.getByLabel('Note (optional)').fill('Right lane, by the crossing.');
  await pressButton(page, 'Send report');
  await expect(page.getByText(/a lot of hazards/)).toBeVisible();
  await captureScreen(page, 'report-hazard-refused');
});

test('a drive', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await page.waitForFunction(
    () => window.simulator.services.drive.hazardCache.getCache().hazards.length
  );
  await holdAtSpeed(page, 0);
  await expect(page.getByText('Pothole ahead', { exact: true })).toBeVisible();
  await captureScreen(page, 'hazard-warning');

  // Both of the following close on a timer, which would end before the capture.
  await page.evaluate(() => {
    const { store } = window.simulator.services.drive;
    store.setState(({ warning }) => ({ warning: null, passedHazard: warning }));
  });
  await captureScreen(page, 'hazard-passed');

  await pressButton(page, 'Dismiss');
  await page.evaluate(() => window.simulator.movement.hasSignal.set(true));
  await pressButton(page, 'Report hazard');
  await captureScreen(page, 'report-hazard-driving');
});

test('the Pothole prompt', async ({ openPhone }) => {
  const account = await createAccount();
  const page = await openPhone(account);
  await startWesternDrive(page, account);
  for (const peakG of [2.2, 1.6]) {
    await emitJolt(page, peakG);
    // The samples of one jolt span about 7 s of road.
    await page.waitForTimeout(7000);
  }
  await finishDrive(page);
  await expect(page.getByText('Hard jolts')).toBeVisible();
  await captureScreen(page, 'pothole-prompt');

  await setOnline(page, false);
  await pressButton(page, 'Confirm point 1');
  await captureScreen(page, 'pothole-prompt-offline');

  await pressButton(page, 'Close');
  await captureScreen(page, 'home-pothole-row');
});
