import type { ReactElement } from 'react';

import { buildHikeGpxPath } from '../../lib/gpx/gpxPaths';
import { useExportGpx } from '../../lib/gpx/useExportGpx';
import { readTrackPoints } from '../../lib/hikes/readTrack';
import { useServices } from '../../lib/services';
import { showToast } from '../../lib/toast/toastStore';
import { ListRow } from '../ui/ListRow';

export function ExportHikeRow({ hikeId, name }: { hikeId: string; name: string }): ReactElement {
  const services = useServices();
  const exportGpx = useExportGpx();

  function exportHike(): void {
    try {
      exportGpx(buildHikeGpxPath(name, readTrackPoints(services, hikeId)));
    } catch (error) {
      console.warn(`Read of the track points of hike ${hikeId} failed`, error);
      showToast(services, 'Couldn’t open the track. Check your storage and try again.', 'error');
    }
  }

  return (
    <ListRow
      icon="share-outline"
      title="Export GPX"
      subtitle="Open this hike in another app"
      onPress={exportHike}
    />
  );
}
