import { captureScreen } from '../support/capture';
import {
  captureLoadingAndError,
  captureWithText,
} from '../support/captureStates';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { failRequests } from '../support/requests';
import { setPermissionStatus } from '../support/safety';
import { createAccount } from '../support/server';
import { addTripContact } from '../support/trips';

const WALK_PATH = [
  [7.41962, 43.73245],
  [7.42005, 43.73325],
  [7.42085, 43.73375],
];

test('sharing movement', async ({ openPhone }) => {
  const account = await createAccount();
  await addTripContact(account, { phone: '+33639980102' });
  await addTripContact(account, { name: 'Daniel Okafor', viaEmail: false });
  const page = await openPhone(account);
  await pressButton(page, /^Share movement/);
  await expect(page.getByText('Daniel Okafor')).toBeVisible();
  await captureScreen(page, 'share-setup');

  const stopFailing = await failRequests(page, '/share-sessions');
  await pressButton(page, 'Start sharing');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'share-setup-failed');
  stopFailing();

  await pressButton(page, 'Start sharing');
  await expect(page.getByText('E-mail sent')).toBeVisible();
  await page.evaluate(
    path => window.simulator.movement.followPath(path, 12, 15),
    WALK_PATH
  );
  await page.waitForFunction(() => !window.simulator.movement.isMoving.get());
  await captureScreen(page, 'share-active');

  await setOnline(page, false);
  await captureScreen(page, 'share-offline');

  await setOnline(page, true);
  await pressButton(page, 'Close');
  await captureScreen(page, 'share-indicator');

  await page.evaluate(() =>
    window.simulator.services.queryClient.removeQueries({
      queryKey: ['share-sessions'],
    })
  );
  await captureLoadingAndError(
    page,
    { name: 'share-active', path: '/share-sessions/*' },
    () => pressButton(page, /^Sharing/)
  );

  await setPermissionStatus(page, 'location', 'blocked');
  await captureWithText(page, 'Not updating', 'share-active-no-permission');
});

test('sharing without contacts', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await pressButton(page, /^Share movement/);
  await captureWithText(page, 'Add a contact', 'share-no-contacts');

  await captureLoadingAndError(
    page,
    { name: 'share-setup', path: '/contacts' },
    () =>
      page.evaluate(() => {
        void window.simulator.services.queryClient.resetQueries({
          queryKey: ['contacts'],
        });
      })
  );

  await setPermissionStatus(page, 'location', 'blocked');
  await captureWithText(page, 'Add a contact', 'share-setup-no-permission');
});
