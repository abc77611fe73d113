import { noop } from 'es-toolkit';

import { API_URL } from '../support/environment';
import { pressMap } from '../support/map';
import { INHOLDING_STOPS, pressButton, storeDraft } from '../support/planner';
import { test } from '../support/screenshots';

const OFF_TRAIL_POINT = { lat: 44.7445, lon: -114.756 };
const LONG_NAME = 'Captain Josephine Abernathy Memorial Wildflower Meadows Route';

test('planner', async ({ app, page, capture }) => {
  await storeDraft(page, INHOLDING_STOPS);
  await app.open('/planner', { tier: 'pro' });
  await page.getByText(/^Going around adds/).waitFor();
  await capture('planner-route');

  await page.getByRole('switch', { name: 'Avoid private land' }).click();
  await page.getByText(/of private land$/).waitFor();
  await page.getByRole('slider', { name: 'Elevation profile' }).click();
  await capture('planner-private-land');

  await pressButton(page, 'Details');
  await capture('planner-details');
  await pressButton(page, 'Close');

  await pressMap(page, OFF_TRAIL_POINT);
  await pressButton(page, 'Fix stop 4');
  await capture('planner-off-trail');

  await app.goOffline();
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Reverse');
  await page.getByText('Planning needs a connection').waitFor();
  await capture('planner-offline');

  await page.route(`${API_URL}/routes`, (route) => route.abort());
  await app.goOnline();
  await page.getByText('Couldn’t plan the route').waitFor();
  await capture('planner-error');

  await page.route(`${API_URL}/routes`, noop);
  await pressButton(page, 'Try again');
  await capture('planner-loading');

  await pressButton(page, 'Details');
  await pressButton(page, 'Clear all');
  await capture('planner-empty');

  await page.evaluate(() => window.preview.services.billing.setTier('free'));
  await page.getByText('Planning routes needs Pro').waitFor();
  await capture('planner-locked');
});

test('saving and send to watch', async ({ app, page, capture, captureWithKeyboard }) => {
  await storeDraft(page, INHOLDING_STOPS);
  await app.open('/plan', { tier: 'pro' });
  await page.getByText('Continue planning').waitFor();
  await capture('planner-draft-row');

  await pressButton(page, /^Continue planning/);
  await pressButton(page, 'Save route');
  await page.getByLabel('Route name').fill(LONG_NAME);
  await capture('planner-save');
  await captureWithKeyboard('planner-save-keyboard', page.getByLabel('Route name'));

  await pressButton(page, 'Save');
  await page.getByText('Boundaries are approximate').waitFor();
  await capture('planner-saved-route');
  await captureWithKeyboard('planner-saved-route-keyboard', page.getByLabel('Route name'));
  await page.getByText('Land along the way').scrollIntoViewIfNeeded();
  await capture('planner-saved-route-alerts');
  await page.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
  await capture('planner-saved-route-actions');

  await pressButton(page, /^Send to watch/);
  await capture('watch-choice');

  await pressButton(page, /^Garmin/);
  await capture('watch-instructions');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await page.getByText('Plan a trip with AI').scrollIntoViewIfNeeded();
  await capture('plan-saved-route');
});
