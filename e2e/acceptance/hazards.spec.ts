import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../packages/mobile/src/services/api/types';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import {
  BOULEVARD_PATH,
  createHazard,
  emitJolt,
  finishDrive,
  moveTo,
  pressHazardAt,
  startDriving,
  startWesternDrive,
  waitUntilStopped,
} from '../support/hazards';
import { createAccount, signInAccount } from '../support/server';

test('a reported hazard and its note appear on another account', async ({
  openPhone,
}) => {
  const position = { lat: 43.7318, lng: 7.4272 };
  const note = `Fallen branch ${randomUUID().slice(0, 4)}`;
  const reporterPage = await openPhone(await createAccount());
  await moveTo(reporterPage, position);

  await pressButton(reporterPage, 'Report hazard');
  await reporterPage.getByRole('radio', { name: 'Other' }).click();
  await reporterPage.getByLabel('Note (optional)').fill(note);
  await setOnline(reporterPage, false);
  await pressButton(reporterPage, 'Send report');
  await expect(reporterPage.getByText(/isn’t sent yet/)).toBeVisible();
  const response = reporterPage.waitForResponse('**/api/hazards');
  await setOnline(reporterPage, true);
  await response;
  await reporterPage.close();

  const otherPage = await openPhone(await createAccount());
  await pressHazardAt(otherPage, position);
  await expect(otherPage.getByText(note)).toBeVisible();
});

test('a confirmed 2.2 g jolt becomes a pothole on another account', async ({
  openPhone,
}) => {
  const driver = await createAccount();
  const driverPage = await openPhone(driver);
  await startWesternDrive(driverPage, driver);
  await emitJolt(driverPage, 2.2);
  await finishDrive(driverPage);

  await expect(driverPage.getByText('Jolt of 2.2 g')).toBeVisible();
  const response = driverPage.waitForResponse('**/api/hazards');
  await pressButton(driverPage, 'Confirm point 1');
  const { lat, lng }: Schemas['HazardResponse'] = await (await response).json();
  await driverPage.close();

  const otherPage = await openPhone(await createAccount());
  await pressHazardAt(otherPage, { lat, lng });
  await expect(
    otherPage.getByRole('heading', { name: 'Pothole' })
  ).toBeVisible();
});

test('a hazard ahead vibrates and speaks once, and not again on the same drive', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await startDriving(page, BOULEVARD_PATH, 4);
  await expect(page.getByText('Pothole ahead', { exact: true })).toBeVisible();
  await expect(page.getByText('Pothole still there?')).toBeVisible();
  await waitUntilStopped(page);

  await startDriving(page, BOULEVARD_PATH, 10);
  await waitUntilStopped(page);

  const output = await page.evaluate(() => ({
    vibrations: window.simulator.device.vibration.patterns.get(),
    spokenTexts: window.simulator.device.speech.spokenTexts.get(),
  }));
  expect(output).toEqual({
    vibrations: ['warning'],
    spokenTexts: [expect.stringMatching(/^Pothole ahead, \d+ metres\.$/)],
  });
});

test('a note that three users report is hidden from all but moderators', async ({
  openPhone,
}) => {
  const position = { lat: 43.7308, lng: 7.4228 };
  const text = `Cheap tyres ${randomUUID().slice(0, 4)}`;
  const hazard = await createHazard({ ...position, type: 'other', note: text });
  for (const { api } of [await createAccount(), await createAccount()]) {
    const targetId = hazard.notes[0].id;
    await api.post('/reports', {
      targetType: 'note',
      targetId,
      reason: 'Spam',
    });
  }

  const page = await openPhone(await createAccount());
  await pressHazardAt(page, position);
  await pressButton(page, `Report the note: ${text}`);
  await pressButton(page, 'Spam or advertising');
  await expect(page.getByText(text)).toBeHidden();
  await page.close();

  const { api: bystanderApi } = await createAccount();
  const { data } = await bystanderApi.get(`/hazards/${hazard.id}/notes`);
  expect(JSON.stringify(data)).not.toContain(text);

  const moderatorPage = await openPhone(
    await signInAccount('nadia@example.com')
  );
  await moderatorPage.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(moderatorPage, 'Moderation queue');
  await expect(moderatorPage.getByText(text)).toBeVisible();
});
