import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '../lib/services';
import { useIsAppReady } from '../lib/startup/useIsAppReady';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactElement | null {
  // The splash screen stays until the router has rendered its first screen.
  if (!useIsAppReady(services)) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
