import {
  followNavigationRoute,
  movePhone,
  previewRouteToBeach,
} from '../support/directions';
import { expect, pressButton, test } from '../support/fixtures';
import { createAccount } from '../support/server';

function parseMeters(text: string): number {
  const [, value, unit] = text.match(/^([\d.]+) (m|km)\b/m)!;
  return Number(value) * (unit === 'km' ? 1000 : 1);
}

test('the fuel chip lists stations in ascending distance, each with an arrival time', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());

  await pressButton(page, 'Amenities');
  await page.getByRole('radio', { name: 'Fuel' }).click();

  const rows = page
    .getByRole('list', { name: 'Amenities' })
    .getByRole('listitem');
  await expect(rows.nth(1)).toBeVisible();
  const texts = await rows.allInnerTexts();
  const distances = texts.map(parseMeters);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  for (const text of texts) expect(text).toMatch(/Arrive \d+:\d\d/);
});

test('a misspelt search leads to spoken guidance all the way to the arrival', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await movePhone(page, 43.7425, 7.4305);
  await previewRouteToBeach(page);
  await pressButton(page, 'Start');

  await followNavigationRoute(page, 70, 10);

  await expect(
    page.getByRole('heading', { name: 'You’ve arrived' })
  ).toBeVisible({ timeout: 90_000 });
  await expect
    .poll(() =>
      page.evaluate(() => window.simulator.device.speech.spokenTexts.get())
    )
    .toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^Drive /),
        'You have arrived',
      ])
    );
});

test('leaving the route gives a new one from the user’s position', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await previewRouteToBeach(page);
  await pressButton(page, 'Start');

  const fontvieille = { lat: 43.7275, lng: 7.4165 };
  await movePhone(page, fontvieille.lat, fontvieille.lng);

  await expect
    .poll(() =>
      page.evaluate(
        () =>
          window.simulator.services.guidance.store.getState().session?.route
            .geometry[0][1]
      )
    )
    .toBeCloseTo(fontvieille.lat, 3);
});
