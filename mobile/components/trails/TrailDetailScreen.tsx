import type { TrailDetail } from '@lodgepole/core/api/trails';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { buildTrailGpxPath } from '../../lib/gpx/gpxPaths';
import { useExportGpx } from '../../lib/gpx/useExportGpx';
import { TrailAlerts } from '../alerts/TrailAlerts';
import { AskAboutTrailRow } from '../companion/AskAboutTrailRow';
import { TrailLandSection } from '../land/LandSection';
import { PhotoGallery } from '../photos/PhotoGallery';
import { SaveMapButton } from '../regions/SaveMapButton';
import { ConditionsSection } from '../reports/ConditionsSection';
import { RatingSection } from '../reports/RatingSection';
import { ActionBar } from '../ui/ActionBar';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { SendToWatchRow } from '../watch/SendToWatchRow';
import { StartHikeButton } from './StartHikeButton';
import { TrailDetailLayout } from './TrailDetailLayout';
import { TrailFigures } from './TrailFigures';
import { TrailHeading } from './TrailHeading';
import { TrailheadSection } from './TrailheadSection';
import { TrailLoader } from './TrailLoader';
import { TrailMap } from './TrailMap';
import { TrailProfile } from './TrailProfile';
import { TrailTopBar } from './TrailTopBar';

export function TrailDetailScreen(): ReactElement {
  return <TrailLoader renderTrail={(trail) => <TrailPage key={trail.id} trail={trail} />} />;
}

function TrailPage({ trail }: { trail: TrailDetail }): ReactElement {
  const exportGpx = useExportGpx();
  const [scrubDistanceM, setScrubDistanceM] = useState<number | null>(null);

  function openFullMap(): void {
    router.navigate(`/trails/${trail.id}/map`);
  }

  return (
    <>
      <TrailDetailLayout
        renderMap={(padding) => (
          <TrailMap
            trail={trail}
            scrubDistanceM={scrubDistanceM}
            padding={padding}
            onPress={openFullMap}
          />
        )}
      >
        <TrailHeading trail={trail} />
        <TrailFigures trail={trail} />
        <TrailAlerts trail={trail} />
        <TrailProfile trail={trail} onScrub={setScrubDistanceM} />
        <PhotoGallery trail={trail} />
        <TrailLandSection trail={trail} />
        <ConditionsSection trail={trail} />
        <RatingSection trail={trail} />
        {trail.trailhead && <TrailheadSection trailhead={trail.trailhead} />}
        <ListGroup>
          <SendToWatchRow buildPath={() => buildTrailGpxPath(trail)} />
          <AskAboutTrailRow trail={trail} />
        </ListGroup>
      </TrailDetailLayout>
      <TrailTopBar>
        <IconButton
          icon="expand-outline"
          variant="map"
          accessibilityLabel="Open full map"
          onPress={openFullMap}
        />
        <IconButton
          icon="share-outline"
          variant="map"
          accessibilityLabel="Export GPX"
          onPress={() => exportGpx(buildTrailGpxPath(trail))}
        />
      </TrailTopBar>
      <ActionBar>
        <SaveMapButton name={trail.name} bbox={trail.bbox} />
        <StartHikeButton trail={trail} />
      </ActionBar>
    </>
  );
}
