import { buildFileName } from '@lodgepole/core/gpx/fileName';
import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { serializeGpx } from '@lodgepole/core/gpx/serializeGpx';

import type { SharedFile } from '../platform/sharing';

export function buildGpxFile(path: GpxPath): SharedFile {
  return {
    fileName: buildFileName(path.name, 'gpx'),
    mimeType: 'application/gpx+xml',
    uniformTypeIdentifier: 'com.topografix.gpx',
    content: serializeGpx(path),
  };
}
