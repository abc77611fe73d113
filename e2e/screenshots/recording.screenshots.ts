import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import type { Page } from '@playwright/test';

import { startTrailHike } from '../support/recorder';
import { test } from '../support/screenshots';
import { pressButton } from '../support/share';
import { failWrites } from '../support/storage';

/** About 95 m of longitude in the sample area. */
const OFF_ROUTE_OFFSET_DEG = 0.0012;

function setGpsSignal(page: Page, hasGpsSignal: boolean) {
  return page.evaluate((state) => window.preview.hiker.store.setState(state), { hasGpsSignal });
}

test('recorder and check-in', async ({ app, hiker, page, capture }) => {
  await startTrailHike({ app, hiker, page }, { settings: { checkInIntervalMin: 15 } });
  await hiker.walk(900);
  await capture('recorder');

  await page.getByRole('button', { name: 'If you stop for' }).click();
  await capture('check-in-settings');
  // The change restarts the timer, so the countdown below is nearly full.
  await pressButton(page, 'Ask sooner');
  await pressButton(page, 'Done');

  await app.advanceClock(10 * MS_PER_MINUTE);
  await page.getByText('You haven’t moved for 10 minutes.').last().waitFor();
  await capture('check-in-prompt');
  await app.advanceClock(2 * MS_PER_MINUTE);
  await capture('check-in-unanswered');
  await page.getByRole('dialog').getByRole('button', { name: "I'm OK" }).click();

  await pressButton(page, 'Pause');
  await page.getByRole('checkbox', { name: 'Way back' }).click();
  await pressButton(page, 'Show the whole hike');
  await page.getByText('to the start').waitFor();
  await capture('recorder-paused-way-back');

  await pressButton(page, 'Stop');
  await capture('recorder-stop');
  await pressButton(page, 'Keep hiking');

  await failWrites(page);
  await pressButton(page, 'Resume');
  await page.getByRole('alert').getByText('Your hike isn’t being saved').waitFor();
  await capture('recorder-storage-full');
});

test('recorder warnings and recovery', async ({ app, hiker, page, capture }) => {
  const permissions = {
    backgroundLocation: 'denied',
    motion: 'denied',
    notifications: 'denied',
  } as const;
  await startTrailHike({ app, hiker, page }, { permissions }, 'Captain Josephine');
  await hiker.walk(1200);
  await capture('recorder-warning');

  const { lat, lon } = await page.evaluate(() => window.preview.hiker.store.getState().position);
  await hiker.setPath({
    positions: [
      [lon, lat],
      [lon + OFF_ROUTE_OFFSET_DEG, lat],
    ],
  });
  await hiker.walk(100);
  await hiker.standStill(30);
  await page.getByText('from the route').waitFor();
  await capture('recorder-off-route');

  await app.goOffline();
  await setGpsSignal(page, false);
  await app.advanceClock(2 * MS_PER_MINUTE);
  await capture('recorder-offline');
  await page.getByRole('button', { name: 'See all' }).click();
  await capture('recorder-warnings');

  await setGpsSignal(page, true);
  await app.restart('/safety');
  await page.getByRole('button', { name: 'Resume' }).waitFor();
  await capture('recorder-recovery');
  await pressButton(page, 'Close');
  await capture('safety');

  await setGpsSignal(page, false);
  await app.advanceClock(5 * MS_PER_MINUTE);
  await page.getByText('Lodgepole never calls for you.').scrollIntoViewIfNeeded();
  await capture('safety-emergency');
  await page.getByText(/^Your location \d+ min ago/).scrollIntoViewIfNeeded();
  await capture('safety-stale-location');
});

test('recorder and Safety without location', async ({ app, page, capture }) => {
  await app.open('/safety', { permissions: { location: 'denied' } });
  await page.getByText('Location access is off').waitFor();
  await capture('safety-location-denied');

  await app.restart('/recorder');
  await page.getByText('Location access is off').waitFor();
  await capture('recorder-location-denied');

  await page.evaluate(() => {
    window.preview.services.location.foregroundPermission.setState('granted');
    window.preview.services.system.enterForeground();
  });
  await page.getByText('Ready when you are').waitFor();
  await capture('recorder-idle');
});
