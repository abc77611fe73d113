import { MS_PER_DAY } from '@lodgepole/core/units/time';

import { test } from '../support/screenshots';

test('settings', async ({ app, page, capture }) => {
  await app.open('/settings');
  await page.getByText('Sample data').first().waitFor();
  await capture('settings');
  await page
    .getByRole('heading', { name: 'Privacy' })
    .evaluate((heading) => heading.scrollIntoView());
  await capture('settings-privacy');
  await page
    .getByRole('heading', { name: 'Disclaimer' })
    .evaluate((heading) => heading.scrollIntoView());
  await capture('settings-disclaimer');
  await page.getByText(/^Lodgepole \d/).scrollIntoViewIfNeeded();
  await capture('settings-credits');

  await page.getByRole('button', { name: /^Lodgepole Free/ }).click();
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await page.getByText('No purchase to restore').waitFor();
  await capture('paywall-nothing-to-restore');
  await page.getByRole('button', { name: 'Get Pro' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: /^Lodgepole Pro/ }).click();
  await page.getByText('Your current plan').waitFor();
  await capture('paywall-upgrade');

  await app.goOffline();
  await page.getByRole('button', { name: 'Get Pro + AI' }).click();
  await page.getByText('Couldn’t reach the store').waitFor();
  await capture('paywall-offline');
  await page.getByRole('button', { name: 'Close' }).click();

  await app.advanceClock(8 * MS_PER_DAY);
  await page.getByText('Connect once to confirm your Pro plan').waitFor();
  await capture('settings-stale-plan');
  await page.getByRole('button', { name: /^Reset install ID/ }).click();
  await capture('settings-reset');
});
