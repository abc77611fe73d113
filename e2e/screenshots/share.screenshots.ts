import { startTrailHike } from '../support/recorder';
import { test } from '../support/screenshots';
import { addContact, pressButton, pressSos, submitShare } from '../support/share';
import { failWrites } from '../support/storage';

const LONG_NAME = 'Grandma Josephine Abernathy-Montgomery of South Lake Tahoe CA';

test('live share', async ({ app, page, capture, captureWithKeyboard }) => {
  await app.open('/safety');
  await page.getByRole('heading', { name: 'Live share' }).waitFor();
  await capture('share-locked');

  await page.evaluate(() => window.preview.services.billing.setTier('pro'));
  await pressButton(page, 'Share my location');
  await capture('share-start-empty');

  const nameField = page.getByRole('textbox', { name: 'Name' });
  const phoneField = page.getByRole('textbox', { name: 'Phone number' });
  await addContact(page, '', '555-0142');
  await capture('share-contact-error');
  await nameField.fill('Maya');
  await captureWithKeyboard('share-contact-name', nameField);
  await captureWithKeyboard('share-contact-phone', phoneField);
  await phoneField.fill('530 555 0142');
  const restoreWrites = await failWrites(page);
  await pressButton(page, 'Save contact');
  await capture('share-contact-storage-full');
  await restoreWrites();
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

  await page.getByRole('button', { name: 'Send or copy your link' }).click();
  await capture('share-recipients');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Back by' }).click();
  await capture('share-return-time');
  await pressButton(page, 'Close');
  await pressButton(page, 'Can’t hold? Tap here');
  await capture('share-sos-confirm');
  await pressButton(page, 'Cancel');
  await app.goOffline();
  await pressSos(page);
  await capture('share-sos-hold');
  await page.getByText('Not sent yet').waitFor();
  await page.mouse.up();
  await capture('share-sos-not-sent');
  await app.goOnline();
  await page.getByText('SOS sent').waitFor();
  await capture('share-sos-sent');
  await page.getByRole('tab', { name: 'Hikes' }).click();
  await capture('share-sos-bar');
  await page.getByRole('tab', { name: 'Safety' }).click();

  await pressButton(page, 'Cancel SOS');
  await capture('share-sos-cancel');
  await pressButton(page, 'Yes, cancel SOS');
  await page.getByText('SOS canceled').waitFor();
  await app.goOffline();
  await app.advanceClock(5 * 3_600_000);
  await capture('share-overdue-no-signal');
  await pressButton(page, 'Stop');
  await capture('share-stop');
  await pressButton(page, 'Stop sharing');
  await capture('share-stop-queued');

  await pressButton(page, 'Contacts');
  await capture('share-contacts');
  await page.getByRole('button', { name: LONG_NAME }).click();
  await capture('share-contact-edit');
});

test('recorder and check-in while sharing', async ({ app, hiker, page, capture }) => {
  const permissions = { backgroundLocation: 'denied', notifications: 'denied' } as const;
  await startTrailHike({ app, hiker, page }, { tier: 'pro', permissions });
  await app.restart('/safety');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share my location');
  await submitShare(page);
  await capture('share-background-denied');
  await page.getByRole('button', { name: /^Recording/ }).click();
  await page.getByRole('button', { name: 'Live share is on' }).waitFor();
  await capture('recorder-all-banners');

  await pressButton(page, 'Hide for this hike');
  await hiker.setTrail(await app.findTrail('Mirror Lake'));
  await hiker.walk(300);
  await capture('recorder-sharing');

  // Resuming restarts the check-in timer.
  await pressButton(page, 'Pause');
  await app.goOffline();
  await pressButton(page, 'Resume');
  await app.advanceClock(20 * 60_000);
  await page.getByText('SOS will be sent when signal returns').waitFor();
  await capture('check-in-prompt-no-signal');

  await app.goOnline();
  await app.advanceClock(2 * 60_000);
  await page.getByText('SOS was sent').waitFor();
  await capture('check-in-sos-sent');

  await pressButton(page, 'I need help. Keep SOS on');
  await capture('share-screen-sos');
  await pressButton(page, 'Back');
  await capture('recorder-sos');
});
