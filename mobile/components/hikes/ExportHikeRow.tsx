import type { ReactElement } from 'react';

import { buildHikeGpxPath } from '../../lib/gpx/gpxPaths';
import { useExportGpx } from '../../lib/gpx/useExportGpx';
import { readTrackPoints } from '../../lib/hikes/readTrack';
import { useServices } from '../../lib/services';
import { ListRow } from '../ui/ListRow';

export function ExportHikeRow({ hikeId, name }: { hikeId: string; name: string }): ReactElement {
  const services = useServices();
  const exportGpx = useExportGpx();
  return (
    <ListRow
      icon="share-outline"
      title="Export GPX"
      subtitle="Open this hike in another app"
      onPress={() => exportGpx(buildHikeGpxPath(name, readTrackPoints(services, hikeId)))}
    />
  );
}
