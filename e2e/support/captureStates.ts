// Captures that first wait for their state.

import type { Page } from '@playwright/test';
import { captureScreen } from './capture';
import { expect, pressButton, setOnline } from './fixtures';
import { failRequests, holdRequests } from './requests';

const SERVER_ERROR_TEXT = 'Something went wrong. Try again in a moment.';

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

interface LoadOptions {
  name: string;
  path: string;
  /** Also captures `name`-offline. */
  includesOffline?: boolean;
}

/**
 * Captures `name`-loading and `name`-error of what `openScreen` opens, whose
 * data comes from `path`. It then presses Try again, which succeeds.
 */
export async function captureLoadingAndError(
  page: Page,
  { name, path, includesOffline }: LoadOptions,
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
  if (includesOffline) {
    await setOnline(page, false);
    await retryButton.click();
    await captureWithText(page, 'No connection', `${name}-offline`);
    await setOnline(page, true);
  }
  // A poll may load the data first, which removes the button.
  await retryButton.evaluateAll(buttons =>
    buttons.forEach(button => (button as HTMLElement).click())
  );
}

interface FailedSaveOptions {
  name: string;
  path: string;
  buttonName: string | RegExp;
}

/** Presses a button whose request fails, and captures the form's error or the toast. */
export async function captureFailedSave(
  page: Page,
  { name, path, buttonName }: FailedSaveOptions
): Promise<void> {
  const stopFailing = await failRequests(page, path);
  await pressButton(page, buttonName);
  await expect(page.getByText(SERVER_ERROR_TEXT)).toBeVisible();
  // A toast's timer dismisses it by identity, so a copy stays for every variant.
  await page.evaluate(() =>
    window.simulator.services.feedback.store.setState(({ toasts }) => ({
      toasts: toasts.map(toast => ({ ...toast })),
    }))
  );
  await captureScreen(page, name);
  await dismissToasts(page);
  stopFailing();
}

async function dismissToasts(page: Page): Promise<void> {
  await page.evaluate(() =>
    window.simulator.services.feedback.store.setState({ toasts: [] })
  );
}
