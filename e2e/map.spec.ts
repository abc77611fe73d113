import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getMapCamera, queryRenderedFeatures, rotateMap } from './support/map';

test('the map labels the US overview when the API has never been reached', async ({
  app,
  page,
}) => {
  await page.context().route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));

  await app.open('/', { permissions: { location: 'denied' } });

  await expect
    .poll(() => queryRenderedFeatures(page, 'overview-state'))
    .toContainEqual(expect.objectContaining({ name: 'Texas' }));
});

test('the map draws contours in the chosen units', async ({ app, page }) => {
  await app.open('/', { settings: { units: 'metric' } });

  await expect
    .poll(() => queryRenderedFeatures(page, 'contour'))
    .toContainEqual(expect.objectContaining({ units: 'metric' }));
});

test('the compass turns a rotated map to north', async ({ app, page }) => {
  await app.open('/', { permissions: { location: 'denied' } });
  await rotateMap(page);

  await page.getByRole('button', { name: 'Turn the map to face north' }).click();

  await expect.poll(() => getMapCamera(page)).toMatchObject({ bearingDeg: expect.closeTo(0) });
});
