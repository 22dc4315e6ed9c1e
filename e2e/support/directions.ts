// Steps that the tests of search, routes and navigation share.

import type { Page } from '@playwright/test';
import { expect, pressButton } from './fixtures';

export async function searchPlace(page: Page, text: string): Promise<void> {
  await expect(page.getByLabel('Your position')).toBeVisible();
  await pressButton(page, 'Where to?');
  await page.getByRole('textbox', { name: 'Where to?' }).fill(text);
}

export async function previewRouteToBeach(page: Page): Promise<void> {
  await searchPlace(page, 'plage du larvoto');
  await page
    .getByRole('button', { name: /^Plage Larvotto/ })
    .first()
    .click();
  await expect(page.getByRole('radio', { name: /^Fastest/ })).toBeVisible();
}

/** Drives the current navigation route, `timeScale` times faster than real time. */
export async function followNavigationRoute(
  page: Page,
  speedKmh: number,
  timeScale: number
): Promise<void> {
  await page.evaluate(
    options => {
      const { movement, services } = window.simulator;
      const { route } = services.guidance.store.getState().session!;
      movement.followPath(route.geometry, options.speedKmh, options.timeScale);
    },
    { speedKmh, timeScale }
  );
}

export async function movePhone(
  page: Page,
  lat: number,
  lng: number
): Promise<void> {
  await page.evaluate(position => window.simulator.movement.moveTo(position), {
    lat,
    lng,
  });
}
