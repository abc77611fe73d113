import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Disclaimer } from '../settings/Disclaimer';
import { Button } from '../ui/Button';
import { OnboardingFooter } from './OnboardingFooter';
import { OnboardingPage } from './OnboardingPage';

export function DisclaimerScreen(): ReactElement {
  return (
    <>
      <OnboardingPage art="trail" overline="Disclaimer" title="Before you head out">
        <Disclaimer />
      </OnboardingPage>
      <OnboardingFooter>
        <Button label="I understand" onPress={() => router.navigate('/onboarding/location')} />
      </OnboardingFooter>
    </>
  );
}
