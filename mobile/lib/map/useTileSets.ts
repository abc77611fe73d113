import { intersectBboxes } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { buildServerTileSet, type TileSet } from '@lodgepole/core/map/style/tileSet';
import { isBboxCovered } from '@lodgepole/core/regions/coverage';
import { useMemo } from 'react';

import { useCatalogVersion } from '../catalog/catalogVersion';
import { useIsOnline } from '../network/connectivityStore';
import { buildPackTileSets } from '../regions/packTileSets';
import { useSavedPacks } from '../regions/regionStore';
import { useServices } from '../services';

/** Empty until the server has been reached once. */
function useServerTileSets(): TileSet[] {
  const { apiBaseUrl } = useServices();
  const dataVersion = useCatalogVersion()?.dataVersion;
  return useMemo(
    () => (dataVersion ? [buildServerTileSet(apiBaseUrl, dataVersion)] : []),
    [apiBaseUrl, dataVersion],
  );
}

/**
 * What maps draw, with or without a network. Saved regions lie on top, because on a weak signal
 * the renderer enlarges the server's cached low-zoom tiles, which would hide them.
 */
export function useTileSets(): TileSet[] {
  const { files } = useServices();
  const serverTileSets = useServerTileSets();
  const packs = useSavedPacks();
  return useMemo(
    () => [...serverTileSets, ...buildPackTileSets(files, packs)],
    [serverTileSets, files, packs],
  );
}

/** One failed tile fails a snapshot, so it uses the server only for what is not saved. */
export function useSnapshotTileSets(bbox: Bbox): TileSet[] {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const serverTileSets = useServerTileSets();
  const packs = useSavedPacks().filter(({ bounds }) => intersectBboxes(bounds, bbox));
  const isSaved = isBboxCovered(
    bbox,
    packs.map(({ bounds }) => bounds),
  );
  return [...(isOnline && !isSaved ? serverTileSets : []), ...buildPackTileSets(files, packs)];
}
