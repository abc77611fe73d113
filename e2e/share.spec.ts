import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import type { Page } from '@playwright/test';

import { expect, test as appTest } from './support/fixtures';
import {
  addContact,
  holdSos,
  pressButton,
  startReplica,
  submitShare,
  waitForWatcherMap,
} from './support/share';

const MAX_SOS_DELAY_MS = 5000;

/** `link` starts a share in the app, and points at a second server instance. */
const test = appTest.extend<{ link: string; watcher: Page }, { replicaUrl: string }>({
  replicaUrl: [
    async ({ browser: _browser }, use) => {
      const replica = await startReplica();
      await use(replica.url);
      replica.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  link: async ({ app, page, replicaUrl }, use) => {
    await app.open('/safety', { tier: 'pro' });
    await pressButton(page, 'Share my location');
    await addContact(page, 'Maya', '530.555.0142');
    const { pathname } = await submitShare(page);
    await use(replicaUrl + pathname);
  },

  watcher: async ({ context }, use) => use(await context.newPage()),
});

test.describe.configure({ mode: 'default' });

test('acceptance check 8: a watcher on another server instance sees SOS within 5 s', async ({
  page,
  link,
  watcher,
}) => {
  await watcher.goto(link);
  await expect(watcher.getByRole('heading', { level: 1 })).toHaveText('Sharing their location');
  await waitForWatcherMap(watcher);

  await holdSos(page);

  await expect(watcher.getByRole('heading', { level: 1 })).toContainText('SOS', {
    timeout: MAX_SOS_DELAY_MS,
  });
  await expect(watcher).toHaveTitle(/^SOS/);
  await expect(watcher.getByText(SOS_DISCLAIMER)).toBeVisible();
  await expect(watcher.getByRole('heading', { name: 'What to do' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'SOS sent' })).toBeVisible();
});

test('SOS raised offline survives a restart and arrives when signal returns', async ({
  app,
  page,
  link,
  watcher,
}) => {
  await app.goOffline();
  await holdSos(page);
  await app.restart('/safety');
  await expect(page.getByRole('heading', { name: 'Not sent yet' })).toBeVisible();

  await app.goOnline();

  await expect(page.getByRole('heading', { name: 'SOS sent' })).toBeVisible();
  await watcher.goto(link);
  await expect(watcher).toHaveTitle(/^SOS/);
});

test('the watcher page shows the end of a share even when its map cannot load', async ({
  page,
  link,
  watcher,
}) => {
  await watcher.route('**/shareMap-*.js', (route) => route.abort());
  await watcher.goto(link);
  await expect(watcher.getByText('The map couldn’t load')).toBeVisible();

  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop sharing');

  await expect(watcher.getByRole('heading', { level: 1 })).toHaveText('Sharing has ended');
});

test('a tap on the SOS notification opens the share', async ({ app, page, link: _link }) => {
  await holdSos(page);
  await page.getByRole('heading', { name: 'SOS sent' }).waitFor();
  await app.restart('/settings');

  await page.evaluate(() => window.preview.services.notifications.tapNotification('sos'));

  await expect(page.getByRole('heading', { name: 'SOS sent' })).toBeVisible();
});
