import type { Page } from '@playwright/test';
import testLogins from '../../packages/server/dev/test_logins.json';
import { captureScreen } from '../support/capture';
import {
  captureLoadingAndError,
  captureWithText,
} from '../support/captureStates';
import { pressButton, test } from '../support/fixtures';
import { openDriver } from '../support/marketplace';
import {
  failRequests,
  holdRequests,
  returnEmptyList,
} from '../support/requests';
import { createAccount } from '../support/server';

const COMMENTS_PATH = '/drivers/*/reviews';

async function openComments(page: Page): Promise<void> {
  await openDriver(page, testLogins.operator.displayName);
  await pressButton(page, 'See all');
}

async function resetQueries(page: Page): Promise<void> {
  await page.evaluate(
    () => void window.simulator.services.queryClient.resetQueries()
  );
}

test('comments that are loading, unavailable or gone', async ({
  openPhone,
}) => {
  const page = await openPhone(await createAccount());
  await openComments(page);
  await captureLoadingAndError(
    page,
    { name: 'driver-comments', path: COMMENTS_PATH },
    () => resetQueries(page)
  );

  await returnEmptyList(page, COMMENTS_PATH);
  await resetQueries(page);
  await captureWithText(page, /^No comments yet$/, 'driver-comments-empty');
});

test('the next page of a list', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await failRequests(page, COMMENTS_PATH);
  const releaseRequests = await holdRequests(page, COMMENTS_PATH);
  // A short first page, so that the list's end is in view.
  await page.route(
    url => url.pathname.endsWith('/reviews') && !url.searchParams.has('cursor'),
    route => {
      const url = new URL(route.request().url());
      url.searchParams.set('limit', '4');
      return route.continue({ url: url.href });
    }
  );
  await openComments(page);
  await captureScreen(page, 'next-page-loading');

  releaseRequests();
  await captureWithText(page, 'Couldn’t load more', 'next-page-error');
});
