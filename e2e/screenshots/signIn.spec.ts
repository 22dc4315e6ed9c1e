import { captureScreen } from '../support/capture';
import { expect, pressButton, setOnline, test } from '../support/fixtures';
import { createEmailAddress, readSignInCode } from '../support/server';

test('sign-in and the first run', async ({ openPhone }) => {
  const email = createEmailAddress();
  const page = await openPhone();
  await captureScreen(page, 'sign-in-empty');

  await page.getByLabel('E-mail').fill(email);
  await setOnline(page, false);
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-offline');

  await setOnline(page, true);
  await pressButton(page, 'Try again');
  await page.getByLabel('Code', { exact: true }).fill('000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');

  await page
    .getByLabel('Code', { exact: true })
    .fill(await readSignInCode(email));
  await expect(page.getByText('Welcome')).toBeVisible();
  await captureScreen(page, 'welcome');
});
