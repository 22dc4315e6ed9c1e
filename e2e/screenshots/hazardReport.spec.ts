import { captureScreen } from '../support/capture';
import { captureWithText } from '../support/captureStates';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { emitJolt, finishDrive, startWesternDrive } from '../support/hazards';
import { createAccount } from '../support/server';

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

  await pressButton(page, 'Close');
  await pressButton(page, /^Discard/);
  await page.evaluate(() => {
    const { movement, services } = window.simulator;
    movement.hasSignal.set(false);
    services.location.store.setState({ fix: null });
    services.homeSheet.openSheet({ kind: 'reportHazard' });
  });
  await captureWithText(
    page,
    'Choose the location',
    'report-hazard-no-location'
  );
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

  await pressButton(page, 'Discard all');
  await captureScreen(page, 'pothole-discard-dialog');
  await pressButton(page, 'Keep them');

  await setOnline(page, false);
  await pressButton(page, 'Confirm point 1');
  await captureScreen(page, 'pothole-prompt-offline');

  await pressButton(page, 'Close');
  await captureScreen(page, 'home-pothole-row');

  await pressButton(page, /^Were these potholes/);
  await pressButton(page, 'Discard point 1');
  await captureWithText(page, 'Discarded', 'pothole-prompt-answered');
});
