import { measureLine } from '@lodgepole/core/geo/measuredLine';
import { buildRouteOverlay } from '@lodgepole/core/map/overlays/lineOverlays';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { type ReactElement, useMemo, useState } from 'react';

import { useRouteStretches } from '../../lib/land/landQueries';
import { useStretchWarningOverlay } from '../../lib/land/useStretchWarningOverlay';
import { useTheme } from '../../lib/theme/theme';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { SummaryMap } from '../summary/SummaryMap';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { RouteFigures } from './RouteFigures';

/** The map and the figures of a route. Scrubbing the profile moves a dot on the map. */
export function RouteOverview({ route }: { route: PlannedRoute }): ReactElement {
  const { geometry, distanceM, gainM, elevationProfile } = route;
  const { scheme } = useTheme();
  const [scrubDistanceM, setScrubDistanceM] = useState<number | null>(null);
  const line = useMemo(() => measureLine(geometry.coordinates), [geometry]);
  const lineOverlay = useMemo(() => buildRouteOverlay(line.positions, scheme), [line, scheme]);
  const warningOverlay = useStretchWarningOverlay(line.positions, useRouteStretches(route).data);
  return (
    <>
      <SummaryMap
        line={line}
        lineOverlay={lineOverlay}
        underlay={warningOverlay}
        scrubDistanceM={scrubDistanceM}
      />
      <Card>
        <RouteFigures distanceM={distanceM} gainM={gainM} />
        <ElevationProfile profile={elevationProfile} onScrub={setScrubDistanceM} />
        {gainM === null && (
          <Notice
            tone="neutral"
            title="No elevations for this route"
            message="The time assumes level ground, so allow more for any climbing."
          />
        )}
      </Card>
    </>
  );
}
