import type { Page } from '@playwright/test';

/** Opens Report condition from Trail detail and fills it in. */
export async function fillReport(page: Page, tagLabels: string[], note: string) {
  await page.getByRole('button', { name: 'Report condition' }).click();
  for (const name of tagLabels) await page.getByRole('checkbox', { name }).click();
  await page.getByLabel('Note (optional)').fill(note);
}

/** Returns the row of the submitted report. */
export async function submitReport(page: Page, tagLabels: string[], note: string) {
  await fillReport(page, tagLabels, note);
  await page.getByRole('button', { name: /^Send (report|when)/ }).click();
  return page
    .getByTestId('condition-report')
    .filter({ hasText: 'You ·' })
    .filter({ hasText: note });
}
