import type { Page } from '@playwright/test';

import { dragBy, searchFromMap, swipeCarousel } from './support/explore';
import { expect, test } from './support/fixtures';
import { moveMapTo, PRIVATE_INHOLDING } from './support/land';
import { getMapCamera, pressMap, queryRenderedFeatures, waitForMapIdle } from './support/map';

/** In the opening view, on a stretch that no other trail shares. */
const POINT_ON_OSPREY_LAKE_LOOP = { lat: 44.710967, lon: -114.723024 };

const getCards = (page: Page) => page.getByTestId('trail-carousel').getByTestId('trail-card');
const getMap = (page: Page) => page.getByRole('img', { name: /^Map showing/ });

async function getCardName(page: Page, index: number) {
  const [name] = (await getCards(page).nth(index).innerText()).split('\n');
  return name;
}

test('acceptance check 1: a search for "lake" leads to Trail detail with its figures', async ({
  app,
  page,
}) => {
  await app.open();

  await searchFromMap(page, 'lake');
  await page.getByRole('button', { name: 'Show more trails' }).click();
  await page.getByRole('button', { name: /^Mirror Lake Trail/ }).click();

  await expect(page.getByRole('heading', { name: 'Mirror Lake Trail' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Round trip: [\d.]+ mi$/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Elevation gain: [\d,]+ ft$/ })).toBeVisible();
  await expect(
    page.getByText(/^(Easy|Moderate|Hard|Expert)$/).filter({ visible: true }),
  ).toHaveCount(1);
  await expect(page.getByText('Out and back')).toBeVisible();
});

test('a swipe highlights and frames the next trail, and keeps the order of the cards', async ({
  app,
  page,
}) => {
  await app.open();
  const names = [await getCardName(page, 0), await getCardName(page, 1)];
  const camera = await getMapCamera(page);

  await swipeCarousel(page);

  await expect(getMap(page)).toHaveAccessibleName(`Map showing ${names[1]}`);
  await expect.poll(() => getMapCamera(page)).not.toEqual(camera);
  expect(await queryRenderedFeatures(page, 'selected-trail-line')).not.toEqual([]);
  expect([await getCardName(page, 0), await getCardName(page, 1)]).toEqual(names);
});

test('two quick swipes after a return from Trail detail move the card and the map by two', async ({
  app,
  page,
}) => {
  await app.open();
  const name = await getCardName(page, 2);
  await getCards(page).first().click();
  await page.getByRole('button', { name: 'Back' }).click();

  await swipeCarousel(page);
  await swipeCarousel(page);

  await expect(getMap(page)).toHaveAccessibleName(`Map showing ${name}`);
  await expect(getCards(page).filter({ hasText: name })).toBeInViewport({ ratio: 0.99 });
});

test('the list is still open after a return from Trail detail', async ({ app, page }) => {
  const listedCard = page.getByTestId('trail-list').getByTestId('trail-card').nth(2);
  await app.open();
  await page.getByRole('button', { name: 'Show list' }).click();
  await listedCard.click();

  await page.getByRole('button', { name: 'Back' }).click();

  await waitForMapIdle(page);
  await expect(listedCard).toBeInViewport({ ratio: 0.99 });
});

test('a double tap on a locked feature opens one Paywall', async ({ app, page }) => {
  await app.open('/hikes');
  const tab = page.getByRole('tab', { name: 'Companion' });
  await tab.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(tab).toBeVisible();
});

test('a tap on a trail line brings its card into view', async ({ app, page }) => {
  await app.open();
  await getMap(page).waitFor();

  await pressMap(page, POINT_ON_OSPREY_LAKE_LOOP);

  await expect(getMap(page)).toHaveAccessibleName('Map showing Osprey Lake Loop');
  await expect(getCards(page).filter({ hasText: 'Osprey Lake Loop' })).toBeInViewport({
    ratio: 0.99,
  });
});

test('a pan lists the trails at the new center', async ({ app, page }) => {
  await app.open();
  const name = await getCardName(page, 0);
  await waitForMapIdle(page);

  await dragBy(getMap(page), { x: 180, y: -150 });

  await expect.poll(() => getCardName(page, 0)).not.toBe(name);
});

test('the pulled-up sheet lists the trails that match a filter', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Difficulty' }).click();
  await page.getByRole('checkbox', { name: 'Easy' }).click();
  await page.getByRole('button', { name: 'Show trails' }).click();

  await dragBy(page.getByTestId('trail-carousel'), { y: -450 });

  const listedCards = page.getByTestId('trail-list').getByTestId('trail-card');
  await expect(listedCards.nth(1)).toBeInViewport();
  await expect(listedCards.filter({ hasNotText: 'Easy' })).toHaveCount(0);
});

test('a chosen place is pinned on the map', async ({ app, page }) => {
  await app.open();

  await searchFromMap(page, 'mt kestrel');
  await page.getByRole('button', { name: /^Mount Kestrel Peak/ }).click();

  await page.getByRole('button', { name: 'Remove pin' }).waitFor();
  await expect
    .poll(() => queryRenderedFeatures(page, 'pin-symbol'))
    .toEqual([{ name: 'Mount Kestrel' }]);
});

test('scrubbing the profile reads out the position and marks it on the map', async ({
  app,
  page,
}) => {
  const trail = await app.findTrail('Mount Kestrel');
  await app.open(`/trails/${trail.id}`);

  await dragBy(page.getByRole('slider', { name: 'Elevation profile' }), { x: -40 });

  await expect(page.getByText(/^At [\d.]+ mi · [\d,]+ ft · \d+% uphill$/)).toBeVisible();
  await expect.poll(() => queryRenderedFeatures(page, 'scrub-dot')).toHaveLength(1);
});

test('with location denied, the Map shows the continental US and a link to settings', async ({
  app,
  page,
}) => {
  await app.open('/', { permissions: { location: 'denied' } });

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  const { center, zoom } = await getMapCamera(page);
  expect(center.lon).toBeCloseTo(-96, 0);
  expect(zoom).toBeLessThan(3);
});

test('moving the map offline replaces the cards with a message', async ({ app, hiker, page }) => {
  await app.open();
  await page.getByTestId('trail-card').first().waitFor();
  await app.goOffline();

  await moveMapTo({ page, hiker }, PRIVATE_INHOLDING);

  await expect(page.getByText('No trails are saved here')).toBeVisible();
});
