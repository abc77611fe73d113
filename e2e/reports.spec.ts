import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, MS_PER_HOUR } from '@lodgepole/core/units/time';

import { expect, test } from './support/fixtures';
import { submitReport } from './support/reports';

test('acceptance check 9: a report written offline is sent on reconnect', async ({ app, page }) => {
  const trail = await app.findTrail('Foothills Trail');
  const note = `Deep at the creek ${randomUUID()}`;
  await app.open(`/trails/${trail.id}`);
  await page.getByRole('heading', { name: 'Conditions' }).waitFor();
  await app.goOffline();

  const report = await submitReport(page, ['Mud', 'Bugs'], note);
  await expect(report).toContainText('Queued');
  await app.goOnline();

  await expect(report).toContainText('Sent');
  const { reports } = await app.findTrail(trail.name);
  expect(reports).toContainEqual(expect.objectContaining({ tags: ['mud', 'bugs'], note }));
});

test('a second report within the hour fails, and can be removed', async ({ app, page }) => {
  const trail = await app.findTrail('Sagebrush Loop');
  await app.open(`/trails/${trail.id}`);
  await submitReport(page, ['Mud'], 'First');

  const report = await submitReport(page, ['Ice'], 'Second');

  await expect(report).toContainText('once an hour');
  await report.getByRole('button', { name: 'Remove' }).click();
  await expect(report).toBeHidden();
});

test('reports written 3 hours apart both arrive from a clock a month ahead', async ({
  app,
  page,
}) => {
  const trail = await app.findTrail('Riverside Loop');
  await app.open(`/trails/${trail.id}`);
  await page.getByRole('heading', { name: 'Conditions' }).waitFor();
  await app.goOffline();
  await app.advanceClock(30 * MS_PER_DAY);
  const firstReport = await submitReport(page, ['Ice'], 'Frozen at dawn');
  await app.advanceClock(3 * MS_PER_HOUR);
  const secondReport = await submitReport(page, ['Mud'], 'Thawed by noon');

  await app.goOnline();

  await expect(firstReport).toContainText('Sent');
  await expect(secondReport).toContainText('Sent');
});

test('rating a trail again replaces the first rating', async ({ app, page }) => {
  const trail = await app.findTrail('Lily Lake Loop');
  const rating = page.getByTestId('rating');
  await app.open(`/trails/${trail.id}`);
  await rating.getByRole('radio', { name: '2 stars' }).click();
  await expect(rating).toContainText('Sent');

  await rating.getByRole('radio', { name: '4 stars' }).click();

  await expect(rating.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await expect(rating).toContainText('Sent');
  const { ratingAvg, ratingCount } = await app.findTrail(trail.name);
  expect(ratingCount).toBe(trail.ratingCount + 1);
  await expect(rating).toContainText(ratingAvg.toFixed(1));
});
