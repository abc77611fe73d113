import {
  chooseRegion,
  holdAskButton,
  identifyMushroom,
  pickPhoto,
  recordAiRequests,
  SKYLINE_DRAWING,
} from './support/companion';
import { dragBy } from './support/explore';
import { expect, test } from './support/fixtures';

test('acceptance check 10: a mushroom photo gets a label, a confidence and the warning', async ({
  app,
  page,
}) => {
  const aiRequestUrls = recordAiRequests(page);
  await app.open('/companion', { tier: 'pro_ai' });

  await identifyMushroom(page);

  const card = page.getByTestId('identify-card');
  await expect(card.getByRole('heading')).toHaveText('Fly agaric');
  await expect(card).toContainText(/\d+%Confidence/);
  await expect(card.getByRole('alert')).toContainText('Never eat or handle based on this app');
  expect(aiRequestUrls).toHaveLength(1);
});

test('acceptance check 11: on the free tier, Companion opens the Paywall and makes no AI call', async ({
  app,
  page,
}) => {
  const aiRequestUrls = recordAiRequests(page);
  await app.open('/hikes');

  await page.getByRole('tab', { name: 'Companion' }).click();

  await expect(page).toHaveURL(/\/paywall\?feature=companion/);
  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
  expect(aiRequestUrls).toEqual([]);
});

test('a spoken question is answered aloud, with its sources', async ({ app, page }) => {
  await app.open('/companion', { tier: 'pro_ai' });

  await holdAskButton(page);
  await page.getByText('Let go to ask').waitFor();
  await page.mouse.up();

  await expect(page.getByTestId('answer-card')).toContainText(/Whose land am I on\?.*Based on/);
  const { spokenTexts } = await page.evaluate(() =>
    window.preview.services.speech.store.getState(),
  );
  expect(spokenTexts).toHaveLength(1);
});

test('dragging the peak labels to the right turns the view to the left', async ({ app, page }) => {
  await app.open('/peaks', { tier: 'pro_ai' });
  await pickPhoto(page, SKYLINE_DRAWING);
  await page.getByText('In this view').waitFor();

  await dragBy(page.getByTestId('labeled-photo'), { x: 80 });

  await expect(page.getByText(/West · 2[56]\d°/)).toBeVisible();
});

test('a trip plan links real trails', async ({ app, page }) => {
  await app.open('/trip-plan', { tier: 'pro_ai' });
  await chooseRegion(page, 'Osprey Lake');

  await page.getByRole('button', { name: 'Plan my trip' }).click();
  await page.getByTestId('trail-card').filter({ visible: true }).first().click();

  await expect(page.getByRole('button', { name: /Ask about this trail/ })).toBeVisible();
});
