// Requests that stay pending or fail, for a screen's loading and error states.

import type { Page } from '@playwright/test';
import { API_URL } from './environment';

/** `path` follows /api and may contain `*`; the query string is ignored. */
function buildUrlPattern(path: string): RegExp {
  return new RegExp(`^${API_URL}/api${path.replaceAll('*', '[^/?]+')}(\\?|$)`);
}

/** Holds the requests to `path`, without a timeout, until the returned function is called. */
export async function holdRequests(
  page: Page,
  path: string
): Promise<() => void> {
  await page.evaluate(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
  });
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(buildUrlPattern(path), async route => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}

/** Answers the requests to `path` with status 500 until the returned function is called. */
export async function failRequests(
  page: Page,
  path: string
): Promise<() => void> {
  let isFailing = true;
  await page.route(buildUrlPattern(path), route =>
    isFailing
      ? route.fulfill({
          status: 500,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { code: 'internal_error', message: 'injected failure' },
        })
      : route.fallback()
  );
  return () => (isFailing = false);
}

/** Answers the requests to `path` with an empty list, which the seed data never gives. */
export async function returnEmptyList(page: Page, path: string): Promise<void> {
  await page.route(buildUrlPattern(path), route =>
    route.fulfill({ json: { items: [], nextCursor: null, totalCount: 0 } })
  );
}
