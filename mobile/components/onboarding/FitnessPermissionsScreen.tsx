import type { ReactElement } from 'react';

import { useHealthAccess } from '../../lib/health/useHealthAccess';
import { useServices } from '../../lib/services';
import { useSetting } from '../../lib/settings/settingsStore';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { OnboardingFooter } from './OnboardingFooter';
import { OnboardingPage } from './OnboardingPage';
import { PermissionRow } from './PermissionRow';

export function FitnessPermissionsScreen(): ReactElement {
  const { health, pedometer, system } = useServices();
  const healthAccess = useHealthAccess();
  // RootLayout replaces onboarding with the tabs when this is set.
  const [, setHasCompletedOnboarding] = useSetting('hasCompletedOnboarding');

  return (
    <>
      <OnboardingPage
        art="track"
        overline="Optional"
        title={'Make every\nstep count.'}
        message="Recording works either way, and you can change your mind later."
      >
        <ListGroup>
          <PermissionRow
            permission={pedometer.permission}
            icon="footsteps-outline"
            title="Motion"
            subtitle="Count your steps"
            refusedSubtitle="Off. Steps are estimated from distance."
            settingsAction={{
              label: 'Open settings',
              onPress: () => void system.openAppSettings(),
            }}
          />
          {healthAccess !== 'unavailable' && (
            <PermissionRow
              permission={health.permission}
              icon="heart-outline"
              title={health.storeName}
              subtitle="Log hikes as workouts"
              refusedSubtitle="Off. Hikes still save in Lodgepole."
              settingsAction={{
                label: `Open ${health.storeName}`,
                onPress: () => void health.openSettings(),
              }}
            />
          )}
        </ListGroup>
      </OnboardingPage>
      <OnboardingFooter>
        <Button label="Open the map" onPress={() => setHasCompletedOnboarding(true)} />
      </OnboardingFooter>
    </>
  );
}
