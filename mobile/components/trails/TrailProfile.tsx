import type { TrailDetail } from '@lodgepole/core/api/trails';
import type { ReactElement } from 'react';

import { ElevationProfile } from '../elevation/ElevationProfile';
import { Notice } from '../ui/Notice';

interface TrailProfileProps {
  trail: TrailDetail;
  onScrub: (distanceM: number) => void;
}

/** The elevation profile, or what its absence means for the difficulty. */
export function TrailProfile({ trail, onScrub }: TrailProfileProps): ReactElement {
  if (trail.gainM !== null)
    return <ElevationProfile profile={trail.elevationProfile} onScrub={onScrub} />;
  return (
    <Notice
      tone="neutral"
      title="No elevation data here"
      message={
        trail.difficulty === null
          ? 'Without the climb we can’t rate this trail. Even a short one can be steep.'
          : 'Difficulty and time come from the length alone. The climb can make it harder.'
      }
    />
  );
}
