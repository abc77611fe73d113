import { randomUUID } from 'node:crypto';

import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';
import type { TrailDetail } from '@lodgepole/core/api/trails';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { Tier } from '@lodgepole/core/tiers/features';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import type { HikerPath } from '@lodgepole/dev/fakes/hiker';
import type { PermissionState } from '@lodgepole/mobile/lib/platform/permission';
import type { Settings } from '@lodgepole/mobile/lib/settings/settingsStore';
import { expect, type Page, test as baseTest } from '@playwright/test';

import { API_URL } from './environment';

const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'motion',
  'health',
  'notifications',
] as const;

interface InstallOptions {
  /** A fresh install starts at onboarding and has asked for no permission. */
  isFreshInstall?: boolean;
  tier?: Tier;
  settings?: Partial<Settings>;
  permissions?: Record<string, PermissionState>;
}

function buildStoredState({ isFreshInstall, settings, permissions = {} }: InstallOptions) {
  const grantedPermissions = isFreshInstall
    ? []
    : PERMISSION_NAMES.map((name) => [name, 'granted']);
  const permissionEntries = [...grantedPermissions, ...Object.entries(permissions)];
  return {
    'app.settings': { version: 1, state: { hasCompletedOnboarding: !isFreshInstall, ...settings } },
    ...Object.fromEntries(
      permissionEntries.map(([name, state]) => [`phone.permission.${name}`, { state }]),
    ),
  };
}

/** The preview, driven as a phone. */
export function createApp(page: Page) {
  const installId = randomUUID();
  const apiHeaders = { [INSTALL_ID_HEADER]: installId };
  const waitForStartup = () =>
    page.locator('#root > *').first().waitFor({ state: 'attached', timeout: 90_000 });

  return {
    installId,
    apiHeaders,

    /** Installs the app and opens it at `path`. Call it once per test. */
    async open(path = '/', options: InstallOptions = {}) {
      if (options.tier) {
        await page.request.put(`${API_URL}/dev/entitlement`, {
          headers: apiHeaders,
          data: { tier: options.tier },
        });
      }
      await page.addInitScript(
        ({ installId, storedState }) => {
          if (localStorage.getItem('app.installId') !== null) return;
          localStorage.setItem('app.installId', installId);
          for (const [key, value] of Object.entries(storedState))
            localStorage.setItem(key, JSON.stringify(value));
        },
        { installId, storedState: buildStoredState(options) },
      );
      await page.goto(path);
      await waitForStartup();
    },

    /** Kills the app and opens it again at `path`. */
    async restart(path = '/') {
      await page.evaluate(() => window.preview.services.database.save());
      await page.goto(path);
      await waitForStartup();
    },

    /** Airplane mode: the browser refuses every API request, and the phone reports no network. */
    async goOffline() {
      await page.context().route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
      await page.evaluate(() => window.preview.services.network.setOnline(false));
    },

    async goOnline() {
      await page.context().unroute(`${API_URL}/**`);
      await page.evaluate(() => window.preview.services.network.setOnline(true));
    },

    advanceClock: (durationMs: number) =>
      page.evaluate((ms) => window.preview.services.clock.advanceTime(ms), durationMs),

    /** The best match for `name`, as `GET /trails/:id` returns it. */
    async findTrail(name: string) {
      const search = await page.request.get(`${API_URL}/search`, { params: { q: name } });
      const [trail] = (await search.json()).trails;
      return (await page.request.get(`${API_URL}/trails/${trail.id}`)).json();
    },
  };
}

/** Moves the phone. Walking and standing advance its clock, and take no real time. */
export function createHiker(page: Page) {
  const setPath = (path: HikerPath) =>
    page.evaluate((value) => window.preview.hiker.setPath(value), path);
  return {
    setPath,
    setTrail: (trail: TrailDetail) =>
      setPath({ positions: getHikePositions(trail), elevationProfile: trail.elevationProfile }),
    setPosition: (position: LatLon) =>
      page.evaluate((value) => window.preview.hiker.setPosition(value), position),
    walk: (distanceM: number) =>
      page.evaluate((value) => window.preview.hiker.walk(value), distanceM),
    standStill: (durationS: number) =>
      page.evaluate((value) => window.preview.hiker.standStill(value), durationS),
  };
}

export type Hiker = ReturnType<typeof createHiker>;
export type App = ReturnType<typeof createApp>;

/** A test also fails when the app throws an uncaught error. */
export const test = baseTest.extend<{ app: App; hiker: Hiker }>({
  hiker: ({ page }, use) => use(createHiker(page)),

  app: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(createApp(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
