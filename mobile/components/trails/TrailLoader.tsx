import type { TrailDetail } from '@lodgepole/core/api/trails';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useTrail } from '../../lib/trails/trailQueries';
import { StackHeader } from '../navigation/StackHeader';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { Screen, ScreenContent } from '../ui/Screen';
import { TrailDetailSkeleton } from './TrailDetailSkeleton';

interface TrailLoaderProps {
  renderTrail: (trail: TrailDetail) => ReactElement;
}

/** Loads the trail of the route's `id`, and fills the screen with each state that has no trail. */
export function TrailLoader({ renderTrail }: TrailLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: trail, isFetching, refetch } = useTrail(id);

  if (trail) return renderTrail(trail);
  if (isFetching) return <TrailDetailSkeleton />;
  return (
    <Screen>
      <StackHeader title="Trail" />
      <ScreenContent>
        {trail === null ? (
          <EmptyState
            icon="trail-sign-outline"
            title="Trail not found"
            message="It may have been renamed or removed."
            action={{ label: 'Search trails', onPress: () => router.replace('/search') }}
          />
        ) : (
          <LoadFailure
            subject="this trail"
            offlineMessage="This trail isn’t in a saved region. Connect to load it."
            onRetry={() => void refetch()}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
