import type { Page } from '@playwright/test';

import {
  chooseRegion,
  configureStandIn,
  holdAskButton,
  identifyMushroom,
  MUSHROOM_DRAWING,
  pickPhoto,
  SKYLINE_DRAWING,
} from '../support/companion';
import { buildTrailHike, insertHikes } from '../support/hikes';
import { delayRequests } from '../support/network';
import { test } from '../support/screenshots';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('identify', async ({ app, page, capture }) => {
  await app.open('/companion', { tier: 'pro_ai', permissions: { camera: 'denied' } });
  await page.getByText('No finds yet').waitFor();
  await capture('companion');

  await pressButton(page, 'Identify');
  await pressButton(page, 'Take a photo');
  await capture('companion-camera-denied');
  await page.evaluate(() => window.preview.services.camera.permission.setState('granted'));
  await pickPhoto(page, MUSHROOM_DRAWING);
  await page.getByText('Confidence').waitFor();
  await capture('companion-identified');

  await configureStandIn(page, app, { identification: 'low_confidence' });
  await identifyMushroom(page);
  await pressButton(page, /Possibly/);
  await capture('companion-find-unsure');
  await pressButton(page, 'Close');

  await configureStandIn(page, app, { outcome: 'refusal' });
  await identifyMushroom(page);
  await page.getByText('The answer is unavailable').waitFor();
  await capture('companion-unavailable');

  await page.route('**/ai/identify', () => undefined);
  await pressButton(page, 'Try again');
  await capture('companion-pending');

  await page.evaluate(() => window.preview.services.billing.setTier('free'));
  await app.restart('/settings');
  await pressButton(page, /^Your finds/);
  await page.getByTestId('find-row').first().waitFor();
  await capture('companion-lapsed');
});

test('narration and ask', async ({ app, hiker, page, capture, captureWithKeyboard }) => {
  await app.open('/companion');
  await capture('companion-locked');
  await page.evaluate(() => window.preview.services.billing.setTier('pro_ai'));

  await page.getByRole('switch', { name: 'Narration' }).click();
  await hiker.standStill(5);
  await page.getByTestId('transcript-item').waitFor();
  await capture('companion-narration');
  await pressButton(page, /Transcript/);
  await capture('companion-transcript');
  await pressButton(page, 'Close');

  await holdAskButton(page);
  await capture('companion-listening');
  await page.mouse.up();
  await page.getByText('Based on', { exact: true }).waitFor();
  await capture('companion-answer');
  await page.getByLabel('Type a question').fill('Is there water ahead?');
  await captureWithKeyboard('companion-keyboard', page.getByLabel('Type a question'));

  await page.evaluate(() => window.preview.services.dictation.permission.setState('denied'));
  await pressButton(page, 'Hold to ask');
  await page.getByText('Microphone access is off').waitFor();
  await capture('companion-microphone-denied');
  await app.goOffline();
  await capture('companion-offline');
});

test('peaks', async ({ app, page, capture }) => {
  await app.open('/peaks', { tier: 'pro_ai', permissions: { location: 'undetermined' } });
  await page.getByText('Location access is off').waitFor();
  await capture('peaks-no-location');
  await pressButton(page, 'Allow location');
  await page.getByText('West · 270°').waitFor();
  await capture('peaks-aim');
  await pickPhoto(page, SKYLINE_DRAWING, 'Choose from library');
  await page.getByText('Which way were you facing?').waitFor();
  await capture('peaks-direction');
  await page.route('**/ai/peaks', (route) => route.abort());
  await pressButton(page, 'West');
  await page.getByText('The answer is unavailable').waitFor();
  await capture('peaks-error');
  const releaseRequests = await delayRequests(page, '**/ai/peaks');
  await pressButton(page, 'Try again');
  await capture('peaks-pending');
  releaseRequests();
  await page.getByText('In this view').waitFor();
  await capture('peaks');
});

test('trip plan', async ({ app, page, capture, captureWithKeyboard }) => {
  const regionField = page.getByRole('textbox', { name: 'Region' });
  await app.open('/trip-plan');
  await capture('trip-plan-locked');
  await page.evaluate(() => window.preview.services.billing.setTier('pro_ai'));
  await page.getByText('Choose a region').waitFor();
  await capture('trip-plan-form');

  await pressButton(page, /Choose a region/);
  await captureWithKeyboard('trip-plan-region-empty-keyboard', regionField);
  await regionField.fill('lake');
  await page.getByRole('dialog').getByText('Osprey Lake').first().waitFor();
  await captureWithKeyboard('trip-plan-region-keyboard', regionField);
  await pressButton(page, 'Close');

  await chooseRegion(page, 'Osprey Lake');
  await page.route(
    '**/ai/plan',
    (route) => route.fulfill({ json: { status: 'too_few_trails', matchingTrailCount: 1 } }),
    { times: 1 },
  );
  await pressButton(page, 'Plan my trip');
  await page.getByText('Too few trails fit').waitFor();
  await capture('trip-plan-too-few');
  await app.goOffline();
  await capture('trip-plan-offline');
  await app.goOnline();

  const releaseRequests = await delayRequests(page, '**/ai/plan');
  await pressButton(page, 'Plan my trip');
  await capture('trip-plan-pending');
  releaseRequests();
  await page.getByRole('heading', { name: 'Day 1' }).waitFor();
  await capture('trip-plan');

  await page.getByTestId('trail-card').filter({ visible: true }).first().click();
  await pressButton(page, /Ask about this trail/);
  await pressButton(page, 'How hard is this trail?');
  await page.getByText('Based on', { exact: true }).waitFor();
  await capture('trail-ask');
  await captureWithKeyboard('trail-ask-keyboard', page.getByLabel('Type a question'));
});

test('recap', async ({ app, page, capture }) => {
  const storedHike = buildTrailHike(await app.findTrail('Mirror Lake'));
  await app.open('/settings', { tier: 'pro_ai' });
  await insertHikes(page, [storedHike]);
  await app.restart(`/hikes/${storedHike.hike.id}`);
  await configureStandIn(page, app, { outcome: 'refusal' });
  await pressButton(page, /Write a recap/);
  await page.getByText('The answer is unavailable').scrollIntoViewIfNeeded();
  await capture('hike-recap-unavailable');
  await configureStandIn(page, app, { outcome: 'answer' });
  const releaseRequests = await delayRequests(page, '**/ai/recap');
  await pressButton(page, 'Try again');
  await capture('hike-recap-pending');
  releaseRequests();
  await page.getByTestId('recap-card').scrollIntoViewIfNeeded();
  await capture('hike-recap');
});
