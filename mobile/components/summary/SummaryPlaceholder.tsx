import { RADIUS } from '@lodgepole/core/design/layout';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { goBack } from '../../lib/navigation/goBack';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenContent } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { StorageFailure } from '../ui/StorageFailure';
import { SummaryHeader } from './SummaryHeader';
import { SummaryMapSkeleton } from './SummaryMap';

interface SummaryPlaceholderProps {
  subject: 'hike' | 'route';
  query: UseQueryResult;
}

/** The screen of a hike or route that is loading, unreadable or deleted. */
export function SummaryPlaceholder({ subject, query }: SummaryPlaceholderProps): ReactElement {
  return (
    <Screen>
      <SummaryHeader overline={subject} />
      <ScreenContent>
        {query.isPending && (
          <>
            <Skeleton height={32} width="60%" />
            <SummaryMapSkeleton />
            <Skeleton height={300} borderRadius={RADIUS.card} />
          </>
        )}
        {query.isError && (
          <StorageFailure subject={`this ${subject}`} onRetry={() => void query.refetch()} />
        )}
        {query.isSuccess && (
          <EmptyState
            icon="trail-sign-outline"
            tone="neutral"
            title={`This ${subject} isn’t here`}
            message="It may have been deleted from this phone."
            action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
