import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { Hike } from '../../lib/hikes/hike';
import { formatHikeFigures } from '../../lib/hikes/hikeLabels';
import { useUnits } from '../../lib/settings/settingsStore';
import { SummaryCard } from '../summary/SummaryCard';
import { IconButton } from '../ui/IconButton';

interface HikeCardProps {
  hike: Hike;
  onOpenOptions: (hike: Hike) => void;
}

export const HikeCard = memo(function HikeCard({
  hike,
  onOpenOptions,
}: HikeCardProps): ReactElement {
  const units = useUnits();
  return (
    <SummaryCard
      name={hike.name}
      caption={format(hike.startedAtMs, 'EEE, MMM d')}
      figures={formatHikeFigures(hike, units)}
      outline={hike.outline}
      onPress={() => router.push(`/hikes/${hike.id}`)}
      control={
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          accessibilityLabel={`Options for ${hike.name}`}
          onPress={() => onOpenOptions(hike)}
        />
      }
    />
  );
});
