// Captures that first wait for their state.

import type { Page } from '@playwright/test';
import { captureScreen } from './capture';
import { expect } from './fixtures';
import { failRequests, holdRequests } from './requests';

export async function waitForText(
  page: Page,
  text: string | RegExp
): Promise<void> {
  await expect(
    page.getByText(text).filter({ visible: true }).first()
  ).toBeVisible();
}

export async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string
): Promise<void> {
  await waitForText(page, text);
  await captureScreen(page, name);
}

/**
 * Captures `name`-loading and `name`-error of what `openScreen` opens, whose
 * data comes from `path`. It then presses Try again, which succeeds.
 */
export async function captureLoadingAndError(
  page: Page,
  { name, path }: { name: string; path: string },
  openScreen: () => Promise<unknown>
): Promise<void> {
  const stopFailing = await failRequests(page, path);
  const releaseRequests = await holdRequests(page, path);
  await openScreen();
  await captureScreen(page, `${name}-loading`);

  releaseRequests();
  const retryButton = page.getByRole('button', { name: 'Try again' }).last();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${name}-error`);

  stopFailing();
  // A poll may load the data first, which removes the button.
  await retryButton.evaluateAll(buttons =>
    buttons.forEach(button => (button as HTMLElement).click())
  );
}
