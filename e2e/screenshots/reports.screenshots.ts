import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { fillReport, submitReport } from '../support/reports';
import { test } from '../support/screenshots';

function scrollToSection(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '16px';
    heading.scrollIntoView();
  });
}

test('photos and conditions', async ({ app, page, capture, captureWithKeyboard }) => {
  const trail = await app.findTrail('Mount Kestrel Trail');
  await app.open(`/trails/${trail.id}`);
  await scrollToSection(page, 'Photos');
  await capture('trail-photos');

  await page.getByRole('button', { name: /^Open photo 2/ }).click();
  await capture('photo-viewer');
  await page.getByRole('button', { name: 'Next photo' }).click();
  await page.getByText('3 of 3').waitFor();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await scrollToSection(page, 'Conditions');
  await capture('conditions');

  await fillReport(page, ['Snow', 'Blowdown'], 'A big fir is down just past the second bridge.');
  await capture('report');
  await captureWithKeyboard('report-keyboard', page.getByLabel('Note (optional)'));
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await capture('report-discard');
  await page.getByRole('button', { name: 'Discard' }).click();

  await fillReport(page, [], 'Mud up to the ankles. '.repeat(14));
  await page.getByRole('button', { name: 'Send report' }).click();
  await capture('report-invalid');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await app.goOffline();
  await app.advanceClock(5 * MS_PER_HOUR);
  await page.getByText('There may be newer reports.').waitFor();
  await scrollToSection(page, 'Conditions');
  await capture('conditions-stale');
});

test('sync states', async ({ app, page, capture }) => {
  const trail = await app.findTrail('Captain Josephine Abernathy');
  // Every project runs this flow on one server, so the reports of the others are left out.
  await page.route(`${API_URL}/trails/${trail.id}`, async (route) =>
    route.fulfill({ json: { ...(await app.findTrail(trail.name)), reports: [] } }),
  );
  await app.open(`/trails/${trail.id}`);
  await scrollToSection(page, 'Conditions');
  await capture('conditions-empty');

  await app.goOffline();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await submitReport(page, ['Mud', 'Overgrown'], 'Long pants help in the meadow.');
  await scrollToSection(page, 'Conditions');
  await capture('conditions-queued');

  await fillReport(page, ['Closed'], 'The footbridge is taped off.');
  await capture('report-offline');
  await page.getByRole('button', { name: 'Send when back online' }).click();
  await app.goOnline();
  await page.getByText('Failed').waitFor();
  await scrollToSection(page, 'Conditions');
  await capture('conditions-failed');
  await scrollToSection(page, 'Rating');
  await capture('rating-sent');
});
