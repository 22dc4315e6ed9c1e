// Simulated phones in the preview. A test fails on any uncaught error in them.

import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { setServerClockOffset, waitForServer, type Account } from './server';

interface Fixtures {
  /** Opens a new phone, signed in if `account` is given. */
  openPhone: (account?: Account) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async openPhone({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await waitForServer();

    await provideFixture(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto('/');
      await page.waitForFunction(() => window.simulator, null, {
        timeout: 120_000,
      });
      // Queries then match only the app; tests use `window.simulator`.
      await page.addStyleTag({ content: '#simulator-panel { display: none }' });
      if (account) {
        const { token, user } = account;
        await page.evaluate(
          authSession =>
            window.simulator.services.session.startSession(authSession),
          { token, user }
        );
      }
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    await setServerClockOffset(0);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

export async function pressButton(
  page: Page,
  name: string | RegExp
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(
    value => window.simulator.device.connectivity.isOnline.set(value),
    isOnline
  );
}
