import { readFile } from 'node:fs/promises';

import { buildInsertStatements, type StoredHike } from '@lodgepole/dev/fakes/storedHike';
import type { Page } from '@playwright/test';

/** Writes to the app's database. A screen that is already open does not notice. */
export async function insertHikes(page: Page, storedHikes: StoredHike[]) {
  await page.evaluate((statements) => {
    for (const [statement, parameters] of statements) {
      window.preview.services.database.execute(statement, parameters);
    }
  }, storedHikes.flatMap(buildInsertStatements));
}

export async function importGpxFile(page: Page, fileName: string, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import GPX' }).click();
  const file = { name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

export async function exportGpxFile(page: Page) {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export GPX' }).click();
  const download = await pendingDownload;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
