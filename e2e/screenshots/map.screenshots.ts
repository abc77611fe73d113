import { rotateMap } from '../support/map';
import { test } from '../support/screenshots';

test('map compass and credits', async ({ app, page, capture }) => {
  await app.open('/');
  await rotateMap(page);
  await capture('map-rotated');

  await page.getByTestId('map-credits').click();
  await page.getByText('Map credits').waitFor();
  await capture('map-credits');
});
