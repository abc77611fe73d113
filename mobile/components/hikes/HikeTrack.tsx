import { toPosition } from '@lodgepole/core/geo/coordinates';
import { buildTrackOverlay } from '@lodgepole/core/map/overlays/lineOverlays';
import { type ReactElement, useMemo, useState } from 'react';

import type { Hike } from '../../lib/hikes/hike';
import { readTrack } from '../../lib/hikes/readTrack';
import { useServices } from '../../lib/services';
import { useTheme } from '../../lib/theme/theme';
import { SummaryMap } from '../summary/SummaryMap';
import { Notice } from '../ui/Notice';
import { HikeFigures } from './HikeFigures';

/** The map and the figures of a hike. Scrubbing the profile moves a dot on the map. */
export function HikeTrack({ hike }: { hike: Hike }): ReactElement {
  const services = useServices();
  const { scheme } = useTheme();
  const [scrubDistanceM, setScrubDistanceM] = useState<number | null>(null);
  const { segments, profile } = useMemo(() => readTrack(services, hike.id), [services, hike.id]);

  // The vertices' own distances leave out the gaps between segments, as the profile does.
  const line = useMemo(() => {
    const vertices = segments.flat();
    const distancesM = vertices.map((vertex) => vertex.distanceM);
    return { positions: vertices.map(toPosition), distancesM, lengthM: distancesM.at(-1) ?? 0 };
  }, [segments]);

  const lineOverlay = useMemo(() => {
    const lines = segments.map((vertices) => vertices.map(toPosition));
    return buildTrackOverlay(lines, scheme, { isFinished: true });
  }, [segments, scheme]);

  return (
    <>
      {line.positions.length > 0 ? (
        <SummaryMap line={line} lineOverlay={lineOverlay} scrubDistanceM={scrubDistanceM} />
      ) : (
        <Notice
          tone="neutral"
          icon="location-outline"
          title="No track to show"
          message="Your phone didn’t pick up any movement during this hike."
        />
      )}
      <HikeFigures hike={hike} profile={profile} onScrub={setScrubDistanceM} />
    </>
  );
}
