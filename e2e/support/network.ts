// Puts the app's requests into the states that are hard to reach otherwise.
import type { Page, Route } from '@playwright/test';
import type { ErrorCode } from '../../api/generated';

function matchApiPath(page: Page, pattern: RegExp, handle: (route: Route) => unknown) {
  return page.route(
    (url) => pattern.test(url.pathname),
    (route) => (['fetch', 'xhr'].includes(route.request().resourceType()) ? handle(route) : route.fallback()),
  );
}

/** Matching requests never get an answer, which holds the loading state. */
export function stallRequests(page: Page, pattern: RegExp) {
  return matchApiPath(page, pattern, () => {});
}

export function dropRequests(page: Page, pattern: RegExp) {
  return matchApiPath(page, pattern, (route) => route.abort());
}

export function failRequests(
  page: Page,
  pattern: RegExp,
  {
    status = 500,
    code = 'internal_error',
    retryAfterSeconds,
  }: { status?: number; code?: ErrorCode; retryAfterSeconds?: number } = {},
) {
  const error = { code, message: 'Simulated by a browser flow', retryAfterSeconds, requestId: 'simulated' };
  return matchApiPath(page, pattern, (route) =>
    route.fulfill({ status, json: { error }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

export function restoreRequests(page: Page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}
