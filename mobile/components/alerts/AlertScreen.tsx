import { RADIUS } from '@lodgepole/core/design/layout';
import { router, useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { useOpenedAlert } from '../../lib/alerts/openedAlert';
import { useHasFeature } from '../../lib/billing/useTier';
import { StackHeader } from '../navigation/StackHeader';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { Screen, ScreenContent } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { AlertDetail } from './AlertDetail';
import { LockedAlerts } from './LockedAlerts';

function PlaceholderScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <Screen>
      <StackHeader title="Alert" />
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  );
}

function UnlockedAlertScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: opened, status, refetch } = useOpenedAlert(id);
  if (opened) return <AlertDetail key={id} opened={opened} />;
  return (
    <PlaceholderScreen>
      {status === 'pending' && <Skeleton height={240} borderRadius={RADIUS.card} />}
      {status === 'error' && <LoadFailure subject="this alert" onRetry={() => void refetch()} />}
      {status === 'success' && (
        <EmptyState
          icon="time-outline"
          tone="neutral"
          title="This alert is no longer current"
          message="A newer one may have replaced it."
          action={{ label: 'See current alerts', onPress: () => router.dismissTo('/safety') }}
        />
      )}
    </PlaceholderScreen>
  );
}

export function AlertScreen(): ReactElement {
  if (useHasFeature('alerts')) return <UnlockedAlertScreen />;
  return (
    <PlaceholderScreen>
      <LockedAlerts />
    </PlaceholderScreen>
  );
}
