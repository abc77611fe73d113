import type { ReactElement } from 'react';

import { usePermission } from '../../lib/permissions/usePermission';
import { getPendingCourse, useStartHike } from '../../lib/recording/useStartHike';
import { useServices } from '../../lib/services';
import { StackHeader } from '../navigation/StackHeader';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenContent } from '../ui/Screen';

/** The Recorder with no hike in progress: after a refused permission, or from a link. */
export function IdleRecorder(): ReactElement {
  const services = useServices();
  const { location, system } = services;
  const startHike = useStartHike();
  const isDenied = usePermission(location.foregroundPermission).state === 'denied';
  return (
    <Screen>
      <StackHeader title="Record a hike" />
      <ScreenContent>
        {isDenied ? (
          <EmptyState
            icon="location-outline"
            tone="warning"
            title="Location access is off"
            message="To record a hike, turn on location and allow it for Lodgepole."
            action={{ label: 'Open settings', onPress: () => void system.openAppSettings() }}
          />
        ) : (
          <EmptyState
            icon="footsteps-outline"
            title="Ready when you are"
            message="Record your route, distance, climb and steps, with or without a signal."
            action={{ label: 'Start hike', onPress: () => startHike(getPendingCourse(services)) }}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
