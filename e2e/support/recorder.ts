import { MS_PER_DAY, MS_PER_HOUR } from '@lodgepole/core/units/time';
import type { Page } from '@playwright/test';

import type { App, Hiker } from './fixtures';

const TRAIL_NAME = 'Mirror Lake';

const MORNING_UTC_OFFSET_MS = 17 * MS_PER_HOUR;

/** Makes the Recorder show daylight whenever the test runs. */
function advanceToMorning(app: App) {
  return app.advanceClock(MS_PER_DAY - ((Date.now() - MORNING_UTC_OFFSET_MS) % MS_PER_DAY));
}

/** Opens the app at a sample trail, puts the hiker on its trailhead, and starts a hike there. */
export async function startTrailHike(
  { app, hiker, page }: { app: App; hiker: Hiker; page: Page },
  options?: Parameters<App['open']>[1],
  trailName = TRAIL_NAME,
) {
  const trail = await app.findTrail(trailName);
  await app.open(`/trails/${trail.id}`, options);
  await advanceToMorning(app);
  await hiker.setTrail(trail);
  await page.getByRole('button', { name: 'Start hike here' }).click();
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
}

export async function stopHike(page: Page) {
  await page.getByRole('button', { name: 'Stop', exact: true }).click();
  await page.getByRole('button', { name: 'Finish hike' }).click();
  await page.getByRole('button', { name: 'Save hike' }).waitFor();
}
