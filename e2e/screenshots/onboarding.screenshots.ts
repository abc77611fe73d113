import { test } from '../support/screenshots';

test('onboarding', async ({ app, page, capture }) => {
  await app.open('/', { isFreshInstall: true });
  for (const pageNumber of [1, 2, 3]) {
    await page.getByLabel(`Page ${pageNumber} of 3`).waitFor();
    await capture(`onboarding-intro-${pageNumber}`);
    await page.getByRole('button', { name: 'Continue' }).click();
  }
  await capture('onboarding-disclaimer');
  await page.getByRole('button', { name: 'I understand' }).click();
  await capture('onboarding-location');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Set up Motion' }).click();
  await capture('onboarding-fitness');
});

test('onboarding with denied permissions', async ({ app, page, capture }) => {
  await app.open('/onboarding/location', {
    isFreshInstall: true,
    permissions: { location: 'denied', motion: 'denied', health: 'denied' },
  });
  await page.getByText('Location is off').waitFor();
  await capture('onboarding-location-denied');
  await page.getByRole('button', { name: 'Continue without location' }).click();
  await capture('onboarding-fitness-denied');
});
