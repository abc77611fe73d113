import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '../lib/services';
import { useIsAppReady } from '../lib/startup/useIsAppReady';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

// Only expo-router's own entry point does this for an app. RootLayout hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement | null {
  if (!useIsAppReady(services)) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
