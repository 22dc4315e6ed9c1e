import { captureScreen } from '../support/capture';
import { expect, pressButton, test } from '../support/fixtures';
import { createAccount } from '../support/server';

test('a screen that fails to render', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  const result = { id: 'result-1', score: 3, playedAt: 'not a time' };
  await page.route('**/api/quiz/results*', route =>
    route.fulfill({ json: { items: [result], nextCursor: null } })
  );
  await pressButton(page, 'Quiz');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});

test('an app that fails to start', async ({ page }) => {
  await page.route('**/stores/createAppServices.ts*', route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: 'export async function createAppServices() { throw new Error("injected failure"); }',
    })
  );
  await page.goto('/');
  await page.addStyleTag({ content: '#simulator-panel { display: none }' });
  await expect(page.getByText('Waykeep couldn’t start')).toBeVisible();
  await captureScreen(page, 'crash-startup');
});
