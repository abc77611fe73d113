import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import type { App } from './fixtures';
import { getMapCamera, pressMap } from './map';

export const ALERTS_URL = `${API_URL}/alerts?*`;

const OVERVIEW_ZOOM = 10.8;

export async function pressSampleFire(app: App, page: Page) {
  const response = await page.request.get(`${API_URL}/fire?bbox=-180,-90,180,90`, {
    headers: app.apiHeaders,
  });
  const [lon, lat] = (await response.json()).alerts[0].labelPosition;
  await pressMap(page, { lat, lon });
}

/** Zooms out until the sample alerts around the start position are in view. */
export async function zoomOutToAlerts(page: Page) {
  await page.mouse.move(170, 300);
  while ((await getMapCamera(page)).zoom > OVERVIEW_ZOOM) await page.mouse.wheel(0, 600);
}
