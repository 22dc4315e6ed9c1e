import { captureScreen } from '../support/capture';
import { movePhone, previewRouteToBeach } from '../support/directions';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/requests';
import { createAccount } from '../support/server';

test('route preview', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await previewRouteToBeach(page);
  await page.getByRole('radio', { name: /^Fewer hazards/ }).click();
  await captureScreen(page, 'route-preview');

  await pressButton(page, /^Directions/);
  await captureScreen(page, 'route-steps');
  await pressButton(page, /^Directions/);

  await page.getByRole('tab', { name: /^Walk/ }).click();
  await captureScreen(page, 'route-walk');

  await page.evaluate(() =>
    window.simulator.services.homeSheet.openSheet({
      kind: 'routePreview',
      mode: 'bus',
      destination: {
        name: 'Centre Hospitalier Princesse Grace, entrée des urgences pédiatriques',
        lat: 43.7296,
        lng: 7.4108,
      },
    })
  );
  await expect(page.getByText(/without timetables/)).toBeVisible();
  await captureScreen(page, 'route-bus-long-name');
});

test('route preview without a route', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await previewRouteToBeach(page);

  await movePhone(page, 48.8566, 2.3522);
  await expect(page.getByText('Outside the covered area')).toBeVisible();
  await captureScreen(page, 'route-outside-area');

  await page.route('**/api/routes', route =>
    route.fulfill({ status: 404, json: { code: 'no_route' } })
  );
  await movePhone(page, 43.7395, 7.4275);
  await expect(page.getByText('No route found')).toBeVisible();
  await captureScreen(page, 'route-none');

  await failRequests(page, '/routes');
  const releaseRequests = await holdRequests(page, '/routes');
  await movePhone(page, 43.7275, 7.4165);
  await expect(page.getByText('Finding routes…')).toBeVisible();
  await captureScreen(page, 'route-loading');
  releaseRequests();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'route-error');

  await setOnline(page, false);
  await pressButton(page, 'Try again');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'route-offline');

  await setOnline(page, true);
  await page.evaluate(() =>
    window.simulator.device.permissions.setStatus('location', 'blocked')
  );
  await captureScreen(page, 'route-no-permission');
});
