import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { expect, it } from 'vitest';

import { startAppearanceSync } from '../appearanceSync';
import { getSettingsStore } from '../settingsStore';

it('passes the stored appearance to the OS', () => {
  const services = createTestServices();
  getSettingsStore(services).setState({ appearance: 'dark' });

  startAppearanceSync(services);

  expect(services.system.store.getState().appearance).toBe('dark');
});

it('passes a changed appearance to the OS', () => {
  const services = createTestServices();
  startAppearanceSync(services);

  getSettingsStore(services).setState({ appearance: 'light' });

  expect(services.system.store.getState().appearance).toBe('light');
});
