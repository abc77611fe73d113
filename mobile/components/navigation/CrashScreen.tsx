import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenContent } from '../ui/Screen';

/** Replaces the screens after a render error. Recording runs outside React, so it continues. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Something went wrong"
          message="Your hikes are still on this phone, and a hike in progress keeps recording."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </ScreenContent>
    </Screen>
  );
}
