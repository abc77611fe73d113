import { formatDataSize } from '@lodgepole/core/units/dataSize';
import type { PropsWithChildren, ReactElement } from 'react';

import { useHasFeature } from '../../lib/billing/useTier';
import { getTotalBytes, isDownloadPending, type OfflineRegion } from '../../lib/regions/region';
import { FREE_REGION_LIMIT } from '../../lib/regions/regionActions';
import { openAddRegion } from '../../lib/regions/regionNavigation';
import { useRegions } from '../../lib/regions/regionStore';
import { useServices } from '../../lib/services';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { RegionRow } from './RegionRow';

function Caption({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {children}
    </Text>
  );
}

function UsageSummary({ regions }: { regions: OfflineRegion[] }): ReactElement {
  const { files } = useServices();
  const isUnlimited = useHasFeature('unlimitedRegions');
  const usedSlotCount = Math.min(regions.length, FREE_REGION_LIMIT);
  const savedBytes = getTotalBytes(regions.flatMap(({ pack }) => pack?.files ?? []));
  const usage = isUnlimited
    ? `${formatDataSize(savedBytes)} saved`
    : `${usedSlotCount} of ${FREE_REGION_LIMIT} free regions used`;
  return (
    <Caption>
      {usage} · {formatDataSize(files.getFreeSpaceBytes())} left on phone
    </Caption>
  );
}

export function RegionsSection(): ReactElement {
  const services = useServices();
  const regions = useRegions();
  const addAction = { label: 'Add region', onPress: () => openAddRegion(services) };
  if (regions.length === 0) {
    return (
      <Section title="Offline regions">
        <Card>
          <EmptyState
            icon="download-outline"
            title="Take the map with you"
            message="Save an area, and its map, trails and search work with no signal."
            action={{ ...addAction, variant: 'secondary' }}
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section title="Offline regions" action={addAction}>
      <ListGroup>
        {[...regions].reverse().map((region) => (
          <RegionRow key={region.id} region={region} />
        ))}
      </ListGroup>
      {regions.some(isDownloadPending) ? (
        <Caption>Keep Lodgepole open until the download finishes.</Caption>
      ) : (
        <UsageSummary regions={regions} />
      )}
    </Section>
  );
}
