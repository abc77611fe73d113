import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePermissionPrompt } from '../../lib/onboarding/usePermissionPrompt';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OnboardingFooter } from './OnboardingFooter';
import { OnboardingPage } from './OnboardingPage';

function openNextStep(): void {
  router.navigate('/onboarding/fitness');
}

/** Apple requires one neutral button before a permission dialog: the dialog holds the choice. */
export function LocationPermissionScreen(): ReactElement {
  const { location, system } = useServices();
  const { isRefused, isPending, showPrompt } = usePermissionPrompt(location.foregroundPermission);

  async function requestLocation(): Promise<void> {
    if (await showPrompt()) openNextStep();
  }

  return (
    <>
      <OnboardingPage
        art="nearby"
        overline="Location"
        title={'Find the trails\naround you.'}
        message="Allow location to see where you are on the map, find nearby trails and record your hikes."
      >
        {isRefused && (
          <Notice
            tone="warning"
            title="Location is off"
            message="You can still browse and search."
            action={{ label: 'Open settings', onPress: () => void system.openAppSettings() }}
          />
        )}
      </OnboardingPage>
      <OnboardingFooter>
        {isRefused ? (
          <Button label="Continue without location" onPress={openNextStep} />
        ) : (
          <Button label="Continue" isPending={isPending} onPress={() => void requestLocation()} />
        )}
      </OnboardingFooter>
    </>
  );
}
