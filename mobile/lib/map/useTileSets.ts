import { buildServerTileSet, type TileSet } from '@lodgepole/core/map/style/tileSet';
import { useMemo } from 'react';

import { useCatalogVersion } from '../catalog/catalogVersion';
import { useServices } from '../services';

/** What maps and thumbnails draw. Empty until the server has been reached once. */
export function useTileSets(): TileSet[] {
  const { apiBaseUrl } = useServices();
  const dataVersion = useCatalogVersion()?.dataVersion;
  return useMemo(
    () => (dataVersion ? [buildServerTileSet(apiBaseUrl, dataVersion)] : []),
    [apiBaseUrl, dataVersion],
  );
}
