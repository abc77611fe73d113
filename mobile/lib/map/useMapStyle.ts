import glyphsArchive from '@lodgepole/core/assets/map/glyphs.zip';
import archiveHashes from '@lodgepole/core/assets/map/hashes.json';
import overviewArchive from '@lodgepole/core/assets/map/overview.zip';
import spritesArchive from '@lodgepole/core/assets/map/sprites.zip';
import type { LandStyle } from '@lodgepole/core/land/appearance';
import { buildMapStyle, type MapStyle } from '@lodgepole/core/map/style/mapStyle';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../services';
import { useUnits } from '../settings/settingsStore';
import { useTheme } from '../theme/theme';
import { installMapAssets } from './mapAssets';
import { useTileSets } from './useTileSets';

const ASSET_BUNDLE = {
  version: Object.values(archiveHashes).join('-'),
  archiveIds: [glyphsArchive, spritesArchive, overviewArchive],
};

interface MapStyleState {
  /** Null until the bundled assets have been extracted. */
  mapStyle: MapStyle | null;
  /** True when the extraction failed, as it does on a full disk. */
  hasFailed: boolean;
  retry: () => void;
}

export function useMapStyle(land: LandStyle | null): MapStyleState {
  const { files } = useServices();
  const { scheme } = useTheme();
  const units = useUnits();
  const tileSets = useTileSets();
  const {
    data: assetsUrl,
    isLoadingError,
    refetch,
  } = useQuery({
    queryKey: ['mapAssets'],
    queryFn: () => installMapAssets(files, ASSET_BUNDLE),
    staleTime: 'static',
    gcTime: Infinity,
  });
  const mapStyle = useMemo(
    () => (assetsUrl ? buildMapStyle({ scheme, units, tileSets, assetsUrl, land }) : null),
    [scheme, units, tileSets, assetsUrl, land],
  );
  return { mapStyle, hasFailed: isLoadingError, retry: () => void refetch() };
}
