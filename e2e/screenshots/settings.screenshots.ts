import { test } from '../support/screenshots';

test('settings', async ({ app, page, capture }) => {
  await app.open('/settings');
  await page.getByText('Sample data').first().waitFor();
  await capture('settings');
  await page
    .getByRole('heading', { name: 'Disclaimer' })
    .evaluate((heading) => heading.scrollIntoView());
  await capture('settings-disclaimer');
  await page.getByText(/^Lodgepole \d/).scrollIntoViewIfNeeded();
  await capture('settings-credits');
});
