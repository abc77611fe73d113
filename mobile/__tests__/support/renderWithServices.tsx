import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '../../components/AppProviders';
import { getQueryClient } from '../../lib/api/queryClient';
import { startApp } from '../../lib/startup/startApp';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export async function renderWithServices(element: ReactElement, services = createTestServices()) {
  // Retry and garbage collection timers would outlive the test.
  getQueryClient(services).setQueryDefaults([], { retry: false, gcTime: Infinity });
  getQueryClient(services).getDefaultOptions().mutations.gcTime = Infinity;
  await startApp(services);
  await renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppProviders services={services}>{element}</AppProviders>
    </SafeAreaProvider>,
  );
  return services;
}
