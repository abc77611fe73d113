import type { TrailDetail } from '@lodgepole/core/api/trails';
import { type LatLon, toLatLon } from '@lodgepole/core/geo/coordinates';
import { getPositionAlong, measureLine } from '@lodgepole/core/geo/measuredLine';
import { createDraft } from '@lodgepole/core/routes/draft';
import type { Page } from '@playwright/test';

import { pressMap } from './map';

/** On Granite Creek Trail. The private inholding lies between the last two. */
export const INHOLDING_STOPS = [
  { lat: 44.7556, lon: -114.747 },
  { lat: 44.755, lon: -114.7533 },
  { lat: 44.7497, lon: -114.79 },
];

/** Call before `app.open`. */
export async function storeDraft(page: Page, stops: LatLon[]) {
  const storedValue = { version: 1, state: { drafts: { new: createDraft({ stops }) } } };
  await page.addInitScript((json) => {
    if (localStorage.getItem('app.routeDrafts') === null)
      localStorage.setItem('app.routeDrafts', json);
  }, JSON.stringify(storedValue));
}

export function pressTrailAt(page: Page, trail: TrailDetail, distanceM: number) {
  const line = measureLine(trail.geometry.coordinates);
  return pressMap(page, toLatLon(getPositionAlong(line, distanceM)));
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}
