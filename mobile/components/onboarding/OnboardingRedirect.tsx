import { Redirect, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

/** Sends a link into the app to onboarding, so that no screen opens before the disclaimer. */
export function OnboardingRedirect(): ReactElement | null {
  return usePathname().startsWith('/onboarding') ? null : <Redirect href="/onboarding" />;
}
