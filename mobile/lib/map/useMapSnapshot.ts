import { type Camera, type MapSize, NO_PADDING } from '@lodgepole/core/map/camera';
import { buildThumbnailStyle } from '@lodgepole/core/map/style/mapStyle';
import { getViewport } from '@lodgepole/core/map/viewport';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services';
import { useUnits } from '../settings/settingsStore';
import { useTheme } from '../theme/theme';
import { enqueueSnapshot } from './snapshotQueue';
import { useSnapshotTileSets } from './useTileSets';

/** Drawn larger and shown reduced, a thumbnail gets the finer relief of the next zoom level. */
const OVERSAMPLING_FACTOR = 2;

/** The URI of a picture of the landscape. Null while it is being drawn, or if it cannot be. */
export function useMapSnapshot(camera: Camera, size: MapSize): string | null {
  const { mapView } = useServices();
  const { scheme } = useTheme();
  const units = useUnits();
  const tileSets = useSnapshotTileSets(getViewport(camera, { size, padding: NO_PADDING }).bbox);
  const { data: uri = null } = useQuery({
    queryKey: ['mapSnapshot', camera, size, scheme, units, tileSets],
    queryFn: ({ signal }) => {
      const request = {
        mapStyle: buildThumbnailStyle({ scheme, units, tileSets }),
        camera: { ...camera, zoom: camera.zoom + Math.log2(OVERSAMPLING_FACTOR) },
        size: {
          width: size.width * OVERSAMPLING_FACTOR,
          height: size.height * OVERSAMPLING_FACTOR,
        },
      };
      return enqueueSnapshot(mapView, request, signal);
    },
    enabled: tileSets.length > 0,
    staleTime: 'static',
    // An entry is only a URI, and drawing it again would write another file.
    gcTime: Infinity,
  });
  return uri;
}
