import { startTrailHike } from '../support/recorder';
import { test } from '../support/screenshots';
import { addContact, pressButton, pressSos, submitShare } from '../support/share';

const LONG_NAME = 'Grandma Josephine Abernathy-Montgomery of South Lake Tahoe CA';

test('live share', async ({ app, page, capture }) => {
  await app.open('/safety');
  await page.getByRole('heading', { name: 'Live share' }).waitFor();
  await capture('share-locked');

  await page.evaluate(() => window.preview.services.billing.setTier('pro'));
  await pressButton(page, 'Share my location');
  await addContact(page, 'Maya', '555-0142');
  await capture('share-contact-error');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('530 555 0142');
  await pressButton(page, 'Save contact');
  await addContact(page, LONG_NAME, '+44 7911 123456');
  await page.getByRole('switch', { name: LONG_NAME }).click();
  await app.goOffline();
  await capture('share-start-offline');
  await app.goOnline();
  await page.getByRole('switch', { name: 'Return time' }).click();
  await capture('share-start');

  await submitShare(page);
  await page.getByText('Waiting for your location').waitFor({ state: 'detached' });
  await capture('share-active');
  await app.goOffline();
  await pressSos(page);
  await capture('share-sos-hold');
  await page.getByText('Not sent yet').waitFor();
  await page.mouse.up();
  await capture('share-sos-not-sent');
  await app.goOnline();
  await page.getByText('SOS sent').waitFor();
  await capture('share-sos-sent');

  await pressButton(page, 'Cancel SOS');
  await pressButton(page, 'Yes, cancel SOS');
  await page.getByText('SOS canceled').waitFor();
  await app.goOffline();
  await app.advanceClock(5 * 3_600_000);
  await capture('share-overdue-no-signal');
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop sharing');
  await capture('share-stop-queued');
});

test('recorder and check-in while sharing', async ({ app, hiker, page, capture }) => {
  await startTrailHike({ app, hiker, page }, { tier: 'pro', settings: { checkInIntervalMin: 10 } });
  await app.restart('/safety');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share my location');
  await submitShare(page);
  await app.goOffline();
  await app.advanceClock(10 * 60_000);
  await page.getByText('SOS will be sent when signal returns').waitFor();
  await capture('check-in-prompt-no-signal');
  await app.goOnline();
  await app.advanceClock(2 * 60_000);
  await page.getByText('SOS was sent').waitFor();
  await capture('check-in-sos-sent');
  await pressButton(page, "I'm OK");

  await page.getByRole('button', { name: /^Recording/ }).click();
  await page.getByRole('button', { name: 'Live share is on' }).waitFor();
  await capture('recorder-sharing');
});

test('recorder with every banner', async ({ app, hiker, page, capture }) => {
  const permissions = { backgroundLocation: 'denied', notifications: 'denied' } as const;
  await startTrailHike({ app, hiker, page }, { tier: 'pro', permissions });
  await app.restart('/safety');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share my location');
  await submitShare(page);
  await page.getByRole('button', { name: /^Recording/ }).click();
  await page.getByRole('button', { name: 'Live share is on' }).waitFor();
  await capture('recorder-all-banners');
});
