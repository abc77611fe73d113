import { expect, it } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { screen, userEvent } from '@testing-library/react-native';

import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { getCatalogVersionStore } from '../../../lib/catalog/catalogVersion';
import { getSettingsStore } from '../../../lib/settings/settingsStore';
import { SettingsScreen } from '../SettingsScreen';

it.each([
  ['Kilometers, meters', { units: 'metric' }],
  ['Dark', { appearance: 'dark' }],
])('stores the choice "%s"', async (name, expectedSettings) => {
  const services = await renderWithServices(<SettingsScreen />);

  await userEvent.press(screen.getByRole('radio', { name }));

  expect(getSettingsStore(services).getState()).toMatchObject(expectedSettings);
});

it.each([
  'Safety check-in',
  'Health sync',
  'No account, no ads',
  /not a navigation or safety device/,
  'Natural Earth',
  'Lodgepole 1.0.0-dev',
])('shows %s without a server', async (text) => {
  await renderWithServices(<SettingsScreen />);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('says that the catalog credits are missing before the first connection', async () => {
  await renderWithServices(<SettingsScreen />);

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
});

it('lists the stored catalog credits while offline', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  const store = getCatalogVersionStore(services);
  await store.hydration;
  const credit = {
    kind: 'trails',
    credit: 'USDA Forest Service',
    license: 'US public domain',
    publishedAt: '2022',
  } as const;
  store.setState({ version: { dataVersion: '1', trailCount: 1, credits: [credit] } });

  await renderWithServices(<SettingsScreen />, services);

  expect(await screen.findByText('USDA Forest Service')).toBeOnTheScreen();
});
