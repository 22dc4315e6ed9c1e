import { captureScreen } from '../support/capture';
import { captureFailedSave } from '../support/captureStates';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { holdRequests } from '../support/requests';
import {
  createAccount,
  createEmailAddress,
  readSignInCode,
} from '../support/server';

test('sign-in and the first run', async ({ openPhone }) => {
  const email = createEmailAddress();
  const page = await openPhone();
  await captureScreen(page, 'sign-in-empty');

  await page.getByLabel('E-mail').fill('camille');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-invalid');

  await page.getByLabel('E-mail').fill(email);
  await setOnline(page, false);
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-offline');

  await setOnline(page, true);
  const releaseRequests = await holdRequests(page, '/auth/codes');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'sign-in-sending');

  releaseRequests();
  await expect(page.getByText('Enter your code')).toBeVisible();
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('Code', { exact: true }).fill('000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');

  await page
    .getByLabel('Code', { exact: true })
    .fill(await readSignInCode(email));
  await expect(page.getByText('Welcome')).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByLabel('Your name').fill('Camille Laurent');
  await captureFailedSave(page, {
    name: 'welcome-failed-save',
    path: '/me',
    buttonName: 'Continue',
  });
});

test('a revoked sign-in', async ({ openPhone }) => {
  const account = await createAccount();
  const page = await openPhone(account);
  await page.evaluate(() =>
    window.simulator.services.session.endSession({ wasRevoked: true })
  );
  await expect(page.getByText('Sign in again to continue.')).toBeVisible();
  await captureScreen(page, 'sign-in-revoked');
});
