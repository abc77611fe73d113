import { startTrailHike } from '../support/recorder';
import { test } from '../support/screenshots';

test('recorder and check-in', async ({ app, hiker, page, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await startTrailHike({ app, hiker, page }, { settings: { checkInIntervalMin: 10 } });
  await hiker.walk(900);
  await capture('recorder');

  await page.getByRole('button', { name: 'If you stop for' }).click();
  await capture('check-in-settings');
  await pressButton('Done');
  await app.advanceClock(10 * 60_000);
  await page.getByText('You haven’t moved for 10 minutes.').last().waitFor();
  await capture('check-in-prompt');
  await app.advanceClock(2 * 60_000);
  await capture('check-in-unanswered');
  await page.getByRole('dialog').getByRole('button', { name: "I'm OK" }).click();

  await pressButton('Pause');
  await page.getByRole('checkbox', { name: 'Way back' }).click();
  await pressButton('Show the whole hike');
  await page.getByText('to the start').waitFor();
  await capture('recorder-paused-way-back');
  await pressButton('Stop');
  await capture('recorder-stop');
});

test('recorder warnings and recovery', async ({ app, hiker, page, capture }) => {
  const permissions = {
    backgroundLocation: 'denied',
    motion: 'denied',
    notifications: 'denied',
  } as const;
  await startTrailHike({ app, hiker, page }, { permissions }, 'Captain Josephine');
  await hiker.walk(4600);
  await capture('recorder-warning');
  await page.getByRole('button', { name: 'See all' }).click();
  await capture('recorder-warnings');

  await app.restart('/safety');
  await page.getByRole('button', { name: 'Resume' }).waitFor();
  await capture('recorder-recovery');
  await page.getByRole('button', { name: 'Close' }).click();
  await capture('safety');
});

test('recorder and Safety without location', async ({ app, page, capture }) => {
  await app.open('/recorder', { permissions: { location: 'denied' } });
  await page.getByText('Location access is off').waitFor();
  await capture('recorder-location-denied');
  await app.restart('/safety');
  await page.getByText('Location access is off').waitFor();
  await capture('safety-location-denied');
});
