import { noop } from 'es-toolkit';

import { API_URL } from './support/environment';
import { searchFromMap } from './support/explore';
import { expect, test } from './support/fixtures';
import { queryRenderedFeatures } from './support/map';
import { panUntilNotDownloaded, saveMap, saveRegion } from './support/regions';

test('acceptance check 2: a third region on the free tier opens the Paywall', async ({
  app,
  page,
}) => {
  await app.open('/plan');
  await saveRegion(page, 'First weekend');
  await saveRegion(page, 'Second weekend');

  await page.getByRole('button', { name: 'Add region' }).click();

  await expect(page.getByRole('heading', { name: 'Save unlimited regions' })).toBeVisible();
});

test('acceptance check 3: a saved region draws in airplane mode, and elsewhere is not downloaded', async ({
  app,
  page,
}) => {
  await app.open('/plan');
  await saveRegion(page, 'Osprey Lake');
  await app.goOffline();

  await app.restart('/');
  await page.getByRole('img', { name: /^Map showing/ }).waitFor();

  expect(await queryRenderedFeatures(page, 'trail')).toContainEqual(
    expect.objectContaining({ name: 'Mirror Lake Trail' }),
  );
  expect(await queryRenderedFeatures(page, 'contour')).not.toEqual([]);
  expect(await queryRenderedFeatures(page, 'contour-label')).not.toEqual([]);
  await expect(page.getByText('Not downloaded')).toBeHidden();

  await panUntilNotDownloaded(page);

  expect(await queryRenderedFeatures(page, 'not-downloaded-fill')).not.toEqual([]);
});

test('land ownership works in airplane mode after Save map', async ({ app, page }) => {
  const trail = await app.findTrail('Mirror Lake');
  await app.open(`/trails/${trail.id}`, { tier: 'pro' });
  await saveMap(page);
  await app.goOffline();
  await app.restart('/');

  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('switch', { name: 'Land ownership' }).click();

  await expect
    .poll(() => queryRenderedFeatures(page, 'land-fill'))
    .toContainEqual(expect.objectContaining({ owner_class: 'forest_service' }));
  await expect(page.getByText(/^You’re on/)).toBeVisible();
});

test('search and Trail detail use a saved region while every request hangs', async ({
  app,
  page,
}) => {
  const trail = await app.findTrail('Mirror Lake');
  await app.open(`/trails/${trail.id}`);
  await saveMap(page);
  await page.context().route(`${API_URL}/**`, noop);
  // With no timeout, a request never ends, so only saved data can appear.
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }),
  );
  await app.restart('/');

  await searchFromMap(page, 'mirror');
  await page.getByRole('button', { name: /^Mirror Lake Trail/ }).click();

  await expect(page.getByLabel('Elevation profile')).toBeVisible();
});
