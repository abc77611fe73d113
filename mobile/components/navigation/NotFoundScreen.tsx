import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenContent } from '../ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="trail-sign-outline"
          title="This link leads nowhere"
          message="It may be old or mistyped."
          action={{ label: 'Open the map', onPress: () => router.dismissTo('/') }}
        />
      </ScreenContent>
    </Screen>
  );
}
