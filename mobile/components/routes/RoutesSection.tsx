import { RADIUS } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';

import { useImportGpx } from '../../lib/gpx/useImportGpx';
import { useRouteSummaries } from '../../lib/routes/routeQueries';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { StorageFailure } from '../ui/StorageFailure';
import { ImportNotice } from './ImportNotice';
import { RouteList } from './RouteList';

export function RoutesSection(): ReactElement {
  const importer = useImportGpx();
  const { data: routes, isPending, isError, refetch } = useRouteSummaries();
  return (
    <Section title="Routes" action={{ label: 'Import GPX', onPress: importer.startImport }}>
      <ImportNotice importer={importer} />
      {isPending && <Skeleton height={102} borderRadius={RADIUS.card} />}
      {isError && <StorageFailure subject="your routes" onRetry={() => void refetch()} />}
      {routes?.length === 0 && (
        <Card>
          <EmptyState
            icon="git-branch-outline"
            title="No routes yet"
            message="Import a GPX file from a friend or another app, then follow it on the trail."
            action={{ label: 'Choose a GPX file', onPress: importer.startImport }}
          />
        </Card>
      )}
      {routes && <RouteList routes={routes} />}
    </Section>
  );
}
