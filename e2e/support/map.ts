import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { Camera } from '@lodgepole/core/map/camera';
import type { Page } from '@playwright/test';

const IDLE_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

/** Waits until each map and thumbnail on the screen is drawn. Returns at once if there is none. */
export async function waitForMapIdle(page: Page) {
  await page.waitForFunction(
    () => {
      const inspector = window.preview?.services.mapView.inspector;
      if (!inspector) return true;
      const containers = [...document.querySelectorAll('[data-testid="topo-map"]')];
      const expectedCount = containers.filter((element) => element.checkVisibility()).length;
      return inspector.getVisibleMapCount() === expectedCount && inspector.isIdle();
    },
    undefined,
    { timeout: IDLE_TIMEOUT_MS, polling: POLL_INTERVAL_MS },
  );
}

async function waitForMap(page: Page) {
  await page.getByTestId('topo-map').filter({ visible: true }).last().waitFor();
  await waitForMapIdle(page);
}

/** The properties of what `layerId` draws, for example `trail`, `peak-label` or `track-line`. */
export async function queryRenderedFeatures(
  page: Page,
  layerId: string,
): Promise<Record<string, unknown>[]> {
  await waitForMap(page);
  return page.evaluate(
    (id) => window.preview.services.mapView.inspector.queryRenderedFeatures(id),
    layerId,
  );
}

export async function getMapCamera(page: Page): Promise<Camera> {
  await waitForMap(page);
  return page.evaluate(() => window.preview.services.mapView.inspector.getCamera());
}

/** Taps the map at `coordinate`, which must be in view. */
export async function pressMap(page: Page, coordinate: LatLon) {
  await waitForMap(page);
  const { x, y } = await page.evaluate(
    (point) => window.preview.services.mapView.inspector.getPagePoint(point),
    coordinate,
  );
  await page.mouse.click(x, y);
}

/** Drags with the right mouse button, in the upper half of a map that fills the screen. */
export async function rotateMap(page: Page) {
  await waitForMap(page);
  await page.mouse.move(100, 270);
  await page.mouse.down({ button: 'right' });
  await page.mouse.move(160, 270, { steps: 2 });
  await page.mouse.up({ button: 'right' });
}
