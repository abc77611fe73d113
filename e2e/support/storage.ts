import type { Page } from '@playwright/test';

function executeScript(page: Page, script: string) {
  return page.evaluate((value) => window.preview.services.database.executeScript(value), script);
}

/** Fails each read of `table`. Returns the function that restores it. */
export async function failReads(page: Page, table: string) {
  await executeScript(page, `ALTER TABLE ${table} RENAME TO unreadable_${table}`);
  return () => executeScript(page, `ALTER TABLE unreadable_${table} RENAME TO ${table}`);
}

/** Fails each write, as a full disk does. Returns the function that restores them. */
export async function failWrites(page: Page) {
  await executeScript(page, 'PRAGMA query_only = ON');
  return () => executeScript(page, 'PRAGMA query_only = OFF');
}

function setVisibilityState(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

/**
 * Keeps a failed read in its loading state: React Query does not retry in a hidden page. Returns
 * the function that resumes the retries.
 */
export async function pauseRetries(page: Page) {
  await setVisibilityState(page, 'hidden');
  return () => setVisibilityState(page, 'visible');
}
