import type { Page } from '@playwright/test';
import { captureScreen } from '../support/capture';
import {
  captureLoadingAndError,
  captureWithText,
} from '../support/captureStates';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import {
  BOULEVARD_POTHOLE,
  createHazard,
  moveTo,
  pressHazardAt,
} from '../support/hazards';
import { holdRequests } from '../support/requests';
import { createAccount } from '../support/server';

async function openHazard(page: Page, hazardId: string): Promise<void> {
  await page.evaluate(id => {
    const { homeSheet, queryClient } = window.simulator.services;
    homeSheet.resetSheet();
    queryClient.removeQueries({ queryKey: ['hazards', id] });
    homeSheet.openSheet({ kind: 'hazard', hazardId: id });
  }, hazardId);
}

test('a hotspot', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await moveTo(page, { lat: 43.7375, lng: 7.4275 });
  await page.waitForFunction(
    () => window.simulator.services.drive.hazardCache.getCache().hotspots.length
  );
  await page.evaluate(() => {
    const { drive, homeSheet } = window.simulator.services;
    const [{ id }] = drive.hazardCache.getCache().hotspots;
    homeSheet.openSheet({ kind: 'hotspot', hotspotId: id });
  });
  await expect(page.getByText(/crashes in 90 days/)).toBeVisible();
  await captureScreen(page, 'hotspot');

  await page.evaluate(() =>
    window.simulator.services.homeSheet.openSheet({
      kind: 'hotspot',
      hotspotId: 'former-hotspot',
    })
  );
  await captureWithText(page, 'has changed', 'hotspot-changed');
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

test('hazard detail without its data', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await pressHazardAt(page, BOULEVARD_POTHOLE);
  await captureLoadingAndError(
    page,
    { name: 'hazard-detail', path: '/hazards/*' },
    () => openHazard(page, crypto.randomUUID())
  );
  await captureWithText(page, 'No longer on the map', 'hazard-detail-removed');

  await setOnline(page, false);
  await page.evaluate(() =>
    window.simulator.services.queryClient.removeQueries({
      queryKey: ['hazards'],
    })
  );
  await pressHazardAt(page, BOULEVARD_POTHOLE);
  await captureWithText(
    page,
    /Notes couldn’t be loaded/,
    'hazard-detail-offline'
  );
});

test('a hazard’s notes', async ({ openPhone }) => {
  const position = { lat: 43.7272, lng: 7.4192 };
  const { id } = await createHazard({ ...position, type: 'other' });
  const account = await createAccount();
  const page = await openPhone(account);
  const releaseRequests = await holdRequests(page, `/hazards/${id}`);
  await pressHazardAt(page, position);
  await captureScreen(page, 'hazard-notes-loading');
  releaseRequests();
  await captureWithText(page, 'No notes yet', 'hazard-notes-empty');

  const longText = 'Roadworks have closed the right lane. '.repeat(7);
  for (const text of ['Cones on the bend.', 'One lane only.', longText]) {
    await account.api.post(`/hazards/${id}/notes`, { text });
  }
  await openHazard(page, id);
  await page.getByLabel('Add a note').fill(longText);
  await captureWithText(page, 'See all 3', 'hazard-detail-long-text');

  await page.getByLabel('Add a note').clear();
  await captureLoadingAndError(
    page,
    { name: 'hazard-all-notes', path: `/hazards/${id}/notes` },
    () => pressButton(page, 'See all 3')
  );
  await captureWithText(page, 'Cones on the bend.', 'hazard-all-notes');

  for (const [status, text] of [
    ['expired', 'Others marked it gone'],
    ['hidden', 'Hidden after reports'],
  ]) {
    const { data: hazard } = await account.api.get(`/hazards/${id}`);
    await page.route(`**/api/hazards/${id}`, route =>
      route.fulfill({ json: { ...hazard, status } })
    );
    await openHazard(page, id);
    await captureWithText(page, text, `hazard-detail-${status}`);
  }
});
