import { MS_PER_MINUTE } from '@lodgepole/core/units/time';

import { setPurchaseOutcome } from '../support/land';
import { test } from '../support/screenshots';

test('paywall', async ({ app, page, capture }) => {
  const purchaseButton = page.getByRole('button', { name: 'Get Pro' });
  await app.open('/paywall?feature=landOwnership');
  await purchaseButton.waitFor();
  await capture('paywall');

  await setPurchaseOutcome(page, 'refusal');
  await purchaseButton.click();
  await page.getByText('The purchase didn’t go through').waitFor();
  await capture('paywall-refused');

  await setPurchaseOutcome(page, 'timeout');
  await purchaseButton.click();
  await capture('paywall-pending');
  await app.advanceClock(MS_PER_MINUTE);
  await page.getByText('The store took too long').waitFor();
  await capture('paywall-timeout');

  await setPurchaseOutcome(page, 'success');
  await purchaseButton.click();
  await page.getByText('You have Lodgepole Pro').waitFor();
  await capture('paywall-success');
});

test('paywall for an AI feature', async ({ app, page, capture }) => {
  const purchaseButton = page.getByRole('button', { name: 'Get Pro + AI' });
  await app.open('/paywall?feature=companion');
  await purchaseButton.waitFor();
  await capture('paywall-ai');

  await page.evaluate(() => {
    window.preview.services.billing.purchase = async () => ({ status: 'unavailable' });
  });
  await purchaseButton.click();
  await page.getByText('Purchases are unavailable').waitFor();
  await capture('paywall-unavailable');
});
