import { getTypicalDurationS } from '@lodgepole/core/trails/typicalDuration';
import { formatDistance, formatElevation } from '@lodgepole/core/units/length';
import { formatDuration } from '@lodgepole/core/units/time';
import { format } from 'date-fns/format';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';

import type { RouteSummary } from '../../lib/routes/routeRepository';
import { useUnits } from '../../lib/settings/settingsStore';
import { SummaryCard } from '../summary/SummaryCard';
import { TextButton } from '../ui/TextButton';

/** Keeps the sections below the routes within reach. */
const PAGE_SIZE = 6;

export const RouteList = memo(function RouteList({
  routes,
}: {
  routes: RouteSummary[];
}): ReactElement {
  const units = useUnits();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {routes.slice(0, visibleCount).map(({ id, name, savedAtMs, distanceM, gainM, outline }) => (
        <SummaryCard
          key={id}
          name={name}
          caption={`Saved ${format(savedAtMs, 'MMM d, yyyy')}`}
          figures={compact([
            formatDistance(distanceM, units),
            gainM !== null && formatElevation(gainM, units),
            formatDuration(getTypicalDurationS({ lengthM: distanceM, gainM })),
          ])}
          outline={outline}
          onPress={() => router.push(`/routes/${id}`)}
        />
      ))}
      {routes.length > visibleCount && (
        <TextButton
          label={`Show more routes (${routes.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
});
