import { toPosition } from '@lodgepole/core/geo/coordinates';
import { buildTrackOverlay } from '@lodgepole/core/map/overlays/lineOverlays';
import type { TrackVertex } from '@lodgepole/core/track/trackFilter';
import { type ReactElement, useMemo, useState } from 'react';

import type { Hike } from '../../lib/hikes/hike';
import { useHikeTrack } from '../../lib/hikes/hikeQueries';
import { useTheme } from '../../lib/theme/theme';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { SummaryMap, SummaryMapSkeleton } from '../summary/SummaryMap';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { HikeFigures } from './HikeFigures';

/** The height of `ElevationProfile` with its labels. */
const PROFILE_SKELETON_HEIGHT = 151;

/** The map and the figures of a hike. Scrubbing the profile moves a dot on the map. */
export function HikeTrack({ hike }: { hike: Hike }): ReactElement {
  const { data: track, isPending, isError, refetch } = useHikeTrack(hike.id);
  const [scrubDistanceM, setScrubDistanceM] = useState<number | null>(null);

  return (
    <>
      {isPending && <SummaryMapSkeleton />}
      {isError && (
        <Notice
          tone="error"
          title="Couldn’t open the track"
          message="Check that your phone has free storage."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {track && <TrackMap segments={track.segments} scrubDistanceM={scrubDistanceM} />}
      <HikeFigures hike={hike}>
        {isPending && <Skeleton height={PROFILE_SKELETON_HEIGHT} />}
        {track && <ElevationProfile profile={track.profile} onScrub={setScrubDistanceM} />}
      </HikeFigures>
    </>
  );
}

interface TrackMapProps {
  segments: TrackVertex[][];
  scrubDistanceM: number | null;
}

function TrackMap({ segments, scrubDistanceM }: TrackMapProps): ReactElement {
  const { scheme } = useTheme();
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

  if (segments.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="location-outline"
        title="No track to show"
        message="Your phone didn’t pick up any movement during this hike."
      />
    );
  }
  return <SummaryMap line={line} lineOverlay={lineOverlay} scrubDistanceM={scrubDistanceM} />;
}
