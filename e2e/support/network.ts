import { once } from 'node:events';

import type { Page } from '@playwright/test';

/** Requests to `url` wait until the returned function is called. */
export async function delayRequests(page: Page, url: string) {
  const delay = new AbortController();
  const release = once(delay.signal, 'abort');
  await page.route(url, (route) => release.then(() => route.continue()));
  return () => delay.abort();
}
