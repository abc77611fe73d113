import { serializeGpx } from '@lodgepole/core/gpx/serializeGpx';

import { buildStoredHike } from '../../dev/fakes/storedHike';
import { buildTrailHike, buildWalkedGpxPath, importGpxFile, insertHikes } from '../support/hikes';
import { test } from '../support/screenshots';
import { failReads, failWrites, pauseRetries } from '../support/storage';

const LONG_NAME = 'Captain Josephine Abernathy Memorial Wildflower Meadows Trail';

/** The clock only moves forward, so the season on screen is next year's. */
const YEAR = new Date().getFullYear() + 1;

const SEASON = [
  ['Mount Kestrel', `${YEAR}-07-18`],
  ['Osprey Lake Loop', `${YEAR}-07-12`],
  [LONG_NAME, `${YEAR}-07-04`],
  ['Mirror Lake', `${YEAR}-06-20`],
  ['Granite Creek', `${YEAR}-06-06`],
  ['Foothills', `${YEAR}-05-15`],
  ['Kestrel River', `${YEAR}-04-11`],
  ['Aspen Meadow Loop', `${YEAR}-03-21`],
  ['Mirror Lake', `${YEAR - 1}-09-12`],
];

test('my hikes', async ({ app, page, capture, captureWithKeyboard }) => {
  await app.open('/hikes');
  await page.getByText('No hikes yet.').waitFor();
  await capture('hikes-empty');

  const hikes = SEASON.map(async ([name, date]) =>
    buildTrailHike(await app.findTrail(name), {
      startedAtMs: Date.parse(`${date}T14:02Z`),
      healthSynced: true,
    }),
  );
  await insertHikes(page, await Promise.all(hikes));
  await app.advanceClock(Date.parse(`${YEAR}-07-20`) - Date.now());
  await app.restart('/hikes');
  await page.getByTestId('map-snapshot').first().waitFor();
  await capture('hikes-list');

  await page.getByRole('button', { name: `Options for ${LONG_NAME}` }).click();
  await capture('hikes-options');
  await page.getByRole('button', { name: 'Rename' }).click();
  await captureWithKeyboard('hikes-rename', page.getByRole('textbox'));
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByText('Osprey Lake Loop').click();
  await capture('hike-saved');
  await page.getByRole('button', { name: 'Open full map' }).click();
  await capture('hike-full-map');
  await page.getByRole('button', { name: 'Close full map' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await capture('hike-delete');
});

test('hike summary', async ({ app, page, capture, captureWithKeyboard }) => {
  /** Captures the loading and error states that `openScreen` reaches while `table` is unreadable. */
  async function captureFailedRead(name: string, table: string, openScreen: () => Promise<void>) {
    const restoreReads = await failReads(page, table);
    const resumeRetries = await pauseRetries(page);
    await openScreen();
    await capture(`${name}-loading`);
    await resumeRetries();
    await retryButton.waitFor();
    await capture(`${name}-error`);
    await restoreReads();
  }

  const retryButton = page.getByRole('button', { name: 'Try again' });
  await app.open('/plan', { permissions: { health: 'denied' } });
  // The app opens an unsaved hike that it finds while it starts.
  await page.getByText('No routes yet').waitFor();
  await insertHikes(page, [
    buildTrailHike(await app.findTrail('Mount Kestrel'), {
      state: 'finished',
      areStepsEstimated: true,
    }),
    buildStoredHike({ name: 'False start' }, { positions: [], elevationProfile: [] }),
  ]);
  await captureFailedRead('hikes', 'hikes', () => page.getByRole('tab', { name: 'Hikes' }).click());
  await retryButton.click();
  await page.getByText('Not saved yet').waitFor();
  await capture('hikes-unsaved');

  await captureFailedRead('hike', 'hikes', () => page.getByText('Mount Kestrel').click());
  await captureFailedRead('hike-track', 'track_points', () => retryButton.click());
  await retryButton.click();
  await page.getByRole('slider').waitFor();
  await capture('hike-summary');
  await page.getByRole('slider').click({ position: { x: 90, y: 40 } });
  await capture('hike-summary-scrubbed');
  await page.getByRole('textbox').fill(LONG_NAME);
  await captureWithKeyboard('hike-summary-naming', page.getByRole('textbox'));

  const restoreWrites = await failWrites(page);
  await page.getByRole('button', { name: 'Save hike' }).click();
  await capture('hike-save-failed');
  await restoreWrites();
  await page.getByRole('button', { name: 'Save hike' }).click();
  await page.getByText('Hike saved').waitFor({ state: 'hidden' });
  await capture('hike-health-denied');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText('False start').click();
  await capture('hike-no-track');
});

test('plan and routes', async ({ app, page, capture }) => {
  await app.open('/plan');
  await page.getByText('No routes yet').waitFor();
  await capture('plan-empty');
  await importGpxFile(page, 'trip.kml', '<kml/>');
  await page.getByText('Couldn’t import this file').waitFor();
  await capture('plan-import-error');

  const loop = buildWalkedGpxPath(await app.findTrail('Osprey Lake Loop'));
  const creek = buildWalkedGpxPath(await app.findTrail('Granite Creek'));
  const twoDayPath = { ...loop, name: 'Weekend', segments: [...loop.segments, ...creek.segments] };
  const flatGpx = serializeGpx({ ...creek, name: LONG_NAME }).replace(/<ele>[^<]*<\/ele>/g, '');
  await importGpxFile(page, 'flat.gpx', flatGpx);
  await page.getByText('Route imported').waitFor();
  await importGpxFile(page, 'weekend.gpx', serializeGpx(twoDayPath));
  await page.getByText('2 routes imported').waitFor();
  await capture('plan-routes');

  await page.getByText('Weekend (part 1)').click();
  await capture('route');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText(LONG_NAME).click();
  await capture('route-no-elevations');
});
