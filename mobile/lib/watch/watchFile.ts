import { buildFileName } from '@lodgepole/core/gpx/fileName';
import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { encodeFitCourse } from '@lodgepole/core/watch/fitCourse';
import { limitPoints } from '@lodgepole/core/watch/limitPoints';
import { WATCHES, type WatchKind } from '@lodgepole/core/watch/watches';

import { buildGpxFile } from '../gpx/gpxFile';
import type { SharedFile } from '../platform/sharing';

/** The file that the watch's companion app imports. `path` must be one continuous line. */
export function buildWatchFile(watchKind: WatchKind, path: GpxPath, createdAt: Date): SharedFile {
  const { format, maxPointCount } = WATCHES[watchKind];
  const points = limitPoints(path.segments.flat(), maxPointCount);
  // Devices often allow far fewer points in a `rte`, so a route is sent as a `trk` too.
  if (format === 'gpx') return buildGpxFile({ kind: 'trk', name: path.name, segments: [points] });
  return {
    fileName: buildFileName(path.name, 'fit'),
    mimeType: 'application/octet-stream',
    uniformTypeIdentifier: 'public.data',
    content: encodeFitCourse(path.name, points, createdAt),
  };
}
