import { test } from '../support/screenshots';

test('unknown link', async ({ app, page, capture }) => {
  await app.open('/no-such-page');
  await page.getByText('This link leads nowhere').waitFor();
  await capture('not-found');
});
