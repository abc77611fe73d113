import { expect, test } from './support/fixtures';
import { startTrailHike, stopHike } from './support/recorder';

test('finds a trail, records it through a check-in, and keeps the hike after a reload', async ({
  app,
  hiker,
  page,
}) => {
  const trail = await app.findTrail('Mirror Lake');
  await app.open('/search');
  await hiker.setTrail(trail);
  await page.getByRole('searchbox').fill('mirror lake');
  await page.getByRole('button', { name: trail.name }).first().click();
  await page.getByRole('button', { name: 'Start hike here' }).click();
  await page.getByText('to the turnaround').waitFor();

  await hiker.walk(500);
  await hiker.standStill(20 * 60);
  await page.getByRole('dialog').getByRole('button', { name: "I'm OK" }).click();
  await stopHike(page);
  await page.getByRole('button', { name: 'Save hike' }).click();
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await app.restart('/hikes');

  await expect(page.getByRole('button', { name: `${trail.name},` })).toBeVisible();
});

test('acceptance check 4: a 1 km walk shows its distance and steps, and saves to the health store', async ({
  app,
  hiker,
  page,
}) => {
  await startTrailHike({ app, hiker, page }, { settings: { units: 'metric' } });

  await hiker.walk(1000);
  await stopHike(page);
  await page.getByRole('button', { name: 'Save hike' }).click();

  await expect(page.getByRole('group', { name: /^Distance: (0\.9|1\.0)\d km$/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Steps: 1,3\d\d$/ })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.preview.services.health.store.getState().workouts))
    .toHaveLength(1);
});

test("acceptance check 7: 10 minutes of standing still prompts, and I'm OK resets the timer", async ({
  app,
  hiker,
  page,
}) => {
  await startTrailHike({ app, hiker, page });
  const prompt = page.getByRole('dialog', { name: 'Safety check-in alarm' });
  // The sheet stays open, because the prompt must appear over it.
  await page.getByRole('button', { name: 'If you stop for 20 min' }).click();
  await page.getByRole('button', { name: 'Ask sooner' }).click();
  await page.getByRole('button', { name: 'Ask sooner' }).click();

  await hiker.standStill(10 * 60);
  await prompt.getByRole('button', { name: "I'm OK" }).click();
  await hiker.standStill(8 * 60);
  await expect(prompt).toBeHidden();
  await hiker.standStill(2 * 60);

  await expect(prompt.getByRole('heading', { name: 'Are you OK?' })).toBeVisible();
});

test('offers to resume a killed recording, and reopens its unsaved summary', async ({
  app,
  hiker,
  page,
}) => {
  await startTrailHike({ app, hiker, page }, { settings: { units: 'metric' } });
  const distance = page.getByRole('group', { name: /^Distance: 0\.[45]\d km$/ });
  await hiker.walk(500);

  await app.restart('/safety');
  await expect(distance).toBeVisible();
  await page.getByRole('button', { name: 'Resume' }).click();
  await stopHike(page);
  await app.restart('/safety');

  await expect(page.getByRole('button', { name: 'Save hike' })).toBeVisible();
  await expect(distance).toBeVisible();
});
